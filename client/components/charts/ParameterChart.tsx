import { formatRange } from '@reef/core/parameters/format';
import { isWithin, type Target } from '@reef/core/parameters/targets';
import type { Unit } from '@reef/core/parameters/units';
import type { Sample } from '@reef/core/verdict/sample';
import type { Verdict } from '@reef/core/verdict/verdict';
import { useMemo } from 'react';
import { View } from 'react-native';
import { useChartSeries } from '@/hooks/charts';
import { useSourceNamer, useUnit } from '@/hooks/verdicts';
import type { TimeRange } from '@/lib/charts/spans';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Loaded } from '../Loaded';
import { CARE_LOOKS, type CareMark } from './ChartData';
import { type DrawnSeries, dressSeries } from './drawnSeries';
import { Legend, type LegendEntry } from './Legend';
import { SeriesFigures } from './SeriesFigures';
import { TrendChart } from './TrendChart';

interface ParameterChartProps {
  tankId: string;
  verdict: Verdict;
  range: TimeRange;
  height: number;
  careMarks?: readonly CareMark[];
  withFigures?: boolean;
  onShowAll: () => void;
}

/** The part of the fitted line that lies from `from` on. */
function clipLine([start, end]: [Sample, Sample], from: number) {
  if (end.time <= from) return undefined;
  const cut = Math.max(0, (from - start.time) / (end.time - start.time));
  return [
    {
      time: Math.max(from, start.time),
      value: start.value + cut * (end.value - start.value),
    },
    end,
  ];
}

function legendOf(
  series: DrawnSeries[],
  target: Target,
  unit: Unit,
  drifts: boolean,
  careMarks: readonly CareMark[] = [],
): LegendEntry[] {
  const strays = series.some(({ points }) =>
    points.some(
      ({ low, high }) => !isWithin(low, target) || !isWithin(high, target),
    ),
  );
  const entries: (LegendEntry | false)[] = [
    {
      label: `Target ${formatRange(target, unit)}`,
      shape: 'band',
      tone: 'good',
    },
    ...series.map(({ name, tone, key }): LegendEntry => ({
      label: name,
      tone,
      shape: key.source === 'icp' ? 'diamond' : 'line',
    })),
    strays && { label: 'Out of range', shape: 'up', tone: 'bad' },
    drifts && { label: 'Drift', shape: 'dashes', tone: 'accent' },
    ...[...new Set(careMarks.map(({ kind }) => kind))].map(
      (kind) => CARE_LOOKS[kind],
    ),
  ];
  return entries.filter((entry) => !!entry);
}

export function ParameterChart({
  tankId,
  verdict,
  range,
  height,
  careMarks,
  withFigures,
  onShowAll,
}: ParameterChartProps) {
  const { parameter, target, drift } = verdict;
  const unit = useUnit(parameter);
  const nameOf = useSourceNamer();
  const query = useChartSeries(tankId, parameter.key, range.from);
  const series = useMemo(
    () => dressSeries(query.data ?? [], nameOf),
    [query.data, nameOf],
  );
  const driftLine = useMemo(
    () =>
      drift && drift.direction !== 'steady'
        ? clipLine(drift.line, range.from)
        : undefined,
    [drift, range.from],
  );

  return (
    <View style={{ minHeight: height + 72 }} className="justify-center gap-3">
      <Loaded query={query}>
        {() =>
          series.length === 0 ? (
            <View className="items-center gap-2">
              <AppText colour="muted">No readings in this span.</AppText>
              <Button
                variant="secondary"
                compact
                label="Show all time"
                onPress={onShowAll}
              />
            </View>
          ) : (
            <>
              <TrendChart
                label={parameter.label}
                {...{
                  series,
                  target,
                  range,
                  unit,
                  height,
                  driftLine,
                  careMarks,
                }}
              />
              <Legend
                entries={legendOf(series, target, unit, !!driftLine, careMarks)}
              />
              {withFigures &&
                series
                  .filter(({ key }) => key.source !== 'icp')
                  .map((each, index) => (
                    <SeriesFigures
                      key={index}
                      tankId={tankId}
                      series={each}
                      target={target}
                      unit={unit}
                      loadedAt={query.dataUpdatedAt}
                    />
                  ))}
            </>
          )
        }
      </Loaded>
    </View>
  );
}
