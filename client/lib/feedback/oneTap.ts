import type { GestureResponderEvent } from 'react-native';
import { shield } from './tapShield';

/**
 * Makes a `Pressable`'s handler. The second half of a double tap then does
 * nothing, whatever the first has moved under the finger.
 */
export const oneTap =
  (onPress: () => void) => (event?: GestureResponderEvent) => {
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
    // A press by keyboard has no position.
    if (x && y) shield({ x, y });
    onPress();
  };
