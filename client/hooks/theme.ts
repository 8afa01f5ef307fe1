import { useColorScheme, useWindowDimensions } from 'react-native';
import palette from '@/lib/theme/palette.json';
import type { Colours } from '@/lib/theme/tones';

const WIDE_FROM = 900;

/** For props that can't take a class: icons, SVG and gradients. */
export const useColours = (): Colours =>
  palette[useColorScheme() === 'dark' ? 'dark' : 'light'];

export const useIsWide = () => useWindowDimensions().width >= WIDE_FROM;
