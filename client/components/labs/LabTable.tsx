import { exactValue } from '@reef/core/parameters/exactValue';
import {
  formatRange,
  formatReading,
  kitFigure,
  withUnit,
} from '@reef/core/parameters/format';
import type { LabCourse } from '@reef/core/parameters/labFollowUp';
import { rangeOf } from '@reef/core/parameters/targets';
import { displayUnit } from '@reef/core/parameters/units';
import { dateText } from '@reef/core/time/dateText';
import { Pressable, View } from 'react-native';
import type { LabReport } from '@/hooks/labs';
import { useGo } from '@/hooks/navigation';
import { useSettings } from '@/hooks/settings';
import { oneTap } from '@/lib/feedback/oneTap';
import { PRESSABLE } from '@/lib/theme/tones';
import { AppText } from '../AppText';
import { ListCard } from '../Card';
import { RangeMark } from '../entry/RangeMark';
import { Section } from '../Section';
import { LabNews } from './LabNews';

const ROW = 'flex-row items-center gap-1 px-4 py-2';
const COLUMN = 'w-[20%] max-w-28 shrink items-end';
const NAME = 'min-w-[34%] flex-1 wide:min-w-56';

interface LabTableProps {
  title: string;
  courses: LabCourse[];
  /** One column each, newest first. */
  reports: LabReport[];
}

export function LabTable({ title, courses, reports }: LabTableProps) {
  if (courses.length === 0) return null;
  return (
    <Section title={title}>
      <ListCard>
        <View className={`bg-sunken ${ROW}`}>
          <AppText variant="small" className={NAME}>
            Target, and last change
          </AppText>
          {reports.map(({ id, sampledAt }) => (
            <View key={id} className={COLUMN}>
              <AppText variant="small" className="text-right">
                {dateText(sampledAt).replace(/ (?=\d{4})/, '\n')}
              </AppText>
            </View>
          ))}
        </View>
        {courses.map((course) => (
          <CourseRow
            key={course.parameter.key}
            course={course}
            reports={reports}
          />
        ))}
      </ListCard>
    </Section>
  );
}

function CourseRow({
  course,
  reports,
}: {
  course: LabCourse;
  reports: LabReport[];
}) {
  const go = useGo();
  const { parameter, reading, target, results } = course;
  const unit = displayUnit(parameter, useSettings());

  function cell(column: number) {
    const result = results[column];
    if (!result)
      return (
        <AppText variant="small" className="text-right">
          Not tested
        </AppText>
      );
    const range = parameter.isUnknown
      ? 'in'
      : rangeOf(exactValue(result), target);
    const printed = kitFigure(result, parameter, unit);
    const figure = column === 0 ? 'strong' : 'caption';
    return (
      <>
        <AppText
          variant={result.belowDetection ? 'small' : figure}
          className="text-right"
        >
          {formatReading(result, unit, target)}
        </AppText>
        {printed && (
          <AppText variant="small" className="text-right">
            {printed}
          </AppText>
        )}
        {range !== 'in' && <RangeMark range={range} />}
      </>
    );
  }

  return (
    <Pressable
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
      <View className={NAME}>
        <AppText variant="strong">{parameter.label}</AppText>
        {!parameter.isUnknown && (
          <AppText variant="small">
            {withUnit(formatRange(target, unit), unit)}
          </AppText>
        )}
        <LabNews course={course} unit={unit} />
      </View>
      {reports.map(({ id }, column) => (
        <View key={id} className={COLUMN}>
          {cell(column)}
        </View>
      ))}
    </Pressable>
  );
}
