import { NEW_PRODUCT, type ProductChoice } from '@reef/core/dosing/forms';
import type { FieldPath, UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import { useField } from '@/hooks/forms';
import type { Saved } from '@/lib/store/recordStore';
import { Select } from '../form/ChoiceFields';
import { Field } from '../form/Field';
import { FormGroup } from '../form/FormGroup';
import { ProductFields } from './ProductFields';
import { ProductRow } from './ProductRow';

interface ProductChooserProps<T extends ProductChoice> {
  form: UseFormReturn<T>;
  products: Saved<'product'>[];
  /** Shows the chosen product's type and linked parameter, to edit them. */
  detailed?: boolean;
  onChosen?: (productId: string) => void;
}

/** Picks a product, or describes a new one that is saved with the form. */
export function ProductChooser<T extends ProductChoice>({
  form,
  products,
  detailed,
  onChosen,
}: ProductChooserProps<T>) {
  const { value, error, onChange } = useField<string, T>({
    control: form.control,
    name: 'productId' as FieldPath<T>,
  });
  const chosen = products.find(({ id }) => id === value);
  const isNew = value === NEW_PRODUCT;
  return (
    <FormGroup title="What you dose">
      {(products.length > 0 || !isNew) && (
        <Field label="Product" error={error}>
          <Select
            label="Product"
            options={[
              ...products.map(({ id, name }) => ({ value: id, label: name })),
              { value: NEW_PRODUCT, label: 'New product' },
            ]}
            value={value}
            onChange={(productId) => {
              onChange(productId);
              onChosen?.(productId);
            }}
            invalid={!!error}
          />
        </Field>
      )}
      {isNew && <ProductFields form={form} prefix="newProduct." />}
      {detailed && chosen && (
        <View className="-mx-4 -mb-4 border-t border-line">
          <ProductRow product={chosen} />
        </View>
      )}
    </FormGroup>
  );
}
