import { PRODUCT_TYPE_NAMES } from '@reef/core/dosing/wording';
import {
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useCatalogue } from '@/hooks/parameters';
import { useField } from '@/hooks/forms';
import { ChipField, Select } from '../form/ChoiceFields';
import { Field } from '../form/Field';
import { NumberField } from '../form/NumberField';
import { optionsOf } from '../form/optionsOf';
import { TextField } from '../form/TextField';
import { strengthField } from './strengthField';

interface ProductFieldsProps<T extends FieldValues> {
  form: UseFormReturn<T>;
  /** Where the product sits in a form that is about something else. */
  prefix?: 'newProduct.';
}

export function ProductFields<T extends FieldValues>({
  form,
  prefix,
}: ProductFieldsProps<T>) {
  const catalogue = useCatalogue();
  const bind = (field: string) => ({
    control: form.control,
    name: `${prefix ?? ''}${field}` as FieldPath<T>,
  });
  const link = useField<string, T>(bind('paramKey'));
  const strength = useField<number, T>(bind('effectPerMlPer100L'));
  const changeLink = (paramKey: string | undefined) => {
    // A strength means nothing in another parameter's unit.
    if (paramKey !== link.value) strength.onChange(undefined);
    link.onChange(paramKey);
  };
  return (
    <>
      <TextField
        {...bind('name')}
        label="Product name"
        placeholder="e.g. Alkalinity mix"
      />
      <ChipField
        {...bind('type')}
        label="Type"
        options={optionsOf(PRODUCT_TYPE_NAMES)}
      />
      <Field label="Linked parameter" hint="Its doses are marked on that chart">
        <Select
          label="Linked parameter"
          options={[
            { value: undefined, label: 'None' },
            ...catalogue.all.map(({ key, label }) => ({ value: key, label })),
          ]}
          value={link.value}
          onChange={changeLink}
        />
      </Field>
      {!!link.value && (
        <NumberField
          {...bind('effectPerMlPer100L')}
          {...strengthField(catalogue.get(link.value))}
          label="Strength (optional)"
        />
      )}
    </>
  );
}
