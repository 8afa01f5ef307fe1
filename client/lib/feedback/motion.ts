import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';

const GLIDE_MS = 220;

let isReduced = false;
const note = (reduced: boolean) => (isReduced = reduced);
void AccessibilityInfo.isReduceMotionEnabled().then(note);
AccessibilityInfo.addEventListener('reduceMotionChanged', note);

/** Eases to a value, or jumps there when the keeper has asked for less motion. */
export function glide(
  value: Animated.Value,
  toValue: number,
  onArrival?: () => void,
) {
  if (isReduced) {
    value.setValue(toValue);
    return onArrival?.();
  }
  Animated.timing(value, {
    toValue,
    duration: GLIDE_MS,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: Platform.OS !== 'web',
  }).start(({ finished }) => finished && onArrival?.());
}
