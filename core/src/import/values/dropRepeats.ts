import { forEachPaced, type Pace } from '../pace';
import type { Skipped } from '../plan';
import { samenessKey } from '../sameness';
import { quoted } from '../sheet';
import type { Candidate } from './readColumn';

/** Why a reading adds nothing to the first of its parameter and time. */
function whyRedundant(reading: Candidate, first: Candidate) {
  if (reading.from.isChosen || first.from.isChosen) return undefined;
  const isOneReport =
    reading.origin?.source === 'icp' &&
    reading.origin.name === first.origin?.name;
  if (reading.from !== first.from) {
    return isOneReport || reading.row === first.row
      ? `${quoted(first.from.column.heading)} already gives ${first.from.parameter.label}`
      : undefined;
  }
  return isOneReport && !reading.from.column.place
    ? `row ${first.row} already gives it for this report`
    : undefined;
}

/** `candidates` are in time order, and within a time the preferred come first. */
export async function dropRepeats(
  candidates: Candidate[],
  skipped: Skipped[],
  pace: Pace,
) {
  const kept: Candidate[] = [];
  const firstByTank = new Map<string | undefined, Map<string, Candidate>>();
  /** Holds only readings that share a parameter and a time, which are few. */
  const rowOfValue = new Map<string, number>();
  const keyOf = (reading: Candidate) =>
    `${reading.tank}\n${samenessKey(reading)}`;

  await forEachPaced(candidates, pace, (reading) => {
    let firsts = firstByTank.get(reading.tank);
    if (!firsts) firstByTank.set(reading.tank, (firsts = new Map()));
    const first = firsts.get(reading.paramKey);
    if (first?.takenAt !== reading.takenAt) {
      firsts.set(reading.paramKey, reading);
      kept.push(reading);
      return;
    }
    const repeated = rowOfValue
      .set(keyOf(first), first.row)
      .get(keyOf(reading));
    const why =
      whyRedundant(reading, first) ??
      (repeated && `it repeats row ${repeated}`);
    if (why) {
      const reason = `${quoted(reading.from.column.heading)}: ${why}`;
      skipped.push({ row: reading.row, reason });
    } else {
      rowOfValue.set(keyOf(reading), reading.row);
      kept.push(reading);
    }
  });
  return kept;
}
