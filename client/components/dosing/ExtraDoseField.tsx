import { formatMl } from '@reef/core/dosing/amounts';
import { dailyMl } from '@reef/core/dosing/plans';
import type { RecordData } from '@reef/core/records/kinds';
import { type Control, useWatch } from 'react-hook-form';
import { ToggleField } from '../form/ChoiceFields';

interface ExtraDoseFieldProps {
  control: Control<RecordData<'doseLog'>>;
  /** The tank's plans. */
  plans: RecordData<'dosePlan'>[];
}

/** Draws nothing for a product that has no plan to be on top of. */
export function ExtraDoseField({ control, plans }: ExtraDoseFieldProps) {
  const { productId = '' } = useWatch({ control });
  const planned = dailyMl(productId, plans);
  if (planned === 0) return null;
  return (
    <ToggleField
      control={control}
      name="extra"
      label="Extra dose"
      hint={`On top of the plan's ${formatMl(planned)} a day`}
    />
  );
}
