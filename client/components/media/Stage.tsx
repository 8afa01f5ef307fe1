import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

interface StageProps {
  /** Without it, room is left for controls below. */
  tall?: boolean;
  children: ReactNode;
}

/** A dark ground for one picture. */
export function Stage({ tall, children }: StageProps) {
  const { height } = useWindowDimensions();
  return (
    <View
      style={{ height: Math.max(220, height - (tall ? 290 : 420)) }}
      className="overflow-hidden rounded-2xl bg-header"
    >
      {children}
    </View>
  );
}
