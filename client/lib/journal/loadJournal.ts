import { journalOf } from '@reef/core/journal/entries';
import type { RecordKind } from '@reef/core/records/kinds';
import { DOSING_KINDS, loadDosing } from '../dosing/rates';
import type { RecordStore, TimeSpan } from '../store/recordStore';

export const JOURNAL_KINDS: RecordKind[] = [
  ...DOSING_KINDS,
  'journalNote',
  'reading',
  'task',
  'taskCompletion',
  'livestock',
];

/** A span's entries, and the dosing that some of them come from. */
export async function loadJournal(
  store: RecordStore,
  tankId: string,
  span: Required<TimeSpan>,
  timeZone: string,
) {
  const [dosing, notes, tests, tasks, completions, livestock] =
    await Promise.all([
      loadDosing(store, tankId, span.from, span.to),
      store.list('journalNote', { tankId, ...span }),
      store.readings({ tankId, source: 'manual', ...span }),
      store.list('task', { tankId }),
      // A completion needn't name its tank.
      store.list('taskCompletion', span),
      store.list('livestock', { tankId }),
    ]);
  const sources = { ...dosing, notes, tests, tasks, completions, livestock };
  return { dosing, entries: journalOf(sources, span, timeZone) };
}

/** Whether the tank has any record from before a time that could be an entry. */
export async function hasEarlier(
  store: RecordStore,
  tankId: string,
  to: number,
) {
  const one = { tankId, to, limit: 1 };
  const [rates, livestock, ...timed] = await Promise.all([
    store.list('doseRate', { tankId }),
    store.list('livestock', { tankId }),
    store.list('journalNote', one),
    store.list('taskCompletion', one),
    store.list('doseLog', one),
    store.readings({ ...one, source: 'manual' }),
  ]);
  const dates = [
    ...rates.map(({ startsAt }) => startsAt),
    ...livestock.flatMap(({ acquiredAt, leftAt }) => [acquiredAt, leftAt]),
  ];
  return (
    timed.some(({ length }) => length > 0) ||
    dates.some((date) => date && Date.parse(date) < to)
  );
}
