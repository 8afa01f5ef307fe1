import { formatRange, kitFigure } from '@reef/core/parameters/format';
import {
  describeCourse,
  describeDrift,
  describeTrend,
} from '@reef/core/verdict/trendWording';
import type { Verdict } from '@reef/core/verdict/verdict';
import {
  describeAge,
  describeStability,
  describeValue,
  sentences,
} from '@reef/core/verdict/wording';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useClock } from '@/hooks/clock';
import { useSourceNamer, useUnit } from '@/hooks/verdicts';
import type { Tone } from '@/lib/theme/tones';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconCircle } from '../Icon';
import { Pill } from '../Pill';
import { TargetSheet } from '../targets/TargetSheet';
import { driftLook, rangeLook, stabilityLook, trendLook } from './looks';
import { ReadingValue } from './ReadingValue';
import { WorkingSheet } from './WorkingSheet';

interface FigureProps {
  label: string;
  value?: string;
  tone?: Tone;
}

function Figure({ label, value, tone = 'muted' }: FigureProps) {
  return (
    <View className="flex-1 rounded-xl bg-sunken px-3 py-2">
      <AppText variant="small">{label}</AppText>
      <AppText variant="label" colour={tone}>
        {value ?? 'Not enough tests'}
      </AppText>
    </View>
  );
}

interface VerdictCardProps {
  tankId: string;
  verdict: Verdict;
  /** Goes under the trend's sentence. */
  children?: ReactNode;
}

export function VerdictCard({ tankId, verdict, children }: VerdictCardProps) {
  const { parameter, newest, headline, target } = verdict;
  const unit = useUnit(parameter);
  const clock = useClock();
  const nameOf = useSourceNamer();
  const [sheet, setSheet] = useState<'working' | 'target'>();
  const close = () => setSheet(undefined);
  const look = rangeLook(verdict);
  const { icon, tone } = trendLook(verdict, unit);
  const asRead = kitFigure(newest, parameter, unit);
  const others = verdict.series
    .slice(1)
    .filter((series) => !series.stale && series.newest.source !== 'icp');

  const content = (
    <>
      <View className="flex-1">
        <ReadingValue verdict={verdict} variant="hero" />
        <AppText variant="caption">
          {nameOf(newest)}, {describeAge(newest.takenAt, clock)}
          {asRead && ` · ${asRead}`}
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
      <View className="flex-row items-center gap-3">
        <IconCircle icon={icon} tone={tone} />
        <AppText variant="strong" className="flex-1">
          {describeTrend(verdict, unit, clock)}
        </AppText>
      </View>
      {children}
      {others.map((series, index) => (
        <AppText
          key={index}
          variant="caption"
          colour={series.range === 'in' ? 'muted' : 'bad'}
        >
          {sentences(
            `${nameOf(series.newest)}, ${describeAge(series.newest.takenAt, clock)}:`,
            describeValue({ verdict, series }, unit),
            series !== headline &&
              describeCourse({ verdict, series }, unit, clock, {
                onlyNews: true,
              }),
          )}
        </AppText>
      ))}
      {verdict.trend && (
        <View className="flex-row gap-2">
          <Figure
            label="7-day drift"
            value={describeDrift(verdict, unit)}
            tone={driftLook(verdict, unit)?.tone}
          />
          <Figure
            label="14-day stability"
            value={describeStability(verdict)}
            tone={stabilityLook(verdict)?.tone}
          />
        </View>
      )}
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
