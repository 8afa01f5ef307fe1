import { planFormSchema } from '@reef/core/dosing/forms';
import { PlanFields } from '@/components/dosing/PlanFields';
import { ProductChooser } from '@/components/dosing/ProductChooser';
import { RecordForm } from '@/components/form/RecordForm';
import { LoadingScreen } from '@/components/LoadingScreen';
import { useSupplies } from '@/hooks/dosing';
import { useParams } from '@/hooks/navigation';
import {
  firstChoice,
  productWrites,
  withProductId,
} from '@/lib/dosing/productChoice';

export function PlanFormScreen() {
  const { tankId, planId } = useParams<'PlanForm'>();
  const query = useSupplies();
  if (!query.data) return <LoadingScreen title="Plan" query={query} />;

  const { products, plans } = query.data;
  const unplanned = products.filter(
    ({ id }) =>
      !plans.some(
        ({ plan }) => plan.tankId === tankId && plan.productId === id,
      ),
  );
  return (
    <RecordForm
      kind="dosePlan"
      id={planId}
      noun="plan"
      schema={planFormSchema}
      defaults={{
        tankId,
        productId: firstChoice(unplanned),
        splits: 1,
        active: true,
        reminder: false,
      }}
      finish={withProductId}
      alsoWrite={productWrites}
      deleteConsequence="The product and the doses already logged stay."
    >
      {(form) => (
        <>
          <ProductChooser detailed form={form} products={products} />
          <PlanFields control={form.control} />
        </>
      )}
    </RecordForm>
  );
}
