import type { Parameter } from '@reef/core/parameters/catalogue';
import { settleDates } from '@reef/core/maintenance/editing';
import { TESTING } from '@reef/core/maintenance/wording';
import { derivedId } from '@reef/core/records/ids';
import { systemClock } from '@reef/core/time/zoned';
import type { RecordStore } from '../store/recordStore';
import { loadTasks } from './loadTasks';

/** Makes the parameter's Testing task due on a date, adding a weekly one if there is none. */
export async function remindToTest(
  store: RecordStore,
  tankId: string,
  { key, label }: Parameter,
  date: string,
) {
  const { tasks, completions } = await loadTasks(store);
  const saved = tasks.find(
    (task) =>
      task.tankId === tankId &&
      task.category === TESTING &&
      task.paramKey === key,
  );
  const task = {
    id: derivedId('task', tankId, TESTING, key),
    tankId,
    title: `Test ${label}`,
    category: TESTING,
    paramKey: key,
    scheduleType: 'weekly' as const,
    anchorDate: date,
    ...saved,
    nextDue: date,
    remind: true,
  };
  const data = {
    ...task,
    ...settleDates(task, 'moved', completions, systemClock()),
  };
  await store.write([{ kind: 'task', id: task.id, data, base: saved }]);
  return data;
}
