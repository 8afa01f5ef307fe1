import { equipmentFormSchema } from '@reef/core/equipment/form';
import { DateField } from '@/components/form/DateFields';
import { FormGroup } from '@/components/form/FormGroup';
import { NumberField } from '@/components/form/NumberField';
import { RecordForm } from '@/components/form/RecordForm';
import { TextField } from '@/components/form/TextField';
import { useParams } from '@/hooks/navigation';

export function EquipmentFormScreen() {
  const { tankId, equipmentId } = useParams<'EquipmentForm'>();
  return (
    <RecordForm
      kind="equipment"
      id={equipmentId}
      noun="equipment"
      schema={equipmentFormSchema}
      defaults={{ tankId }}
    >
      {({ control }) => (
        <>
          <FormGroup title="Equipment">
            <TextField
              control={control}
              name="name"
              label="Name"
              placeholder="e.g. Return pump"
              autoFocus={!equipmentId}
            />
            <TextField control={control} name="brand" label="Brand" />
            <DateField
              optional
              control={control}
              name="purchasedAt"
              label="Purchase date"
            />
          </FormGroup>
          <FormGroup title="Service">
            <NumberField
              whole
              control={control}
              name="serviceEveryDays"
              label="Service every"
              suffix="days"
              hint="Leave it blank if it needs none"
            />
            <DateField
              optional
              control={control}
              name="lastServiceAt"
              label="Last service"
              hint="Without one, the first service counts from the purchase"
            />
          </FormGroup>
        </>
      )}
    </RecordForm>
  );
}
