import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColours } from '@/hooks/theme';
import { type Shape, SHAPES } from '@/lib/charts/shapes';
import type { Tone } from '@/lib/theme/tones';
import { AppText } from '../AppText';

export interface LegendEntry {
  label: string;
  shape: Shape;
  tone: Tone;
}

export function Legend({ entries }: { entries: LegendEntry[] }) {
  const colours = useColours();
  return (
    <View testID="legend" className="flex-row flex-wrap gap-x-4 gap-y-1">
      {entries.map(({ label, shape, tone }, index) => (
        <View key={index} className="flex-row items-center gap-1.5">
          <Svg aria-hidden width={14} height={14}>
            <Path
              d={SHAPES[shape]([7, 7])}
              fill={colours[tone]}
              fillOpacity={shape === 'band' ? 0.3 : 1}
            />
          </Svg>
          <AppText variant="small">{label}</AppText>
        </View>
      ))}
    </View>
  );
}
