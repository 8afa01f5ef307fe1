import { dailyMl } from '@reef/core/dosing/plans';
import { NEW_PRODUCT } from '@reef/core/dosing/forms';
import { moves } from '@reef/core/dosing/strength';
import { useState } from 'react';
import { DoseCalculator } from '@/components/dosing/DoseCalculator';
import { Select } from '@/components/form/ChoiceFields';
import { Field } from '@/components/form/Field';
import { FormGroup } from '@/components/form/FormGroup';
import { LoadingScreen } from '@/components/LoadingScreen';
import { PremiumOnly } from '@/components/media/PremiumOnly';
import { Screen } from '@/components/Screen';
import { useCatalogue } from '@/hooks/parameters';
import { useSupplies } from '@/hooks/dosing';
import { useParams } from '@/hooks/navigation';
import { useVerdicts } from '@/hooks/verdicts';

const TITLE = 'Dose calculator';

function OpenCalculator() {
  const { tankId, ...asked } = useParams<'DoseCalculator'>();
  const catalogue = useCatalogue();
  const supplies = useSupplies();
  const { verdicts, query } = useVerdicts(tankId);
  const [chosenId, setChosenId] = useState(asked.productId);
  const [chosenKey, setChosenKey] = useState(asked.paramKey ?? 'alkalinity');
  if (!supplies.data) return <LoadingScreen title={TITLE} query={supplies} />;
  if (!verdicts) return <LoadingScreen title={TITLE} query={query} />;

  const { products } = supplies.data;
  const plans = supplies.data.plans
    .map(({ plan }) => plan)
    .filter((plan) => plan.tankId === tankId);
  const linked = products.filter(({ paramKey }) => paramKey);
  const usual = linked.find(({ id }) => dailyMl(id, plans) > 0) ?? linked[0];
  const productId = chosenId ?? usual?.id ?? NEW_PRODUCT;
  const product = products.find(({ id }) => id === productId);
  const parameter = catalogue.get(
    product?.paramKey && !(asked.paramKey && moves(product, chosenKey))
      ? product.paramKey
      : chosenKey,
  );

  return (
    <Screen narrow title={TITLE}>
      <FormGroup title="What to dose">
        <Field label="Product">
          <Select
            label="Product"
            options={[
              ...products.map(({ id, name }) => ({ value: id, label: name })),
              { value: NEW_PRODUCT, label: 'Another product' },
            ]}
            value={productId}
            onChange={setChosenId}
          />
        </Field>
        {!product?.paramKey && (
          <Field label="Parameter">
            <Select
              label="Parameter"
              options={catalogue.all.map(({ key, label }) => ({
                value: key,
                label,
              }))}
              value={chosenKey}
              onChange={setChosenKey}
            />
          </Field>
        )}
      </FormGroup>
      <DoseCalculator
        key={`${productId} ${parameter.key}`}
        tankId={tankId}
        productId={productId}
        parameter={parameter}
        product={product}
        plannedMlPerDay={dailyMl(productId, plans)}
        latest={verdicts.find(
          (verdict) => verdict.parameter.key === parameter.key,
        )}
      />
    </Screen>
  );
}

export function CalculatorScreen() {
  return (
    <PremiumOnly feature="dosingCalculator">
      <OpenCalculator />
    </PremiumOnly>
  );
}
