import { thin } from '@reef/core/charts/points';
import { extremes } from '@reef/core/verdict/sample';
import type { Verdict } from '@reef/core/verdict/verdict';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColours } from '@/hooks/theme';
import { pathThrough, type Spot } from '@/lib/charts/shapes';
import { sparkScale } from '@/lib/charts/sparkScale';
import type { Tone } from '@/lib/theme/tones';

const WIDTH = 100;
const INSET = 4;
const SLICES = 30;

interface SparklineProps {
  verdict: Verdict;
  /** That of the verdict, which the line takes when it is a warning. */
  tone: Tone;
  height: number;
}

/** The recent tests with the target's bounds where they are near. It needs two of them. */
export function Sparkline({ verdict, tone, height }: SparklineProps) {
  const colours = useColours();
  const { headline, trend, target, parameter } = verdict;
  const samples = headline?.history ?? [];
  const from = samples[0]?.time ?? 0;
  const length = (samples.at(-1)?.time ?? 0) - from;
  if (length === 0) return null;

  const points = thin(
    samples.map(({ time, value }) => ({
      time,
      value,
      low: value,
      high: value,
      count: 1,
    })),
    length / SLICES,
  );
  const { low, high } = sparkScale(
    extremes([
      ...points.map(({ value }) => value),
      ...(trend?.outlook === 'leaving' ? [trend.forecast!.limit] : []),
    ]),
    target,
    parameter,
  );
  const y = (value: number) =>
    INSET + ((high - value) / (high - low)) * (height - 2 * INSET);
  const bounds = [target.min, target.max].filter(
    (bound) => bound >= low && bound <= high,
  );
  const spots = points.map(({ time, value }): Spot => [
    INSET + ((time - from) / length) * (WIDTH - 2 * INSET),
    y(value),
  ]);
  const colour = colours[tone === 'warn' || tone === 'bad' ? tone : 'primary'];
  const stroke = {
    fill: 'none',
    stroke: colour,
    strokeLinejoin: 'round',
    strokeLinecap: 'round',
    vectorEffect: 'non-scaling-stroke',
  } as const;
  return (
    <View aria-hidden>
      <Svg
        width="100%"
        height={height}
        viewBox={`0 0 ${WIDTH} ${height}`}
        preserveAspectRatio="none"
      >
        <Path
          d={`${pathThrough(spots)}V${height}H${INSET}Z`}
          fill={colour}
          fillOpacity={0.09}
        />
        {bounds.map((bound) => (
          <Path
            key={bound}
            d={`M${INSET} ${y(bound)}H${WIDTH - INSET}`}
            {...stroke}
            stroke={colours.outline}
            strokeDasharray="2 3"
          />
        ))}
        <Path
          testID="sparkline"
          d={pathThrough(spots)}
          strokeWidth={1.75}
          {...stroke}
        />
        <Path
          d={`${pathThrough(spots.slice(-1))}h0.01`}
          strokeWidth={6}
          {...stroke}
        />
      </Svg>
    </View>
  );
}
