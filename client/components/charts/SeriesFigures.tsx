import { figuresOf } from '@reef/core/charts/points';
import { formatValue } from '@reef/core/parameters/format';
import type { Target } from '@reef/core/parameters/targets';
import type { Unit } from '@reef/core/parameters/units';
import { countOf } from '@reef/core/verdict/wording';
import { View } from 'react-native';
import { useCountInRange } from '@/hooks/charts';
import { AppText } from '../AppText';
import { Fact } from '../Fact';
import type { DrawnSeries } from './drawnSeries';

interface SeriesFiguresProps {
  tankId: string;
  series: DrawnSeries;
  target: Target;
  unit: Unit;
  loadedAt: number;
}

/** 100% and 0% are kept for all and none. */
const share = (part: number, whole: number) =>
  `${part === 0 || part === whole ? (100 * part) / whole : Math.min(99, Math.max(1, Math.round((100 * part) / whole)))}%`;

export function SeriesFigures({
  tankId,
  series,
  target,
  unit,
  loadedAt,
}: SeriesFiguresProps) {
  const { count, low, mean, high } = figuresOf(series.points);
  const { data: inRange } = useCountInRange(tankId, series, target, loadedAt);
  const { source } = series.key;
  return (
    <View
      testID="series-figures"
      className="gap-1 rounded-xl bg-sunken px-3 py-2"
    >
      <AppText variant="small">
        {source === 'manual' ? '' : `${series.name}, `}
        {countOf(count, source)}
      </AppText>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Fact label="Low" value={formatValue(low, unit)} />
        <Fact label="Mean" value={formatValue(mean, unit)} />
        <Fact label="High" value={formatValue(high, unit)} />
        <Fact
          label="In range"
          value={inRange === undefined ? '…' : share(inRange, count)}
        />
      </View>
    </View>
  );
}
