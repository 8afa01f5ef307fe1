import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

interface StageProps {
  /** The picture's width over its height. Until it is known, all the room. */
  aspect?: number;
  /** The height that the rest of the screen needs. */
  reserved: number;
  children: ReactNode;
}

/** The largest frame for one picture that leaves the controls in view. */
export function Stage({ aspect, reserved, children }: StageProps) {
  const height = Math.max(220, useWindowDimensions().height - reserved);
  return (
    <View
      style={
        aspect ? { aspectRatio: aspect, maxWidth: height * aspect } : { height }
      }
      className="w-full self-center overflow-hidden rounded-2xl bg-line"
    >
      {children}
    </View>
  );
}
