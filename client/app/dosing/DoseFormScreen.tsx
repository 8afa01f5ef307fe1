import { availableMl, bottleInUse } from '@reef/core/dosing/bottles';
import { doseFormSchema } from '@reef/core/dosing/forms';
import { doseDoubts } from '@reef/core/dosing/wording';
import { formatMl } from '@reef/core/dosing/amounts';
import type { RecordData } from '@reef/core/records/kinds';
import { nowInstant } from '@reef/core/time/zoned';
import { useState } from 'react';
import { BottleField } from '@/components/dosing/BottleField';
import { ExtraDoseField } from '@/components/dosing/ExtraDoseField';
import { ProductChooser } from '@/components/dosing/ProductChooser';
import { DateTimeField } from '@/components/form/DateFields';
import { FormGroup } from '@/components/form/FormGroup';
import { NumberField } from '@/components/form/NumberField';
import { RecordForm } from '@/components/form/RecordForm';
import { LoadingScreen } from '@/components/LoadingScreen';
import { useSupplies } from '@/hooks/dosing';
import { useParams } from '@/hooks/navigation';
import { useCatalogue } from '@/hooks/parameters';
import { useRecord } from '@/hooks/records';
import { useTank } from '@/hooks/tanks';
import {
  firstChoice,
  productWrites,
  withProductId,
} from '@/lib/dosing/productChoice';

export function DoseFormScreen() {
  const { tankId, doseId, ...suggested } = useParams<'DoseForm'>();
  const [dosedAt] = useState(nowInstant);
  const catalogue = useCatalogue();
  const tank = useTank(tankId);
  const saved = useRecord('doseLog', doseId).data ?? undefined;
  const query = useSupplies();
  const title = doseId ? 'Edit dose' : 'Log dose';
  if (!query.data) return <LoadingScreen title={title} query={query} />;

  const { products, bottles } = query.data;
  const productId = suggested.productId ?? firstChoice(products);
  const bottleOf = (id = '') => bottleInUse(id, bottles)?.bottle.id;
  const plans = query.data.plans
    .map(({ plan }) => plan)
    .filter((plan) => plan.tankId === tankId);
  // What a pump gives needs no logging, so a dose beside it is an extra one.
  const isExtra = (id?: string) =>
    !!suggested.extra ||
    plans.some((plan) => plan.productId === id && plan.active && plan.pumped) ||
    undefined;
  const question = (dose: RecordData<'doseLog'>) => {
    if (dose.ml === saved?.ml) return undefined;
    const message = doseDoubts(
      dose.ml,
      tank?.volumeLiters ?? Infinity,
      availableMl(dose, bottles, saved),
    );
    return message
      ? {
          title: `Log ${formatMl(dose.ml)}?`,
          message,
          confirmLabel: 'Log it',
          cancelLabel: 'Change it',
        }
      : undefined;
  };
  return (
    <RecordForm
      kind="doseLog"
      id={doseId}
      noun="dose"
      title={title}
      schema={doseFormSchema(catalogue)}
      draftName={`${productId}:${suggested.ml}${suggested.extra ? ':extra' : ''}`}
      defaults={{
        tankId,
        productId,
        bottleId: bottleOf(productId),
        ml: Number(suggested.ml) || undefined,
        dosedAt,
        extra: isExtra(productId),
      }}
      askFirst={question}
      finish={withProductId}
      alsoWrite={productWrites}
    >
      {(form) => (
        <>
          <ProductChooser
            form={form}
            products={products}
            onChosen={(id) => {
              form.setValue('bottleId', bottleOf(id));
              if (!doseId) form.setValue('extra', isExtra(id));
            }}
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
            <BottleField
              control={form.control}
              bottles={bottles}
              isNew={!doseId}
            />
            <ExtraDoseField control={form.control} plans={plans} />
          </FormGroup>
        </>
      )}
    </RecordForm>
  );
}
