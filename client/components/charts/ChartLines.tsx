import type { Sample } from '@reef/core/verdict/sample';
import { View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { useColours } from '@/hooks/theme';
import type { Plot } from '@/lib/charts/plot';
import type { Tone } from '@/lib/theme/tones';

export interface ChartLine {
  /** Oldest first, and inside the plot. */
  points: readonly Sample[];
  tone: Tone;
  thickness: number;
  dashes?: number[];
}

/**
 * The library spaces points evenly from the axis. For true time each is given
 * its distance to the next, and an undrawn one leads up to the first.
 */
function onTrueTime(points: readonly Sample[], plot: Plot) {
  const xs = [plot.left, ...points.map(({ time }) => plot.x(time))];
  return [points[0]!, ...points].map(({ value }, index) => ({
    value: plot.stepsUp(value),
    spacing: (xs[index + 1] ?? xs[index]!) - xs[index]!,
  }));
}

/** The value axis, its rules and every line. */
export function ChartLines({
  plot,
  lines,
}: {
  plot: Plot;
  lines: ChartLine[];
}) {
  const colours = useColours();
  const steps = plot.valueLabels.length - 1;
  const dataSet = lines
    .filter(({ points }) => points.length > 1)
    .map(({ points, tone, thickness, dashes }) => ({
      data: onTrueTime(points, plot),
      startIndex: 1,
      color: colours[tone],
      thickness,
      strokeDashArray: dashes,
    }));
  return (
    <View testID="chart-lines" className="absolute inset-0">
      <LineChart
        // It does not redraw when only its `dataSet` changes.
        key={JSON.stringify(dataSet)}
        dataSet={dataSet}
        width={plot.right - plot.left}
        height={plot.bottom - plot.top}
        maxValue={steps}
        noOfSections={steps}
        yAxisLabelTexts={plot.valueLabels}
        yAxisLabelWidth={plot.left}
        yAxisTextStyle={{
          color: colours.muted,
          fontSize: 12,
          fontFamily: 'Figtree400',
        }}
        yAxisExtraHeight={plot.top}
        yAxisThickness={0}
        xAxisColor={colours.outline}
        rulesType="solid"
        rulesColor={colours.line}
        initialSpacing={0}
        endSpacing={0}
        spacing={0}
        animationDuration={0}
        hideDataPoints
        disableScroll
      />
    </View>
  );
}
