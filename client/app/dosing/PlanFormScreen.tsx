import { NEW_PRODUCT, planFormSchema } from '@reef/core/dosing/forms';
import { PlanFields } from '@/components/dosing/PlanFields';
import { ProductChooser } from '@/components/dosing/ProductChooser';
import { RateHistory } from '@/components/dosing/RateHistory';
import { useTypedLabel } from '@/components/dosing/StrengthFields';
import { RecordForm } from '@/components/form/RecordForm';
import { LoadingScreen } from '@/components/LoadingScreen';
import { useSupplies } from '@/hooks/dosing';
import { useParams } from '@/hooks/navigation';
import { useCatalogue } from '@/hooks/parameters';
import {
  firstChoice,
  productWrites,
  withProductId,
} from '@/lib/dosing/productChoice';
import { rateWrites } from '@/lib/dosing/rates';

export function PlanFormScreen() {
  const { tankId, planId, ...suggested } = useParams<'PlanForm'>();
  const catalogue = useCatalogue();
  const labelFor = useTypedLabel();
  const query = useSupplies();
  if (!query.data) return <LoadingScreen title="Plan" query={query} />;

  const { products, plans } = query.data;
  const unplanned = products.filter(
    ({ id }) =>
      !plans.some(
        ({ plan }) => plan.tankId === tankId && plan.productId === id,
      ),
  );
  const { paramKey } = suggested;
  const choice = paramKey
    ? {
        productId: NEW_PRODUCT,
        newProduct: {
          paramKey,
          strengthLabel: labelFor(catalogue.get(paramKey)),
        },
      }
    : { productId: suggested.productId ?? firstChoice(unplanned) };
  return (
    <RecordForm
      kind="dosePlan"
      id={planId}
      noun="plan"
      schema={planFormSchema(catalogue)}
      draftName={Object.values(suggested).join()}
      defaults={{
        tankId,
        ...choice,
        mlPerDay: Number(suggested.ml) || undefined,
        splits: 1,
        active: true,
        pumped: false,
        reminder: false,
      }}
      derive={() => ({
        pumped: plans.find(({ plan }) => plan.id === planId)?.plan.pumped,
      })}
      finish={withProductId}
      alsoWrite={async (plan, id, store) => [
        ...(await productWrites(plan, id, store)),
        ...(await rateWrites(store, { ...plan, id })),
      ]}
      deleteConsequence="The product, its past rates and the doses already logged stay."
    >
      {(form) => (
        <>
          <ProductChooser detailed form={form} products={products} />
          <PlanFields control={form.control} />
          {!!planId && <RateHistory planId={planId} />}
        </>
      )}
    </RecordForm>
  );
}
