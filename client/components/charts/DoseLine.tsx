import { formatMl, roundMl } from '@reef/core/dosing/amounts';
import type { DoseStep } from '@reef/core/dosing/dailyDose';
import { dateText } from '@reef/core/time/dateText';
import { View } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';
import { useColours } from '@/hooks/theme';
import type { Plot } from '@/lib/charts/plot';
import { AppText } from '../AppText';

export interface DailyDose {
  id: string;
  name: string;
  /** At least one, oldest first. */
  steps: DoseStep[];
  /** Nothing is dosed at the chart's end. */
  hasEnded: boolean;
}

const [HEIGHT, TOP, FOOT] = [44, 16, 42];
const PIXELS_PER_DIGIT = 7;
const MOST_SPOKEN = 5;

/** One product's daily dose as a stepped line, on the time axis of the plot above it. */
export function DoseLine({
  plot,
  name,
  steps,
  hasEnded,
}: DailyDose & { plot: Plot }) {
  const colours = useColours();
  const last = steps.at(-1)!;
  const amounts = steps.map(({ mlPerDay }) => mlPerDay);
  const [low, high] = [Math.min(...amounts), Math.max(...amounts)];
  // From 0, a change of a tenth would not show.
  const y = (ml: number) =>
    low === high
      ? (TOP + FOOT) / 2
      : FOOT - ((FOOT - TOP) * (ml - low)) / (high - low);
  const path = steps
    .map(({ from, to, mlPerDay }, at) => {
      const start = steps[at - 1]?.to === from ? 'L' : 'M';
      return `${start}${plot.x(from).toFixed(1)} ${y(mlPerDay).toFixed(1)}H${plot.x(to).toFixed(1)}`;
    })
    .join('');
  const labelled = steps.filter(
    ({ from, to, mlPerDay }) =>
      plot.x(to) - plot.x(from) >
      PIXELS_PER_DIGIT * (String(roundMl(mlPerDay)).length + 1),
  );
  const spoken = steps
    .slice(-MOST_SPOKEN)
    .map(({ from, mlPerDay }) => `${formatMl(mlPerDay)} from ${dateText(from)}`)
    .join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={`${name} a day: ${spoken}`}
      testID="dose-line"
      className="pt-1"
    >
      <AppText variant="small" style={{ paddingLeft: plot.left }}>
        {name}: {formatMl(last.mlPerDay)} a day
        {hasEnded && `, until ${dateText(last.to - 1)}`}
      </AppText>
      <Svg width={plot.width} height={HEIGHT}>
        <Path d={path} fill="none" stroke={colours.violet} strokeWidth={2} />
        {steps.length > 1 &&
          labelled.map(({ from, to, mlPerDay }) => (
            <Text
              key={from}
              x={plot.x((from + to) / 2)}
              y={y(mlPerDay) - 4}
              textAnchor="middle"
              fill={colours.muted}
              fontSize={12}
              fontFamily="Figtree400"
            >
              {roundMl(mlPerDay)}
            </Text>
          ))}
      </Svg>
    </View>
  );
}
