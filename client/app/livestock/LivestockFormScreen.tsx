import { exactAmount } from '@reef/core/money/exactAmount';
import { livestockSchema } from '@reef/core/records/livestock';
import { pastDate } from '@reef/core/records/notAhead';
import { PriceFields } from '@/components/expenses/PriceFields';
import { ChipField } from '@/components/form/ChoiceFields';
import { DateField } from '@/components/form/DateFields';
import { FormGroup } from '@/components/form/FormGroup';
import { RecordForm } from '@/components/form/RecordForm';
import { TextField } from '@/components/form/TextField';
import { KIND_LOOKS, optionsFrom } from '@/components/livestock/looks';
import { StatusFields } from '@/components/livestock/StatusFields';
import { PhotoField } from '@/components/media/PhotoField';
import { useDefaultCurrency } from '@/hooks/expenses';
import { useGo, useParams } from '@/hooks/navigation';
import { mediaWrites } from '@/lib/media/adding';

const KINDS = optionsFrom(KIND_LOOKS, (look) => look.label);

const formSchema = livestockSchema
  .extend({ acquiredAt: pastDate.optional(), leftAt: pastDate.optional() })
  .refine(
    ({ acquiredAt, leftAt }) => !acquiredAt || !leftAt || leftAt >= acquiredAt,
    { path: ['leftAt'], message: "Can't be before it was acquired" },
  )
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
      finish={(animal, changes) =>
        'coverMediaId' in changes
          ? { ...animal, coverRemoved: !animal.coverMediaId }
          : animal
      }
      alsoWrite={({ coverMediaId }, id, store) =>
        mediaWrites(store, coverMediaId, { tankId, livestockId: id })
      }
      deleteConsequence="Its photos and notes go with it. To keep them, mark it lost or rehomed instead."
      onDeleted={() => go.backTo('Livestock', { tankId })}
    >
      {({ control, setValue }) => (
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
              album={{ tankId, livestockId }}
            />
          </FormGroup>
          <FormGroup title="In the tank">
            <StatusFields control={control} setValue={setValue} />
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
