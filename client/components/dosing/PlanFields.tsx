import { formatMl } from '@reef/core/dosing/amounts';
import { doseTimes, splitMl } from '@reef/core/dosing/plans';
import { dosePlanSchema } from '@reef/core/records/dosing';
import type { RecordData } from '@reef/core/records/kinds';
import { type Control, useWatch } from 'react-hook-form';
import { ToggleField } from '../form/ChoiceFields';
import { FormGroup } from '../form/FormGroup';
import { NumberField } from '../form/NumberField';
import { ReminderTimeField } from '../reminders/ReminderTimeField';

const amounts = dosePlanSchema.pick({
  mlPerDay: true,
  splits: true,
  remindAt: true,
});

export function PlanFields({
  control,
}: {
  control: Control<RecordData<'dosePlan'>>;
}) {
  const values = useWatch({ control });
  const plan = amounts.safeParse(values).data;
  const split = plan && plan.splits > 1 ? plan : undefined;
  return (
    <>
      <FormGroup title="Plan">
        <NumberField
          control={control}
          name="mlPerDay"
          label="Amount per day"
          suffix="ml"
        />
        <ToggleField
          control={control}
          name="pumped"
          label="Dosed by a pump"
          hint="The bottle runs down by itself, with no doses to log"
        />
        <NumberField
          whole
          control={control}
          name="splits"
          label="Doses per day"
          hint={split && `${formatMl(splitMl(split))} each`}
        />
        <ToggleField
          control={control}
          name="active"
          label="Active"
          hint="A paused plan doesn't remind, draw on a bottle or count towards days left"
        />
      </FormGroup>
      {!values.pumped && (
        <FormGroup title="Reminder">
          <ToggleField
            control={control}
            name="reminder"
            label="Remind me"
            hint="For doses that you give by hand"
          />
          {values.reminder && (
            <ReminderTimeField
              control={control}
              name="remindAt"
              label={split ? 'First dose' : 'Time'}
              hint={split && `Reminds at ${doseTimes(split).join(', ')}`}
            />
          )}
        </FormGroup>
      )}
    </>
  );
}
