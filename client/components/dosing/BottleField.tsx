import { formatMl } from '@reef/core/dosing/amounts';
import { levelSetTime } from '@reef/core/dosing/bottles';
import type { RecordData } from '@reef/core/records/kinds';
import { type Control, useWatch } from 'react-hook-form';
import type { BottleItem } from '@/lib/dosing/supplies';
import { SelectField } from '../form/ChoiceFields';

interface BottleFieldProps {
  control: Control<RecordData<'doseLog'>>;
  bottles: BottleItem[];
}

/** Draws nothing for a product that has no bottle. */
export function BottleField({ control, bottles }: BottleFieldProps) {
  const { productId, bottleId, dosedAt } = useWatch({ control });
  const own = bottles.filter(
    ({ bottle, replaced }) =>
      bottle.productId === productId && (!replaced || bottle.id === bottleId),
  );
  if (own.length === 0) return null;
  const chosen = own.find(({ bottle }) => bottle.id === bottleId)?.bottle;
  const predates =
    chosen && dosedAt && Date.parse(dosedAt) < levelSetTime(chosen);
  return (
    <SelectField
      control={control}
      name="bottleId"
      label="From bottle"
      hint={
        predates
          ? "The bottle's level was set after this dose, so it won't change"
          : undefined
      }
      options={[
        ...own.map(({ bottle, remainingMl }) => ({
          value: bottle.id,
          label: `${formatMl(remainingMl)} left of ${formatMl(bottle.capacityMl)}`,
        })),
        { value: undefined, label: 'None' },
      ]}
    />
  );
}
