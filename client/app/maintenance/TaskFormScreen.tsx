import { dueDate } from '@reef/core/maintenance/dueDate';
import { settleDates, taskFormSchema } from '@reef/core/maintenance/editing';
import { WATER_CHANGE } from '@reef/core/maintenance/wording';
import type { RecordData } from '@reef/core/records/kinds';
import { localDate, systemClock } from '@reef/core/time/zoned';
import { RecordForm } from '@/components/form/RecordForm';
import { LoadingScreen } from '@/components/LoadingScreen';
import { TaskFields } from '@/components/maintenance/TaskFields';
import { useClock } from '@/hooks/clock';
import { useTasks } from '@/hooks/maintenance';
import { useParams } from '@/hooks/navigation';

export function TaskFormScreen() {
  const { tankId, taskId } = useParams<'TaskForm'>();
  const { now, timeZone } = useClock();
  const query = useTasks();
  if (!query.data) return <LoadingScreen title="Task" query={query} />;

  const { tasks, completions } = query.data;
  const saved = tasks.find(({ id }) => id === taskId);
  const today = localDate(now, timeZone);
  const nextDue = saved ? dueDate(saved, completions, timeZone) : today;
  const datesOf = (task: RecordData<'task'>, moved: boolean) =>
    settleDates(
      { ...task, id: taskId ?? '' },
      !taskId ? 'new' : moved ? 'moved' : 'kept',
      completions,
      systemClock(),
    );

  return (
    <RecordForm
      kind="task"
      id={taskId}
      noun="task"
      schema={taskFormSchema}
      defaults={{
        tankId,
        category: WATER_CHANGE,
        scheduleType: 'weekly',
        anchorDate: today,
        nextDue,
        remind: true,
      }}
      derive={() => ({ nextDue })}
      finish={(task, changes) => ({
        ...task,
        ...datesOf(task, 'nextDue' in changes),
      })}
      deleteConsequence="Its past completions go with it."
    >
      {({ control }) => (
        <TaskFields
          control={control}
          isNew={!taskId}
          dueIfSaved={(task) => datesOf(task, task.nextDue !== nextDue).nextDue}
        />
      )}
    </RecordForm>
  );
}
