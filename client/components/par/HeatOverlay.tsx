import { HEAT_OPACITY, heatBands } from '@reef/core/par/heat';
import type { ParPoint } from '@reef/core/par/interpolate';
import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { View } from 'react-native';

const GRID = { bands: 80, stops: 40 };

export type Stops = [string, string, ...string[]];

export const ACROSS = { start: { x: 0, y: 0.5 }, end: { x: 1, y: 0.5 } };

export const HeatOverlay = memo(function HeatOverlay({
  points,
  aspect,
}: {
  points: ParPoint[];
  aspect: number;
}) {
  return (
    <View className="absolute inset-0" style={{ opacity: HEAT_OPACITY }}>
      {heatBands(points, aspect, GRID).map((colours, band) => (
        <LinearGradient
          key={band}
          colors={colours as Stops}
          style={{ flex: 1 }}
          {...ACROSS}
        />
      ))}
    </View>
  );
});
