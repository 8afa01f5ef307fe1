import type { Verdict } from '@reef/core/verdict/verdict';
import { describeAge } from '@reef/core/verdict/wording';
import { View } from 'react-native';
import { useClock } from '@/hooks/clock';
import { useSourceNamer, useUnit } from '@/hooks/verdicts';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Sparkline } from '../charts/Sparkline';
import { IconCircle } from '../Icon';
import { Pill } from '../Pill';
import { LookLine } from './LookLine';
import { driftLook, rangeLook, stabilityLook, trendLook } from './looks';
import { parameterLook } from './parameterLook';
import { ReadingValue } from './ReadingValue';

export function ValueTile({
  verdict,
  onPress,
}: {
  verdict: Verdict;
  onPress: () => void;
}) {
  const { parameter, newest, stale } = verdict;
  const unit = useUnit(parameter);
  const age = describeAge(newest.takenAt, useClock());
  const source = useSourceNamer()(newest);
  const range = rangeLook(verdict);
  const lines = [
    verdict.headline && trendLook(verdict, unit),
    driftLook(verdict, unit),
    stabilityLook(verdict),
  ];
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
          colour={stale ? 'muted' : range.tone === 'bad' ? 'bad' : 'ink'}
        />
        <Pill {...range} />
        <Sparkline verdict={verdict} tone={range.tone} height={40} />
        <View className="gap-1">
          {lines.map((look) => look && <LookLine key={look.label} {...look} />)}
        </View>
      </View>
    </Card>
  );
}
