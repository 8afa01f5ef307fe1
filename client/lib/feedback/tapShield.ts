import type { GestureResponderEvent } from 'react-native';
import { DOUBLE_TAP, type Point } from './doubleTap';

let last: (Point & { until: number }) | undefined;

export function shield(point: Point) {
  last = { ...point, until: performance.now() + DOUBLE_TAP.ms };
}

/** The root view claims such a touch, so that no control receives it. */
export const isShielded = ({ nativeEvent }: GestureResponderEvent) =>
  !!last &&
  performance.now() < last.until &&
  Math.hypot(nativeEvent.pageX - last.x, nativeEvent.pageY - last.y) <=
    DOUBLE_TAP.radius;
