import { dueDate } from '@reef/core/maintenance/dueDate';
import type { RecordKind } from '@reef/core/records/kinds';
import { roundTo } from '@reef/core/numbers/formatNumber';
import { loadPlans } from '../dosing/rates';
import { loadSupplies } from '../dosing/supplies';
import { loadTasks } from '../maintenance/loadTasks';
import type { RecordStore } from '../store/recordStore';

const ML_DECIMALS = 6;

/** Records as the screens show them: levels, rates and due dates are derived. */
export async function listCurrent(
  store: RecordStore,
  kind: Exclude<RecordKind, 'reading'>,
  timeZone: string,
) {
  if (kind === 'bottle') {
    const { bottles } = await loadSupplies(store);
    return bottles.map(
      ({ bottle: { levelSetAt, ...bottle }, remainingMl }) => ({
        ...bottle,
        remainingMl: roundTo(remainingMl, ML_DECIMALS),
      }),
    );
  }
  if (kind === 'doseRate') return (await loadPlans(store)).rates;
  if (kind === 'task') {
    const { tasks, completions } = await loadTasks(store);
    return tasks.map((task) => ({
      ...task,
      nextDue: dueDate(task, completions, timeZone),
    }));
  }
  return store.list(kind);
}
