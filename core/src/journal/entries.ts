import { formatMl } from '../dosing/amounts';
import type { Dosing } from '../dosing/intake';
import { type RateChange, rateChanges } from '../dosing/rates';
import { moves } from '../dosing/strength';
import { describeRate } from '../dosing/wording';
import { isWaterChange } from '../maintenance/wording';
import type { Identified } from '../records/kinds';
import { localInstant } from '../time/zoned';

export type EntryKind =
  | 'note'
  | 'testNote'
  | 'doseChange'
  | 'extraDose'
  | 'waterChange'
  | 'arrival'
  | 'loss';

export interface JournalEntry {
  kind: EntryKind;
  /** The record that it tells of; for a dose change, the plan. */
  id: string;
  time: number;
  /** Only its date is known. */
  allDay?: boolean;
  text: string;
  /** What was dosed, which says whose chart it belongs on. */
  product?: Identified<'product'>;
}

/** One tank's records. */
export interface JournalSources extends Dosing {
  doses: readonly Identified<'doseLog'>[];
  notes: readonly Identified<'journalNote'>[];
  tests: readonly Identified<'reading'>[];
  tasks: readonly Identified<'task'>[];
  completions: readonly Identified<'taskCompletion'>[];
  livestock: readonly Identified<'livestock'>[];
}

function describeChange(name: string, { rate, before }: RateChange) {
  if (rate.mlPerDay === 0) return `${name} stopped`;
  if (!before?.mlPerDay || before.mlPerDay === rate.mlPerDay) {
    return `${name} set to ${describeRate(rate)}`;
  }
  const way = rate.mlPerDay > before.mlPerDay ? 'raised' : 'lowered';
  return `${name} ${way} from ${formatMl(before.mlPerDay)} to ${formatMl(rate.mlPerDay)} a day`;
}

const dosingEntries = ({ products, rates, doses }: JournalSources) =>
  products.flatMap((product): JournalEntry[] => [
    ...rateChanges(
      rates.filter(({ productId }) => productId === product.id),
    ).map((change) => ({
      kind: 'doseChange' as const,
      id: change.rate.planId,
      time: change.rate.from,
      text: describeChange(product.name, change),
      product,
    })),
    ...doses
      .filter(({ productId, extra }) => extra && productId === product.id)
      .map(({ id, ml, dosedAt }) => ({
        kind: 'extraDose' as const,
        id,
        time: Date.parse(dosedAt),
        text: `${formatMl(ml)} of ${product.name}, once`,
        product,
      })),
  ]);

function waterChanges({ tasks, completions }: JournalSources) {
  const titles = new Map(
    tasks
      .filter(({ category }) => isWaterChange(category))
      .map(({ id, title }) => [id, title]),
  );
  return completions
    .filter(({ taskId }) => titles.has(taskId))
    .map(({ id, taskId, doneAt, note }): JournalEntry => ({
      kind: 'waterChange',
      id,
      time: Date.parse(doneAt),
      text: [titles.get(taskId), note].filter(Boolean).join(': '),
    }));
}

const livestockEntries = ({ livestock }: JournalSources, timeZone: string) =>
  livestock.flatMap(({ id, name, status, acquiredAt, leftAt }) => {
    const entry = (
      kind: EntryKind,
      date: string | undefined,
      text: string,
    ): JournalEntry[] =>
      date
        ? [
            {
              kind,
              id,
              text,
              allDay: true,
              time: localInstant(date, '00:00', timeZone),
            },
          ]
        : [];
    return [
      ...entry('arrival', acquiredAt, `${name} arrived`),
      ...(status === 'alive' ? [] : entry('loss', leftAt, `${name} ${status}`)),
    ];
  });

/** A test's readings can each carry its note. */
function testNotes({ tests }: JournalSources) {
  const entries = new Map<string, JournalEntry>();
  for (const { id, takenAt, note } of tests) {
    const time = Date.parse(takenAt);
    if (note?.trim())
      entries.set(`${time} ${note}`, {
        kind: 'testNote',
        id,
        time,
        text: note,
      });
  }
  return [...entries.values()];
}

/** What was recorded from one time up to another, newest first. */
export const journalOf = (
  sources: JournalSources,
  { from, to }: { from: number; to: number },
  timeZone: string,
) =>
  [
    ...sources.notes.map(({ id, notedAt, text }): JournalEntry => ({
      kind: 'note',
      id,
      time: Date.parse(notedAt),
      text,
    })),
    ...testNotes(sources),
    ...dosingEntries(sources),
    ...waterChanges(sources),
    ...livestockEntries(sources, timeZone),
  ]
    .filter(({ time }) => time >= from && time < to)
    .sort((a, b) => b.time - a.time);

/** A product that is linked to no parameter could move any. */
export const bearsOn = ({ product }: JournalEntry, paramKey: string) =>
  !product?.paramKey || moves(product, paramKey);
