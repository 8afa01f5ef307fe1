import type { JournalEntry } from '@reef/core/journal/entries';
import type { Parameter } from '@reef/core/parameters/catalogue';
import type { Unit } from '@reef/core/parameters/units';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { describeEntries, describePoint } from '@/lib/charts/describePoint';
import { createPlot, nearestTo } from '@/lib/charts/plot';
import type { TimeRange } from '@/lib/charts/spans';
import { AppText } from '../AppText';
import { ChartData, type ChartDataProps } from './ChartData';
import { ChartFlags, flagsAt } from './ChartFlags';
import { ChartGround } from './ChartGround';
import { ChartPointer } from './ChartPointer';
import { type DailyDose, DoseLine } from './DoseLine';

interface TrendChartProps extends Omit<ChartDataProps, 'plot'> {
  parameter: Parameter;
  range: TimeRange;
  today?: number;
  /** What stands above the plot until a point is picked. */
  readout: 'newest' | 'hint' | 'none';
  unit: Unit;
  height: number;
  flags: readonly JournalEntry[];
  doses: readonly DailyDose[];
}

/** `series` must hold at least one point. */
export function TrendChart({
  parameter,
  range,
  today,
  readout: resting,
  unit,
  height,
  flags,
  doses,
  ...data
}: TrendChartProps) {
  const { series, target, trendLines } = data;
  const [width, setWidth] = useState(0);
  const all = useMemo(
    () =>
      series
        .flatMap(({ name, points }) => points.map((point) => ({ name, point })))
        .sort((a, b) => a.point.time - b.point.time),
    [series],
  );
  const plot = useMemo(
    () =>
      width > 0
        ? createPlot(
            { width, height },
            range,
            [
              target.min,
              target.max,
              ...all.flatMap(({ point }) => [point.low, point.high]),
              ...(trendLines ?? []).flatMap(({ points }) =>
                points.map(({ value }) => value),
              ),
            ],
            unit,
          )
        : undefined,
    [width, height, range, all, trendLines, target, unit],
  );

  const [picked, setPicked] = useState<(typeof all)[number]>();
  const pickedIndex = picked
    ? all.findIndex(({ point }) => point === picked.point)
    : -1;
  const index = pickedIndex < 0 ? all.length - 1 : pickedIndex;
  const { name, point } = all[index]!;
  const [flagged, setFlagged] = useState<JournalEntry[]>([]);
  const readout =
    describeEntries(flagged) ??
    describePoint(point, name, parameter, target, unit);
  const pick = (next: typeof picked, entries: JournalEntry[] = []) => {
    setPicked(entries.length > 0 ? undefined : next);
    setFlagged(entries);
  };

  return (
    <View>
      {resting !== 'none' && (
        <View testID="chart-readout" className="min-h-12 justify-center pb-1">
          {pickedIndex < 0 && flagged.length === 0 && resting === 'hint' ? (
            <AppText variant="caption">
              Touch or point at the chart to read a value.
            </AppText>
          ) : (
            <>
              <AppText variant="strong" numberOfLines={1}>
                {readout.value}
              </AppText>
              <AppText variant="caption" numberOfLines={3}>
                {readout.context}
              </AppText>
            </>
          )}
        </View>
      )}
      <View
        testID="chart-area"
        style={{ height }}
        onLayout={({ nativeEvent }) =>
          setWidth((known) => nativeEvent.layout.width || known)
        }
      >
        {plot && (
          <>
            <View
              aria-hidden
              pointerEvents="none"
              className="absolute inset-0 overflow-hidden"
            >
              <ChartGround plot={plot} target={target} today={today} />
              <ChartFlags plot={plot} flags={flags} />
              <ChartData plot={plot} {...data} />
              {pickedIndex >= 0 && (
                <>
                  <View
                    className="absolute w-px bg-outline"
                    style={{
                      left: plot.x(point.time),
                      top: plot.top,
                      height: plot.bottom - plot.top,
                    }}
                  />
                  <View
                    className="absolute -ml-2 -mt-2 h-4 w-4 rounded-full border-2 border-ink"
                    style={{
                      left: plot.x(point.time),
                      top: plot.y(point.value),
                    }}
                  />
                </>
              )}
            </View>
            {resting !== 'none' && (
              <ChartPointer
                label={`${parameter.label} chart`}
                readout={`${readout.value}, ${readout.context}`}
                index={index}
                count={all.length}
                onPoint={(x, y) =>
                  pick(nearestTo(all, plot, x, y), flagsAt(flags, plot, x, y))
                }
                onStep={(by) =>
                  pick(all[Math.max(0, Math.min(all.length - 1, index + by))])
                }
              />
            )}
          </>
        )}
      </View>
      {plot &&
        doses.map((dose) => <DoseLine key={dose.id} plot={plot} {...dose} />)}
    </View>
  );
}
