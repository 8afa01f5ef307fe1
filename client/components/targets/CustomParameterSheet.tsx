import {
  ANY_VALUE,
  createCatalogue,
  type Parameter,
} from '@reef/core/parameters/catalogue';
import {
  newCustomKey,
  parameterDefId,
} from '@reef/core/parameters/customParameters';
import { parameterDefSchema } from '@reef/core/records/parameters';
import { counted } from '@reef/core/verdict/wording';
import Trash from 'lucide-react-native/icons/trash';
import { useCatalogue } from '@/hooks/parameters';
import { useZodForm } from '@/hooks/forms';
import { useWrite } from '@/hooks/records';
import { useAction } from '@/hooks/store';
import { confirm } from '@/lib/feedback/confirm';
import { planCustomRemoval } from '@/lib/readings/customRemoval';
import type { Saved } from '@/lib/store/recordStore';
import { Button } from '../Button';
import { keypadFor } from '../entry/ValueField';
import { TextField } from '../form/TextField';
import { Sheet } from '../Sheet';
import { BoundsFields } from './BoundsFields';

interface CustomParameterSheetProps {
  /** The one to edit. Without it the sheet adds one, first named `label`. */
  definition?: Saved<'parameterDef'>;
  label?: string;
  onSaved?: (parameter: Parameter) => void;
  onClose: () => void;
}

export function CustomParameterSheet({
  definition,
  label,
  onSaved,
  onClose,
}: CustomParameterSheetProps) {
  const catalogue = useCatalogue();
  const write = useWrite();
  const isFree = (name: string) =>
    catalogue.all.every(
      (each) =>
        each.key === definition?.key ||
        each.label.toLowerCase() !== name.toLowerCase(),
    );
  const { control, handleSubmit, formState } = useZodForm(
    parameterDefSchema.refine((typed) => isFree(typed.label), {
      path: ['label'],
      error: 'There is already a parameter of this name',
    }),
    // A new one gets its real key from the name that it is saved under.
    definition ?? { key: 'new', label },
  );

  const save = handleSubmit((typed) => {
    const key = definition?.key ?? newCustomKey(typed.label, catalogue);
    const data = { ...typed, key };
    const id = definition?.id ?? parameterDefId(key);
    write.mutate(
      {
        writes: [{ kind: 'parameterDef', id, data }],
        done: `Parameter saved: ${data.label}`,
      },
      {
        onSuccess: () => {
          onClose();
          onSaved?.(createCatalogue([data]).get(key));
        },
      },
    );
  });

  const remove = useAction(
    async ({ key, label }: Saved<'parameterDef'>, store) => {
      const { readingCount } = await planCustomRemoval(store, key);
      const agreed = await confirm({
        title: `Delete ${label}?`,
        message: `It will be removed from all your tanks, along with ${counted(readingCount, 'reading')}.`,
        confirmLabel: 'Delete',
        destructive: true,
      });
      if (!agreed) return;
      write.mutate(
        { ...(await planCustomRemoval(store, key)), done: `${label} deleted` },
        { onSuccess: onClose },
      );
    },
  );

  return (
    <Sheet
      visible
      title={definition ? 'Edit parameter' : 'New custom parameter'}
      unsaved={formState.isDirty}
      onClose={onClose}
      footer={
        <Button label="Save parameter" busy={write.isPending} onPress={save} />
      }
    >
      <TextField
        control={control}
        name="label"
        label="Name"
        placeholder="Rubidium"
      />
      <TextField
        control={control}
        name="canonicalUnit"
        label="Unit"
        autoCapitalize="none"
        hint={
          definition
            ? 'Saved readings are not converted if you change it'
            : 'Such as ppm or µg/L. Leave it blank if there is none'
        }
      />
      <BoundsFields
        control={control}
        names={['defaultMin', 'defaultMax']}
        {...keypadFor({ possible: ANY_VALUE })}
        onSubmitEditing={() => void save()}
      />
      {definition && (
        <Button
          variant="danger"
          icon={Trash}
          label="Delete parameter"
          onPress={() => remove.mutate(definition)}
        />
      )}
    </Sheet>
  );
}
