import {
  cssColour,
  HEAT_RAMP,
  heatScale,
  legendTicks,
} from '@reef/core/par/heat';
import type { ParPoint } from '@reef/core/par/interpolate';
import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { ACROSS, type Stops } from './HeatOverlay';

export function ParLegend({ points }: { points: ParPoint[] }) {
  const scale = heatScale(points);
  return (
    <View
      accessible
      role="img"
      aria-label={`Legend: from ${scale.low} in dark blue to ${scale.high} in yellow`}
      className="gap-1"
    >
      <AppText variant="small">PAR, µmol/m²/s</AppText>
      <LinearGradient
        colors={HEAT_RAMP.map(cssColour) as Stops}
        style={{ height: 12, borderRadius: 6 }}
        {...ACROSS}
      />
      <View className="flex-row justify-between">
        {legendTicks(scale).map((par) => (
          <AppText key={par} variant="small">
            {par}
          </AppText>
        ))}
      </View>
    </View>
  );
}
