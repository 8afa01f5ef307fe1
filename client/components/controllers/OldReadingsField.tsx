import type { Feed, LinkEdit } from '@reef/core/controllers/contract';
import type { Parameter } from '@reef/core/parameters/catalogue';
import type { Control } from 'react-hook-form';
import { useField } from '@/hooks/forms';
import { ChipGroup } from '../Choices';
import { Field } from '../form/Field';

interface OldReadingsFieldProps {
  control: Control<LinkEdit>;
  old: Feed;
  parameter: Parameter;
  hasSuccessor: boolean;
}

/** Asks what becomes of the readings from a sensor that is given up. */
export function OldReadingsField({
  control,
  old: { paramKey, sensorName },
  parameter,
  hasSuccessor,
}: OldReadingsFieldProps) {
  const { value: keys = [], onChange } = useField<string[], LinkEdit>({
    control,
    name: 'replaceReadings',
  });
  const others = keys.filter((key) => key !== paramKey);
  const isReplaced = keys.includes(paramKey);
  const label = `${parameter.label} from “${sensorName}”`;
  const consequence = hasSuccessor
    ? 'They are deleted for good, and up to 30 days are read again.'
    : 'They are deleted for good.';
  return (
    <Field
      label={label}
      hint={isReplaced ? consequence : 'Keep them unless they were wrong.'}
    >
      <ChipGroup
        label={label}
        options={[
          { value: 'keep', label: 'Keep them' },
          {
            value: 'replace',
            label: hasSuccessor ? 'Replace them' : 'Delete them',
          },
        ]}
        value={isReplaced ? 'replace' : 'keep'}
        onChange={(choice) =>
          onChange(choice === 'keep' ? others : [...others, paramKey])
        }
      />
    </Field>
  );
}
