import { taskFormSchema } from '@reef/core/maintenance/editing';
import { TASK_CATEGORIES, TESTING } from '@reef/core/maintenance/wording';
import type { RecordData } from '@reef/core/records/kinds';
import { dateText } from '@reef/core/time/dateText';
import { type Control, useWatch } from 'react-hook-form';
import { useTaskFilter } from '@/hooks/maintenance';
import { useCatalogue } from '@/hooks/parameters';
import { useTank, useTanks } from '@/hooks/tanks';
import { SelectField, ToggleField } from '../form/ChoiceFields';
import { DateField } from '../form/DateFields';
import { FormGroup } from '../form/FormGroup';
import { TextField } from '../form/TextField';
import { ReminderTimeField } from '../reminders/ReminderTimeField';
import { ScheduleFields } from './ScheduleFields';

type Task = RecordData<'task'>;

interface TaskFieldsProps {
  control: Control<Task>;
  isNew: boolean;
  /** The date that saving these values would give. */
  dueIfSaved: (task: Task) => string;
}

export function TaskFields({ control, isNew, dueIfSaved }: TaskFieldsProps) {
  const task = useWatch({ control }) as Task;
  const catalogue = useCatalogue();
  const tanks = useTanks().data ?? [];
  const shownTank = useTank(useTaskFilter().tankId);
  const categories = [...new Set([...TASK_CATEGORIES, task.category])];
  // The date can be told before the task has a title.
  const readable = taskFormSchema.safeParse({ ...task, title: 'Any' }).data;
  const due = readable && dueIfSaved(readable);
  return (
    <>
      <FormGroup title="Task">
        <TextField
          control={control}
          name="title"
          label="Title"
          placeholder="e.g. Change 10% of the water"
          autoFocus={isNew}
        />
        <SelectField
          control={control}
          name="category"
          label="Category"
          options={categories.map((value) => ({ value, label: value }))}
        />
        {task.category === TESTING && (
          <SelectField
            control={control}
            name="paramKey"
            label="Done by a test of"
            hint="Logging that test completes the task"
            options={[
              { value: undefined, label: 'Any parameter' },
              ...catalogue.all.map(({ key, label }) => ({ value: key, label })),
            ]}
          />
        )}
        {isNew && !shownTank && tanks.length > 1 && (
          <SelectField
            control={control}
            name="tankId"
            label="Tank"
            options={tanks.map(({ id, name }) => ({ value: id, label: name }))}
          />
        )}
      </FormGroup>
      <FormGroup title="Schedule">
        <ScheduleFields control={control} />
        <DateField
          control={control}
          name="nextDue"
          label={isNew ? 'First due' : 'Next due'}
          hint={
            due && due !== task.nextDue
              ? `On this schedule it will be due ${dateText(due)}`
              : 'Later dates count from the day that you do it'
          }
        />
      </FormGroup>
      <FormGroup title="Reminder">
        <ToggleField
          control={control}
          name="remind"
          label="Remind me"
          hint="On your phone, on the day that it is due"
        />
        {task.remind && (
          <ReminderTimeField control={control} name="remindAt" label="Time" />
        )}
      </FormGroup>
    </>
  );
}
