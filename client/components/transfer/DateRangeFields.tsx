import { lastDays, type DateRange } from '@reef/core/export/history';
import type { Clock } from '@reef/core/time/zoned';
import { View } from 'react-native';
import { ChipGroup } from '../Choices';
import { Field } from '../form/Field';
import { FormGroup } from '../form/FormGroup';
import { MomentInput } from '../form/MomentInput';

const PERIODS = [
  { value: 30, label: '30 days' },
  { value: 90, label: '90 days' },
  { value: 365, label: '1 year' },
  { value: 'all', label: 'All time' },
  { value: 'custom', label: 'Other dates' },
] as const;

export interface RangeChoice extends DateRange {
  period: (typeof PERIODS)[number]['value'];
}

export function dateRangeOf(
  { period, from, to }: RangeChoice,
  clock: Clock,
): DateRange {
  if (period === 'all') return {};
  return period === 'custom' ? { from, to } : lastDays(period, clock);
}

export const rangeError = ({ period, from, to }: RangeChoice) =>
  period === 'custom' && from && to && to < from
    ? 'The last day is before the first'
    : undefined;

export function DateRangeFields({
  value,
  onChange,
}: {
  value: RangeChoice;
  onChange: (value: RangeChoice) => void;
}) {
  const dateField = (end: keyof DateRange, label: string, error?: string) => (
    <View className="wide:flex-1">
      <Field label={label} error={error}>
        <MomentInput
          mode="date"
          label={label}
          value={value[end]}
          invalid={!!error}
          onChange={(date) => onChange({ ...value, [end]: date })}
        />
      </Field>
    </View>
  );
  return (
    <FormGroup title="Dates">
      <ChipGroup
        label="Dates"
        options={PERIODS}
        value={value.period}
        onChange={(period) => onChange({ ...value, period })}
      />
      {value.period === 'custom' && (
        <View className="gap-3 wide:flex-row">
          {dateField('from', 'First day')}
          {dateField('to', 'Last day', rangeError(value))}
        </View>
      )}
    </FormGroup>
  );
}
