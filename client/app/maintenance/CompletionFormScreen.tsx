import { retimed } from '@reef/core/maintenance/completing';
import { taskCompletionSchema } from '@reef/core/records/maintenance';
import { pastInstant } from '@reef/core/records/notAhead';
import { DateTimeField } from '@/components/form/DateFields';
import { FormGroup } from '@/components/form/FormGroup';
import { RecordForm } from '@/components/form/RecordForm';
import { TextField } from '@/components/form/TextField';
import { useClock } from '@/hooks/clock';
import { useParams } from '@/hooks/navigation';
import { useRecord } from '@/hooks/records';
import { redateTask } from '@/lib/maintenance/completions';

const formSchema = taskCompletionSchema.extend({ doneAt: pastInstant });

export function CompletionFormScreen() {
  const { completionId } = useParams<'CompletionForm'>();
  const { timeZone } = useClock();
  const saved = useRecord('taskCompletion', completionId).data;
  const task = useRecord('task', saved?.taskId).data;

  return (
    <RecordForm
      kind="taskCompletion"
      id={completionId}
      noun="completion"
      schema={formSchema}
      defaults={{}}
      finish={(completion, changes) =>
        saved && 'doneAt' in changes
          ? { ...completion, ...retimed(saved, completion.doneAt, timeZone) }
          : completion
      }
      alsoWrite={async (edited, id, store) =>
        saved
          ? (
              await redateTask(store, {
                removed: saved,
                added: { ...edited, id },
              })
            ).writes
          : []
      }
      alongsideDelete={
        saved ? (store) => redateTask(store, { removed: saved }) : undefined
      }
      deleteConsequence="If it is the newest, the task goes back to its earlier due date."
    >
      {({ control }) => (
        <FormGroup title={task?.title ?? 'Completion'}>
          <DateTimeField control={control} name="doneAt" label="Done" />
          <TextField multiline control={control} name="note" label="Note" />
        </FormGroup>
      )}
    </RecordForm>
  );
}
