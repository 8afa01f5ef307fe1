import { formatRange } from '@reef/core/parameters/format';
import { isWithin, type Target } from '@reef/core/parameters/targets';
import type { Verdict } from '@reef/core/verdict/verdict';
import { useMemo } from 'react';
import { View } from 'react-native';
import { useChartSeries } from '@/hooks/charts';
import { useChartJournal } from '@/hooks/journal';
import { useClock } from '@/hooks/clock';
import { useSourceNamer, useUnit } from '@/hooks/verdicts';
import { upTo } from '@/lib/charts/loadSeries';
import type { TimeRange } from '@/lib/charts/spans';
import { trendLinesOf, withForecast } from '@/lib/charts/trendLines';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Loaded } from '../Loaded';
import { flagLegend } from './ChartFlags';
import type { ChartLine } from './ChartLines';
import { type DrawnSeries, dressSeries } from './drawnSeries';
import { Legend, type LegendEntry } from './Legend';
import { SeriesFigures } from './SeriesFigures';
import { TrendChart } from './TrendChart';

interface ParameterChartProps {
  tankId: string;
  verdict: Verdict;
  range: TimeRange;
  height: number;
  /**
   * `compact` shares its span with other charts. `full` runs on into the
   * forecast and has figures under it. `picture` is `full` with nothing to touch.
   */
  form: 'compact' | 'full' | 'picture';
  onShowAll: () => void;
}

const TREND_LOOKS = {
  fitted: { label: 'Trend', shape: 'line', tone: 'accent', thickness: 2.5 },
  forecast: {
    label: 'Forecast',
    shape: 'dashes',
    tone: 'accent',
    thickness: 2.5,
    dashes: [5, 4],
  },
} satisfies Record<string, LegendEntry & Omit<ChartLine, 'points'>>;

const READOUTS = { compact: 'newest', full: 'hint', picture: 'none' } as const;

function legendOf(
  series: DrawnSeries[],
  target: Target,
  targetLabel: string,
  overlays: LegendEntry[],
): LegendEntry[] {
  const strays = series.some(({ points }) =>
    points.some(
      ({ low, high }) => !isWithin(low, target) || !isWithin(high, target),
    ),
  );
  const entries: (LegendEntry | false)[] = [
    {
      label: targetLabel,
      shape: 'band',
      tone: 'good',
    },
    ...series.map(({ name, tone, key }): LegendEntry => ({
      label: name,
      tone,
      shape: key.source === 'icp' ? 'diamond' : 'line',
    })),
    strays && { label: 'Out of range', shape: 'up', tone: 'bad' },
    ...overlays,
  ];
  return entries.filter((entry) => !!entry);
}

export function ParameterChart({
  tankId,
  verdict,
  range: span,
  height,
  form,
  onShowAll,
}: ParameterChartProps) {
  const { parameter, target } = verdict;
  const unit = useUnit(parameter);
  const { now } = useClock();
  const nameOf = useSourceNamer();
  const query = useChartSeries(tankId, parameter.key, span.from);
  const series = useMemo(
    () => dressSeries(upTo(query.data ?? [], span.to), nameOf),
    [query.data, span.to, nameOf],
  );
  const { range, trendLines } = useMemo(() => {
    const range = form === 'compact' ? span : withForecast(span, verdict);
    const lines = trendLinesOf(verdict, range);
    return {
      range,
      trendLines: (['fitted', 'forecast'] as const).flatMap((name) => {
        const points = lines[name];
        return points ? [{ ...TREND_LOOKS[name], points }] : [];
      }),
    };
  }, [form, span, verdict]);
  const { flags, doses } = useChartJournal(
    tankId,
    parameter.key,
    span,
    form !== 'picture',
  );
  // The verdict above a full chart already gives the target and the newest value.
  const targetLabel =
    form === 'full' ? 'Target' : `Target ${formatRange(target, unit)}`;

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
                parameter={parameter}
                today={range.to > Math.max(span.to, now) ? now : undefined}
                readout={READOUTS[form]}
                {...{
                  series,
                  target,
                  range,
                  unit,
                  height,
                  trendLines,
                  flags,
                }}
                doses={form === 'full' ? doses : []}
              />
              <Legend
                entries={legendOf(series, target, targetLabel, [
                  ...trendLines,
                  ...flagLegend(flags),
                ])}
              />
              {form === 'full' &&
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
