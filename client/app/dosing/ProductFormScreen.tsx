import { ProductFields } from '@/components/dosing/ProductFields';
import { FormGroup } from '@/components/form/FormGroup';
import { RecordForm } from '@/components/form/RecordForm';
import { useParams } from '@/hooks/navigation';

export function ProductFormScreen() {
  const { productId } = useParams<'ProductForm'>();
  return (
    <RecordForm
      kind="product"
      id={productId}
      noun="product"
      defaults={{}}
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
