import { selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

export function hapticTick() {
  if (Platform.OS !== 'web') void selectionAsync();
}
