import { bottleInUse } from '@reef/core/dosing/bottles';
import { doseFormSchema } from '@reef/core/dosing/forms';
import { useState } from 'react';
import { BottleField } from '@/components/dosing/BottleField';
import { ProductChooser } from '@/components/dosing/ProductChooser';
import { DateTimeField } from '@/components/form/DateFields';
import { FormGroup } from '@/components/form/FormGroup';
import { NumberField } from '@/components/form/NumberField';
import { RecordForm } from '@/components/form/RecordForm';
import { LoadingScreen } from '@/components/LoadingScreen';
import { useSupplies } from '@/hooks/dosing';
import { useParams } from '@/hooks/navigation';
import {
  firstChoice,
  productWrites,
  withProductId,
} from '@/lib/dosing/productChoice';

export function DoseFormScreen() {
  const { tankId, doseId, ...suggested } = useParams<'DoseForm'>();
  const [dosedAt] = useState(() => new Date().toISOString());
  const query = useSupplies();
  const title = doseId ? 'Edit dose' : 'Log dose';
  if (!query.data) return <LoadingScreen title={title} query={query} />;

  const { products, bottles } = query.data;
  const productId = suggested.productId ?? firstChoice(products);
  const bottleOf = (id = '') => bottleInUse(id, bottles)?.bottle.id;
  return (
    <RecordForm
      kind="doseLog"
      id={doseId}
      noun="dose"
      title={title}
      schema={doseFormSchema}
      draftName={`${productId}:${suggested.ml}`}
      defaults={{
        tankId,
        productId,
        bottleId: bottleOf(productId),
        ml: Number(suggested.ml) || undefined,
        dosedAt,
      }}
      finish={withProductId}
      alsoWrite={productWrites}
    >
      {(form) => (
        <>
          <ProductChooser
            form={form}
            products={products}
            onChosen={(id) => form.setValue('bottleId', bottleOf(id))}
          />
          <FormGroup title="Dose">
            <NumberField
              control={form.control}
              name="ml"
              label="Amount"
              suffix="ml"
            />
            <DateTimeField
              control={form.control}
              name="dosedAt"
              label="Dosed"
            />
            <BottleField control={form.control} bottles={bottles} />
          </FormGroup>
        </>
      )}
    </RecordForm>
  );
}
