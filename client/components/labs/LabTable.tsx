import {
  formatRange,
  formatReading,
  kitFigure,
  withUnit,
} from '@reef/core/parameters/format';
import type { LabLine } from '@reef/core/parameters/labReports';
import { displayUnit } from '@reef/core/parameters/units';
import { Pressable, View } from 'react-native';
import { useGo } from '@/hooks/navigation';
import { useSettings } from '@/hooks/settings';
import { oneTap } from '@/lib/feedback/oneTap';
import { PRESSABLE } from '@/lib/theme/tones';
import { AppText } from '../AppText';
import { ListCard } from '../Card';
import { RangeMark } from '../entry/RangeMark';
import { Section } from '../Section';

const ROW = 'flex-row items-center gap-2 px-4 py-2';
const COLUMN = 'w-[28%] items-end wide:w-36';

interface LabTableProps {
  title: string;
  lines: LabLine[];
  /** Heads the previous report's column. Without it there is none. */
  previousDay?: string;
}

export function LabTable({ title, lines, previousDay }: LabTableProps) {
  const go = useGo();
  const settings = useSettings();
  if (lines.length === 0) return null;

  function row({ parameter, reading, previous, target, range }: LabLine) {
    const unit = displayUnit(parameter, settings);
    const printed = kitFigure(reading, parameter, unit);
    const before = previous ? formatReading(previous, unit) : 'Not tested';
    return (
      <Pressable
        key={reading.id}
        role="button"
        testID="lab-line"
        onPress={oneTap(() =>
          go.to('ParameterDetail', {
            tankId: reading.tankId,
            paramKey: parameter.key,
          }),
        )}
        className={`min-h-14 ${ROW} ${PRESSABLE}`}
      >
        <View className="flex-1">
          <AppText variant="strong">{parameter.label}</AppText>
          <AppText variant="small">
            {withUnit(formatRange(target, unit), unit)}
          </AppText>
        </View>
        <View className={COLUMN}>
          <AppText
            variant={reading.belowDetection ? 'label' : 'heading'}
            colour="ink"
          >
            {formatReading(reading, unit, target)}
          </AppText>
          {printed && <AppText variant="small">{printed}</AppText>}
          <RangeMark range={range} />
        </View>
        {!!previousDay && (
          <View className={COLUMN}>
            <AppText variant="caption" className="text-right">
              {before}
            </AppText>
          </View>
        )}
      </Pressable>
    );
  }

  return (
    <Section title={title}>
      <ListCard>
        <View className={`bg-sunken ${ROW}`}>
          <AppText variant="small" className="flex-1">
            Target
          </AppText>
          {['This report', previousDay].map(
            (heading) =>
              !!heading && (
                <View key={heading} className={COLUMN}>
                  <AppText variant="small">{heading}</AppText>
                </View>
              ),
          )}
        </View>
        {lines.map(row)}
      </ListCard>
    </Section>
  );
}
