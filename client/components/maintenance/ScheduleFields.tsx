import { SCHEDULE_NAMES, WEEKDAYS } from '@reef/core/maintenance/wording';
import type { RecordData } from '@reef/core/records/kinds';
import { type Control, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useField } from '@/hooks/forms';
import { Chip } from '../Choices';
import { ChipField } from '../form/ChoiceFields';
import { Field } from '../form/Field';
import { NumberField } from '../form/NumberField';
import { optionsOf } from '../form/optionsOf';

type Task = RecordData<'task'>;

function WeekdaysField({ control }: { control: Control<Task> }) {
  const {
    value = [],
    error,
    onChange,
  } = useField<number[], Task>({ control, name: 'weekdays' });
  const toggle = (day: number) =>
    onChange(
      value.includes(day)
        ? value.filter((other) => other !== day)
        : [...value, day].sort(),
    );
  return (
    <Field label="Days" error={error}>
      <View role="group" aria-label="Days" className="flex-row flex-wrap gap-2">
        {WEEKDAYS.map(({ day, name }) => (
          <Chip
            key={day}
            role="checkbox"
            label={name}
            selected={value.includes(day)}
            onPress={() => toggle(day)}
          />
        ))}
      </View>
    </Field>
  );
}

export function ScheduleFields({ control }: { control: Control<Task> }) {
  const scheduleType = useWatch({ control, name: 'scheduleType' });
  return (
    <>
      <ChipField
        control={control}
        name="scheduleType"
        label="Repeats"
        options={optionsOf(SCHEDULE_NAMES)}
      />
      {scheduleType === 'every_n_days' && (
        <NumberField
          whole
          control={control}
          name="n"
          label="Every"
          suffix="days"
        />
      )}
      {scheduleType === 'weekdays' && <WeekdaysField control={control} />}
    </>
  );
}
