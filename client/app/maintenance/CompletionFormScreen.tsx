import { taskCompletionSchema } from '@reef/core/records/maintenance';
import { pastInstant } from '@reef/core/records/notAhead';
import { localDate } from '@reef/core/time/zoned';
import { DateTimeField } from '@/components/form/DateFields';
import { FormGroup } from '@/components/form/FormGroup';
import { RecordForm } from '@/components/form/RecordForm';
import { TextField } from '@/components/form/TextField';
import { useClock } from '@/hooks/clock';
import { useGo, useParams } from '@/hooks/navigation';
import { useRecord } from '@/hooks/records';
import { useAction } from '@/hooks/store';
import { redateTask } from '@/lib/maintenance/completions';
import type { Saved } from '@/lib/store/recordStore';

const formSchema = taskCompletionSchema.extend({ doneAt: pastInstant });

export function CompletionFormScreen() {
  const { completionId } = useParams<'CompletionForm'>();
  const go = useGo();
  const { timeZone } = useClock();
  const saved = useRecord('taskCompletion', completionId).data;
  const task = useRecord('task', saved?.taskId).data;
  const redate = useAction(async (removed: Saved<'taskCompletion'>, store) =>
    store.write(await redateTask(store, { removed })),
  );

  return (
    <RecordForm
      kind="taskCompletion"
      id={completionId}
      noun="completion"
      schema={formSchema}
      defaults={{}}
      finish={(completion, changes) =>
        'doneAt' in changes
          ? {
              ...completion,
              doneOn: localDate(Date.parse(completion.doneAt), timeZone),
            }
          : completion
      }
      alsoWrite={(edited, id, store) =>
        saved
          ? redateTask(store, { removed: saved, added: { ...edited, id } })
          : []
      }
      deleteConsequence="If it is the newest, the task goes back to its earlier due date."
      onDeleted={() => {
        if (saved) redate.mutate(saved);
        go.back();
      }}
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
