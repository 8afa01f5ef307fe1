import { formatMl } from '@reef/core/dosing/amounts';
import { isWaterChange } from '@reef/core/maintenance/wording';
import { DAY } from '@reef/core/time/zoned';
import type { RecordStore, TimeSpan } from '../store/recordStore';

export interface CareMark {
  time: number;
  kind: 'dose' | 'waterChange';
  label: string;
}

async function doseMarks(
  store: RecordStore,
  tankId: string,
  paramKey: string,
  span: TimeSpan,
) {
  const linked = (await store.list('product')).filter(
    (product) => product.paramKey === paramKey,
  );
  if (linked.length === 0) return [];
  const doses = await store.list('doseLog', { tankId, ...span });
  return linked.flatMap(({ id, name }) =>
    doses
      .filter(({ productId }) => productId === id)
      .map(({ dosedAt, ml }): CareMark => ({
        time: Date.parse(dosedAt),
        kind: 'dose',
        label: `${name}, ${formatMl(ml)}`,
      })),
  );
}

async function waterChangeMarks(
  store: RecordStore,
  tankId: string,
  span: TimeSpan,
) {
  const tasks = (await store.list('task', { tankId })).filter(({ category }) =>
    isWaterChange(category),
  );
  if (tasks.length === 0) return [];
  const completions = await store.list('taskCompletion', span);
  return tasks.flatMap(({ id, title }) =>
    completions
      .filter(({ taskId }) => taskId === id)
      .map(({ doneAt }): CareMark => ({
        time: Date.parse(doneAt),
        kind: 'waterChange',
        label: title,
      })),
  );
}

/** Over longer, the marks would run together into a bar. */
const LONGEST_SPAN = 370 * DAY;

/** Oldest first. A water change bears on every parameter. */
export async function loadCareMarks(
  store: RecordStore,
  tankId: string,
  paramKey: string,
  span: Required<TimeSpan>,
) {
  if (span.to - span.from > LONGEST_SPAN) return [];
  return [
    ...(await doseMarks(store, tankId, paramKey, span)),
    ...(await waterChangeMarks(store, tankId, span)),
  ].sort((a, b) => a.time - b.time);
}
