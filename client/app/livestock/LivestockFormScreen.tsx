import { exactAmount } from '@reef/core/money/exactAmount';
import { livestockSchema } from '@reef/core/records/livestock';
import { pastDate } from '@reef/core/records/notAhead';
import { PriceFields } from '@/components/expenses/PriceFields';
import { ChipField } from '@/components/form/ChoiceFields';
import { DateField } from '@/components/form/DateFields';
import { FormGroup } from '@/components/form/FormGroup';
import { RecordForm } from '@/components/form/RecordForm';
import { TextField } from '@/components/form/TextField';
import {
  KIND_LOOKS,
  optionsFrom,
  STATUS_LOOKS,
} from '@/components/livestock/looks';
import { PhotoField } from '@/components/media/PhotoField';
import { useDefaultCurrency } from '@/hooks/expenses';
import { useGo, useParams } from '@/hooks/navigation';
import { mediaWrites } from '@/lib/media/adding';

const KINDS = optionsFrom(KIND_LOOKS, (look) => look.label);
const STATUSES = optionsFrom(STATUS_LOOKS, (look) => look.label);

const formSchema = livestockSchema
  .extend({ acquiredAt: pastDate.optional() })
  .superRefine(exactAmount('price'));

export function LivestockFormScreen() {
  const { tankId, livestockId, kind = 'fish' } = useParams<'LivestockForm'>();
  const go = useGo();
  const currency = useDefaultCurrency();
  return (
    <RecordForm
      kind="livestock"
      id={livestockId}
      noun="livestock"
      schema={formSchema}
      defaults={{ tankId, kind, status: 'alive', currency }}
      alsoWrite={({ coverMediaId }, id, store) =>
        mediaWrites(store, coverMediaId, { tankId, livestockId: id })
      }
      deleteConsequence="Its photos and notes go with it. To keep them, mark it lost or rehomed instead."
      onDeleted={() => go.backTo('Livestock', { tankId })}
    >
      {({ control }) => (
        <>
          <FormGroup title="Animal">
            <ChipField
              control={control}
              name="kind"
              label="Kind"
              options={KINDS}
            />
            <TextField
              control={control}
              name="name"
              label="Name"
              placeholder="e.g. Clownfish pair"
            />
            <TextField
              control={control}
              name="species"
              label="Species"
              placeholder="e.g. Amphiprion ocellaris"
              autoCorrect={false}
            />
            <PhotoField
              control={control}
              name="coverMediaId"
              label="Main photo"
            />
          </FormGroup>
          <FormGroup title="In the tank">
            <ChipField
              control={control}
              name="status"
              label="Status"
              options={STATUSES}
            />
            <TextField
              control={control}
              name="zone"
              label="Zone"
              placeholder="e.g. Upper left rock"
            />
            <TextField
              control={control}
              name="careNotes"
              label="Care notes"
              multiline
            />
          </FormGroup>
          <FormGroup title="Acquisition">
            <DateField
              optional
              control={control}
              name="acquiredAt"
              label="Acquired on"
            />
            <TextField
              control={control}
              name="source"
              label="Source"
              placeholder="Shop, breeder or friend"
            />
            <PriceFields control={control} name="price" label="Price" />
          </FormGroup>
        </>
      )}
    </RecordForm>
  );
}
