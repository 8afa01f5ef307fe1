import { parEntrySchema } from '@reef/core/par/entry';
import { useZodForm } from '@/hooks/forms';
import { Button } from '../Button';
import { NumberField } from '../form/NumberField';
import { Sheet } from '../Sheet';

interface ReadingSheetProps {
  /** Missing for a new reading. */
  par?: number;
  onSave: (par: number) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function ReadingSheet({
  par,
  onSave,
  onRemove,
  onClose,
}: ReadingSheetProps) {
  const form = useZodForm(parEntrySchema, { par });
  const save = form.handleSubmit((entry) => onSave(entry.par));
  return (
    <Sheet
      visible
      title="Reading at this spot"
      onClose={onClose}
      footer={
        <>
          <Button label="Done" onPress={save} />
          {par !== undefined && (
            <Button
              label="Remove reading"
              variant="danger"
              onPress={onRemove}
            />
          )}
        </>
      }
    >
      <NumberField
        autoFocus
        selectTextOnFocus
        control={form.control}
        name="par"
        label="PAR"
        suffix="µmol/m²/s"
        onSubmitEditing={() => save()}
      />
    </Sheet>
  );
}
