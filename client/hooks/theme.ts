import { useSyncExternalStore } from 'react';
import { Appearance, Dimensions, useWindowDimensions } from 'react-native';
import palette from '@/lib/theme/palette.json';
import type { Colours } from '@/lib/theme/tones';

const WIDE_FROM = 900;

function followScheme(notify: () => void) {
  const subscription = Appearance.addChangeListener(notify);
  return () => subscription.remove();
}

function followWindow(notify: () => void) {
  const subscription = Dimensions.addEventListener('change', notify);
  return () => subscription.remove();
}

/** In a browser, `useColorScheme` misses a change that comes mid-render. */
export const useScheme = () =>
  useSyncExternalStore(followScheme, () =>
    Appearance.getColorScheme() === 'dark' ? 'dark' : 'light',
  );

/** For props that can't take a class: icons, SVG and gradients. */
export const useColours = (): Colours => palette[useScheme()];

export const useIsWide = () =>
  useSyncExternalStore(
    followWindow,
    () => Dimensions.get('window').width >= WIDE_FROM,
  );

const ROOMY_FROM = 375;

/** True on a small phone, and wherever large text makes a phone small. */
export function useIsCramped() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOMY_FROM;
}
