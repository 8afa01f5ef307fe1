import { recordedAround, spanAround } from '@reef/core/journal/aroundStart';
import { movingTrend } from '@reef/core/verdict/trendWording';
import type { Verdict } from '@reef/core/verdict/verdict';
import { format } from 'date-fns/format';
import { View } from 'react-native';
import { useJournal } from '@/hooks/journal';
import { AppText } from '../AppText';

/** What the journal holds from when a trend began. It claims no cause. */
export function AroundStart({
  tankId,
  verdict,
}: {
  tankId: string;
  verdict: Verdict;
}) {
  const trend = movingTrend(verdict);
  const start = trend?.line[0].time ?? 0;
  const { from, to } = spanAround(start);
  const journal = useJournal(tankId, from, to, !!trend);
  const entries = recordedAround(
    journal?.entries ?? [],
    verdict.parameter.key,
    start,
  );
  if (entries.length === 0) return null;
  return (
    <View testID="around-start">
      <AppText variant="small">Recorded around its start</AppText>
      {entries.map(({ kind, id, time, text }) => (
        <AppText
          key={`${kind} ${id} ${time}`}
          variant="caption"
          colour="ink"
          numberOfLines={2}
        >
          {format(time, 'd MMM')}: {text}
        </AppText>
      ))}
    </View>
  );
}
