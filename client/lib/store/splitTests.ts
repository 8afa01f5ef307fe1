import { groupBy } from '@reef/core/groupBy';
import { testIdOf } from '@reef/core/parameters/testIdentity';
import type { RecordData } from '@reef/core/records/kinds';
import type { Change } from '@reef/core/sync/protocol';
import { deletedAtOf, markerAfter } from '@reef/core/sync/versions';
import { noteDropped } from './dropped';
import { newestFirst, partitionsFor, queuedRecords } from './table/queries';
import type { RecordTable } from './table/recordTable';
import { changeOf, type StoredRecord } from './table/rows';

export interface Revision {
  before?: Change;
  after: Change;
}

function resultOf(change?: Change) {
  const data = change?.type === 'reading' && (change as Change<'reading'>).data;
  return data && data.source !== 'controller' ? data : undefined;
}

const groupOf = (result: RecordData<'reading'>) =>
  result.icpReportId ?? testIdOf(result);

const isUnsent = ({ row: { queued } }: StoredRecord) =>
  !!queued && !queued.base && !queued.resent;

/** The test and time that a reading has left, by a move or a delete. */
function placeLeft({ before, after }: Revision) {
  const [was, is] = [resultOf(before), resultOf(after)];
  if (!was || Date.parse(was.takenAt) === Date.parse(is?.takenAt ?? ''))
    return '';
  return `${groupOf(was)} ${Date.parse(was.takenAt)}`;
}

/** Where all that is left of a test is new to whoever moved or deleted it. */
async function takeAlong(
  table: RecordTable,
  revisions: Revision[],
  isUnseen: (record: StoredRecord) => boolean,
) {
  for (const [, left] of groupBy(revisions.filter(placeLeft), placeLeft)) {
    const was = resultOf(left[0]!.before)!;
    if (was.tankId in table.deletedTanks) continue;
    const [group, from] = [groupOf(was), Date.parse(was.takenAt)];
    const partitions = partitionsFor(table, 'reading', {
      tankId: was.tankId,
      source: was.source,
    });
    const rest = (
      await newestFirst(table, partitions, { from, to: from + 1 })
    ).filter((record) => groupOf(resultOf(changeOf(record))!) === group);
    if (!rest.every(isUnseen)) continue;
    const takenAt = left
      .map(({ after }) => resultOf(after))
      .find(Boolean)?.takenAt;
    for (const record of rest) {
      if (takenAt) {
        table.mend(
          record,
          was.icpReportId ? { takenAt } : { takenAt, testId: group },
        );
      } else if (!was.icpReportId) {
        noteDropped(table, record, 'test', Infinity);
        table.requeue(
          record,
          markerAfter(changeOf(record), deletedAtOf(left[0]!.after)),
        );
      }
    }
  }
  await table.flush();
}

/**
 * A test is no record, only readings that share a time. One added on one device
 * follows the others when another device has moved or deleted them. So does a
 * lab result when its report is redated; a report's delete is a reference's.
 */
export async function mendSplitTests(table: RecordTable, pulled: Revision[]) {
  await table.flush();
  const waiting = table.partitions.filter(
    ({ kind, pending }) => kind === 'reading' && pending > 0,
  );
  if (waiting.length === 0) return;
  await takeAlong(table, pulled, isUnsent);

  // Only a reading that was added to a test since it was logged must name it.
  const namedGroup = (change: Change) =>
    resultOf(change)?.icpReportId ?? resultOf(change)?.testId;
  const added = pulled.filter(
    ({ before, after }) => !before && namedGroup(after),
  );
  if (added.length === 0) return;
  const ids = new Set(added.map(({ after }) => after.id));
  const tests = new Set(added.map(({ after }) => namedGroup(after)));
  const revised = (await queuedRecords(table, waiting)).flatMap((record) => {
    const before = record.row.queued?.base;
    const was = resultOf(before);
    return was && tests.has(groupOf(was))
      ? { before, after: changeOf(record) }
      : [];
  });
  await takeAlong(table, revised, ({ row }) => ids.has(row.id));
}
