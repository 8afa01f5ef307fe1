import { thin } from '@reef/core/charts/points';
import type { Target } from '@reef/core/parameters/targets';
import { extremes, type Sample } from '@reef/core/verdict/sample';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useColours } from '@/hooks/theme';
import { pathThrough } from '@/lib/charts/shapes';

const WIDTH = 100;
const HEIGHT = 30;
const SLICES = 40;

/** The recent samples against the target band. It needs two of them. */
export function Sparkline({
  samples,
  target,
}: {
  samples: readonly Sample[];
  target: Target;
}) {
  const colours = useColours();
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
  const { low, high } = extremes([
    target.min,
    target.max,
    ...points.map(({ value }) => value),
  ]);
  const y = (value: number) =>
    2 + ((high - value) / (high - low)) * (HEIGHT - 4);
  return (
    <View aria-hidden>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="none"
      >
        <Rect
          width={WIDTH}
          y={y(target.max)}
          height={y(target.min) - y(target.max)}
          fill={colours['good-tint']}
        />
        <Path
          d={pathThrough(
            points.map(({ time, value }) => [
              ((time - from) / length) * WIDTH,
              y(value),
            ]),
          )}
          fill="none"
          stroke={colours.primary}
          strokeWidth={1.5}
          strokeLinejoin="round"
          vectorEffect="non-scaling-stroke"
        />
      </Svg>
    </View>
  );
}
