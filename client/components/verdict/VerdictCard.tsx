import {
  formatRange,
  formatValue,
  withUnit,
} from '@reef/core/parameters/format';
import type { Verdict } from '@reef/core/verdict/verdict';
import {
  countOf,
  describeAge,
  describeDrift,
  describeStability,
  describeValue,
  describeVerdict,
} from '@reef/core/verdict/wording';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { View } from 'react-native';
import { useClock } from '@/hooks/clock';
import { useSourceNamer, useUnit } from '@/hooks/verdicts';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Pill } from '../Pill';
import { TargetSheet } from '../targets/TargetSheet';
import { rangeLook } from './RangePill';
import { ReadingValue } from './ReadingValue';
import { WorkingSheet } from './WorkingSheet';

interface VerdictCardProps {
  tankId: string;
  verdict: Verdict;
}

export function VerdictCard({ tankId, verdict }: VerdictCardProps) {
  const { parameter, newest, range, stale, stability, headline, target } =
    verdict;
  const unit = useUnit(parameter);
  const clock = useClock();
  const nameOf = useSourceNamer();
  const [sheet, setSheet] = useState<'working' | 'target'>();
  const close = () => setSheet(undefined);
  const look = rangeLook(range, stale);
  const others = verdict.series
    .slice(1)
    .filter((series) => !series.stale && series.newest.source !== 'icp');

  const content = (
    <>
      <View className="flex-1">
        <ReadingValue verdict={verdict} variant="hero" />
        <AppText variant="caption">
          {nameOf(newest)}, {describeAge(newest.takenAt, clock)}
        </AppText>
      </View>
      <View className="items-end gap-1.5">
        <View>
          <Pill {...look} raised />
        </View>
        <AppText variant="caption">Target {formatRange(target, unit)}</AppText>
      </View>
    </>
  );

  return (
    <Card testID="verdict" strip={{ tone: look.tone, content }}>
      <AppText variant="strong">{describeVerdict(verdict, unit)}</AppText>
      <AppText variant="caption">
        {stability && headline
          ? `Stability ${describeStability(stability)}: ${countOf(stability.count, headline.newest.source)} from ${formatValue(stability.low, unit)} to ${withUnit(formatValue(stability.high, unit), unit)}.`
          : 'Stability: not enough recent tests.'}
      </AppText>
      {others.map((series, index) => (
        <AppText
          key={index}
          variant="caption"
          colour={series.range === 'in' ? 'muted' : 'bad'}
        >
          {nameOf(series.newest)}, {describeAge(series.newest.takenAt, clock)}:{' '}
          {describeValue(series, unit)}{' '}
          {series !== headline &&
            series.drift &&
            describeDrift(series.drift, series.newest.source, target, unit)}
        </AppText>
      ))}
      <View className="-mx-3 -my-2 flex-row flex-wrap justify-between">
        <Button
          variant="plain"
          compact
          icon={CircleQuestionMark}
          label="How this is worked out"
          onPress={() => setSheet('working')}
        />
        <Button
          variant="plain"
          compact
          icon={SlidersHorizontal}
          label="Edit target"
          onPress={() => setSheet('target')}
        />
      </View>
      <WorkingSheet
        verdict={verdict}
        visible={sheet === 'working'}
        onClose={close}
      />
      {sheet === 'target' && (
        <TargetSheet tankId={tankId} paramKey={parameter.key} onClose={close} />
      )}
    </Card>
  );
}
