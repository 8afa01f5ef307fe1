import type { RecordData } from '@reef/core/records/kinds';
import type { UseFormReturn } from 'react-hook-form';
import { useToday } from '@/hooks/clock';
import { useField } from '@/hooks/forms';
import { ChipGroup } from '../Choices';
import { DateField } from '../form/DateFields';
import { Field } from '../form/Field';
import { type LivestockStatus, STATUS_LOOKS, STATUS_OPTIONS } from './looks';

type Animal = RecordData<'livestock'>;

export function StatusFields({
  control,
  setValue,
}: Pick<UseFormReturn<Animal>, 'control' | 'setValue'>) {
  const today = useToday();
  const { value: status = 'alive', onChange } = useField<
    LivestockStatus,
    Animal
  >({ control, name: 'status' });

  function change(next: LivestockStatus) {
    if (next === 'alive') setValue('leftAt', undefined);
    else if (status === 'alive') setValue('leftAt', today);
    onChange(next);
  }

  return (
    <>
      <Field label="Status">
        <ChipGroup
          label="Status"
          options={STATUS_OPTIONS}
          value={status}
          onChange={change}
        />
      </Field>
      {status !== 'alive' && (
        <DateField
          optional
          control={control}
          name="leftAt"
          label={`${STATUS_LOOKS[status].label} on`}
        />
      )}
    </>
  );
}
