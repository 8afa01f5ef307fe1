import { type Recipe, RECIPES } from '@reef/core/dosing/recipes';
import { PRODUCT_TYPE_NAMES } from '@reef/core/dosing/wording';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { useState } from 'react';
import { useField } from '@/hooks/forms';
import { useCatalogue } from '@/hooks/parameters';
import { Button } from '../Button';
import { ChipField, Select } from '../form/ChoiceFields';
import { Field } from '../form/Field';
import { optionsOf } from '../form/optionsOf';
import { TextField } from '../form/TextField';
import { PickerSheet } from '../PickerSheet';
import { StrengthFields, useTypedLabel } from './StrengthFields';

const RECIPE_OPTIONS = RECIPES.map((recipe) => ({
  value: recipe.product.name,
  label: recipe.product.name,
  detail: recipe.makeUp,
}));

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
  const labelFor = useTypedLabel();
  const [picking, setPicking] = useState(false);
  const bind = (field: string) => ({
    control: form.control,
    name: `${prefix ?? ''}${field}` as FieldPath<T>,
  });
  const set = (field: string, value: unknown) =>
    form.setValue(bind(field).name, value as never, {
      shouldValidate: form.formState.isSubmitted,
    });
  const linked = useField<string, T>(bind('paramKey')).value;
  // A strength means nothing in another parameter's unit.
  const link = (paramKey?: string, product?: Recipe['product']) => {
    const label = paramKey
      ? labelFor(catalogue.get(paramKey), product)
      : undefined;
    set('paramKey', paramKey);
    set('effectPerMlPer100L', product?.effectPerMlPer100L);
    for (const field of [
      'ml',
      'volume',
      'volumeUnit',
      'rise',
      'riseUnit',
    ] as const) {
      set(`strengthLabel.${field}`, label?.[field]);
    }
  };
  const followRecipe = (name: string) => {
    const { product } = RECIPES.find((each) => each.product.name === name)!;
    const typed = form.getValues(bind('name').name);
    if (!typed || RECIPE_OPTIONS.some(({ value }) => value === typed))
      set('name', name);
    set('type', product.type);
    link(product.paramKey, product);
  };
  return (
    <>
      <TextField
        {...bind('name')}
        label="Product name"
        placeholder="e.g. Alkalinity mix"
      />
      <Button
        compact
        variant="secondary"
        label="Use a recipe"
        onPress={() => setPicking(true)}
      />
      <PickerSheet
        label="Recipe"
        options={RECIPE_OPTIONS}
        value={undefined}
        onChange={followRecipe}
        visible={picking}
        onClose={() => setPicking(false)}
      />
      <ChipField
        {...bind('type')}
        label="Type"
        options={optionsOf(PRODUCT_TYPE_NAMES)}
      />
      <Field
        label="Linked parameter"
        hint="Its daily dose is drawn on that chart"
      >
        <Select
          label="Linked parameter"
          options={[
            { value: undefined, label: 'None' },
            ...catalogue.all.map(({ key, label }) => ({ value: key, label })),
          ]}
          value={linked}
          onChange={(paramKey) => paramKey !== linked && link(paramKey)}
        />
      </Field>
      {!!linked && (
        <Field label="Strength (optional)">
          <StrengthFields
            control={form.control}
            prefix={prefix}
            parameter={catalogue.get(linked)}
          />
        </Field>
      )}
    </>
  );
}
