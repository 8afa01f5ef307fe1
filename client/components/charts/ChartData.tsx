import { type ChartPoint, thin } from '@reef/core/charts/points';
import { rangeOf, type Target } from '@reef/core/parameters/targets';
import { Fragment, memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useColours } from '@/hooks/theme';
import type { Plot } from '@/lib/charts/plot';
import {
  pathThrough,
  type Shape,
  SHAPES,
  type Spot,
} from '@/lib/charts/shapes';
import { type ChartLine, ChartLines } from './ChartLines';
import type { DrawnSeries } from './drawnSeries';

const PIXELS_PER_SLICE = 4;
const PIXELS_PER_DOT = 7;

export interface ChartDataProps {
  plot: Plot;
  series: DrawnSeries[];
  target: Target;
  /** Drawn over the series: the trend and its forecast. */
  trendLines?: ChartLine[];
}

/** Memoised, so that moving the pointer redraws none of it. */
export const ChartData = memo(function ChartData({
  plot,
  series,
  target,
  trendLines = [],
}: ChartDataProps) {
  const colours = useColours();
  const drawn = series.map((each) => ({
    ...each,
    points:
      each.key.source === 'icp'
        ? each.points
        : thin(each.points, plot.timePerPixel * PIXELS_PER_SLICE),
  }));
  const spots = (
    points: readonly ChartPoint[],
    figure: 'value' | 'low' | 'high' = 'value',
  ) => points.map((point): Spot => [plot.x(point.time), plot.y(point[figure])]);
  const marks = (shape: Shape, at: Spot[], fill: string, testID?: string) =>
    at.length > 0 && (
      <Path
        testID={testID}
        d={at.map(SHAPES[shape]).join('')}
        fill={fill}
        stroke={colours.card}
        strokeWidth={1}
      />
    );
  const beyond = (points: ChartPoint[], side: 'low' | 'high') =>
    spots(
      points.filter((point) => rangeOf(point[side], target) === side),
      side,
    );

  return (
    <>
      <ChartLines
        plot={plot}
        lines={[
          ...drawn
            .filter(({ key }) => key.source !== 'icp')
            .map(({ key, points, tone }) => ({
              points,
              tone,
              thickness: key.source === 'manual' ? 1.75 : 1.25,
            })),
          ...trendLines,
        ]}
      />
      <Svg
        width={plot.width}
        height={plot.height}
        style={{ position: 'absolute' }}
      >
        {drawn.map(({ key, points, tone }, index) => {
          const isLab = key.source === 'icp';
          const sparse =
            points.length * PIXELS_PER_DOT < plot.right - plot.left;
          const plain = points.filter(
            ({ value }) => rangeOf(value, target) === 'in',
          );
          return (
            <Fragment key={index}>
              {points.some(({ reading }) => !reading) && (
                <Path
                  d={`${pathThrough([...spots(points, 'high'), ...spots(points, 'low').reverse()])}Z`}
                  fill={colours[tone]}
                  fillOpacity={0.2}
                />
              )}
              {isLab ? (
                <>
                  {marks('diamond', spots(plain), colours[tone], 'lab-marks')}
                  {marks(
                    'diamond',
                    [...beyond(points, 'low'), ...beyond(points, 'high')],
                    colours.bad,
                    'lab-marks',
                  )}
                </>
              ) : (
                <>
                  {sparse &&
                    marks('dot', spots(plain), colours[tone], 'reading-marks')}
                  {marks(
                    'up',
                    beyond(points, 'high'),
                    colours.bad,
                    'high-marks',
                  )}
                  {marks(
                    'down',
                    beyond(points, 'low'),
                    colours.bad,
                    'low-marks',
                  )}
                </>
              )}
            </Fragment>
          );
        })}
      </Svg>
    </>
  );
});
