import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';

export const FONTS = {
  Figtree400: Figtree_400Regular,
  Figtree600: Figtree_600SemiBold,
  Figtree700: Figtree_700Bold,
};
