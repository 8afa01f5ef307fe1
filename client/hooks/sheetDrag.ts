import { useState } from 'react';
import { Animated, PanResponder } from 'react-native';
import { dismissTopLayer } from '@/lib/feedback/layers';
import { glide } from '@/lib/feedback/motion';

const SHUT_FROM = 96;
/** A shorter drag shuts it too if it ends this fast, in points per millisecond. */
const FLICK = { from: 24, speed: 0.8 };

/** Follows a finger down, and dismisses the sheet if it lets go low enough. */
export function useSheetDrag() {
  const [drag] = useState(() => {
    const offset = new Animated.Value(0);
    const { panHandlers } = PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderMove: (_, { dy }) => offset.setValue(Math.max(dy, 0)),
      async onPanResponderRelease(_, { dy, vy }) {
        if (dy > (vy > FLICK.speed ? FLICK.from : SHUT_FROM))
          await dismissTopLayer();
        glide(offset, 0);
      },
      onPanResponderTerminate: () => glide(offset, 0),
    });
    return { offset, panHandlers };
  });
  return drag;
}
