import type { ChartPoint } from '@reef/core/charts/points';
import { View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts/dist/LineChart';
import type { Plot } from '@/lib/charts/plot';

/** The library's plot starts this far below its own top, less a pixel. */
const HEADROOM = 10;

interface SeriesLineProps {
  plot: Plot;
  points: ChartPoint[];
  colour: string;
  thickness: number;
}

/** The library spaces points evenly unless each is given its distance to the next. */
export function SeriesLine({
  plot,
  points,
  colour,
  thickness,
}: SeriesLineProps) {
  const height = plot.bottom - plot.top;
  const xs = points.map(({ time }) => plot.x(time));
  const data = points.map(({ value }, index) => ({
    value: plot.bottom - plot.y(value),
    spacing: (xs[index + 1] ?? xs[index]!) - xs[index]!,
  }));
  return (
    <View
      testID="series-line"
      className="absolute"
      style={{ left: xs[0], top: plot.top - HEADROOM + 1 }}
    >
      <LineChart
        data={data}
        height={height}
        maxValue={height}
        width={plot.right - xs[0]!}
        color={colour}
        thickness={thickness}
        initialSpacing={0}
        endSpacing={0}
        spacing={0}
        yAxisExtraHeight={HEADROOM}
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisThickness={0}
        animationDuration={0}
        hideAxesAndRules
        hideYAxisText
        hideDataPoints
        disableScroll
      />
    </View>
  );
}
