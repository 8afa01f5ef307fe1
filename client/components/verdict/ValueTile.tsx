import type { Verdict } from '@reef/core/verdict/verdict';
import { describeAge } from '@reef/core/verdict/wording';
import { View } from 'react-native';
import { useClock } from '@/hooks/clock';
import { useSourceNamer } from '@/hooks/verdicts';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Sparkline } from '../charts/Sparkline';
import { Icon, IconCircle } from '../Icon';
import { parameterLook } from './parameterLook';
import { RangePill } from './RangePill';
import { ReadingValue } from './ReadingValue';
import { driftLook, stabilityLook } from './trendLooks';

export function ValueTile({
  verdict,
  onPress,
}: {
  verdict: Verdict;
  onPress: () => void;
}) {
  const { parameter, newest, range, stale, headline, target } = verdict;
  const age = describeAge(newest.takenAt, useClock());
  const source = useSourceNamer()(newest);
  const trends = [driftLook(verdict), stabilityLook(verdict)].filter(
    (look) => !!look,
  );
  return (
    <Card
      flush
      onPress={onPress}
      testID={`tile-${parameter.key}`}
      className="grow"
    >
      <View className="grow gap-2 p-3">
        <View className="flex-row items-center gap-2">
          <IconCircle {...parameterLook(parameter)} size={32} />
          <View className="flex-1">
            <AppText variant="label" colour="ink" numberOfLines={2}>
              {parameter.label}
            </AppText>
            <AppText variant="small" numberOfLines={1}>
              {newest.source === 'manual' ? age : `${age} · ${source}`}
            </AppText>
          </View>
        </View>
        <ReadingValue
          verdict={verdict}
          variant="title"
          colour={stale ? 'muted' : range === 'in' ? 'ink' : 'bad'}
        />
        <RangePill range={range} stale={stale} />
        <View className="grow gap-1">
          {trends.map(({ label, icon, tone }) => (
            <View key={label} className="flex-row items-center gap-1.5">
              <Icon icon={icon} colour={tone} size={14} />
              <AppText variant="small" colour={tone} className="flex-1">
                {label}
              </AppText>
            </View>
          ))}
        </View>
        {headline && !headline.stale && (
          <Sparkline samples={headline.samples} target={target} />
        )}
      </View>
    </Card>
  );
}
