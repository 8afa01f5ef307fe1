import { productFormSchema } from '@reef/core/dosing/forms';
import { ProductFields } from '@/components/dosing/ProductFields';
import { useTypedLabel } from '@/components/dosing/StrengthFields';
import { FormGroup } from '@/components/form/FormGroup';
import { RecordForm } from '@/components/form/RecordForm';
import { useParams } from '@/hooks/navigation';
import { useCatalogue } from '@/hooks/parameters';

export function ProductFormScreen() {
  const { productId } = useParams<'ProductForm'>();
  const catalogue = useCatalogue();
  const labelFor = useTypedLabel();
  return (
    <RecordForm
      kind="product"
      id={productId}
      noun="product"
      schema={productFormSchema(catalogue)}
      defaults={{}}
      derive={(saved) => ({
        strengthLabel: saved.paramKey
          ? labelFor(catalogue.get(saved.paramKey), saved)
          : undefined,
      })}
      deleteConsequence="Its plans, bottles and logged doses go with it, in every tank."
    >
      {(form) => (
        <FormGroup title="Product">
          <ProductFields form={form} />
        </FormGroup>
      )}
    </RecordForm>
  );
}
