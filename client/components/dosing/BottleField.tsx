import { formatMl } from '@reef/core/dosing/amounts';
import { levelSetTime } from '@reef/core/dosing/bottles';
import type { RecordData } from '@reef/core/records/kinds';
import { type Control, useWatch } from 'react-hook-form';
import type { BottleItem } from '@/lib/dosing/supplies';
import { SelectField } from '../form/ChoiceFields';

interface BottleFieldProps {
  control: Control<RecordData<'doseLog'>>;
  bottles: BottleItem[];
  /** The levels don't count this dose yet. */
  isNew: boolean;
}

/** Draws nothing for a product that has no bottle. */
export function BottleField({ control, bottles, isNew }: BottleFieldProps) {
  const { productId, bottleId, dosedAt, ml = 0 } = useWatch({ control });
  const own = bottles.filter(
    ({ bottle, replaced }) =>
      bottle.productId === productId && (!replaced || bottle.id === bottleId),
  );
  if (own.length === 0) return null;
  const chosen = own.find(({ bottle }) => bottle.id === bottleId);
  const spills =
    isNew &&
    chosen &&
    ml > chosen.remainingMl &&
    own.some((other) => other !== chosen && other.remainingMl > 0);
  const predates =
    chosen && dosedAt && Date.parse(dosedAt) < levelSetTime(chosen.bottle);
  return (
    <SelectField
      control={control}
      name="bottleId"
      label="From bottle"
      hint={
        predates
          ? "The bottle's level was set after this dose, so it won't change"
          : spills
            ? `The other ${formatMl(ml - chosen.remainingMl)} comes from the next bottle`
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
