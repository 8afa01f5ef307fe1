import {
  DarkTheme,
  DefaultTheme,
  type DocumentTitleOptions,
} from '@react-navigation/native';
import { useColorScheme } from 'react-native';
import { useColours } from '@/hooks/theme';

const documentTitle: DocumentTitleOptions = {
  formatter: (options) =>
    [options?.title, 'Reef Aquarium Manager'].filter(Boolean).join(' · '),
};

export function useContainerProps() {
  const base = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const colors = { ...base.colors, background: useColours().page };
  return { theme: { ...base, colors }, documentTitle };
}
