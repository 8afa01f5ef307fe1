import { useWindowDimensions } from 'react-native';

const ROOMY_FROM = 375;

/** True on a small phone, and wherever large text makes a phone small. */
export function useIsCramped() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOMY_FROM;
}
