import { forEachPaced } from '../pace';
import { cellText, quoted } from '../sheet';
import { holdsValue } from './entries';
import { choiceFor, type Column, type LogEntry, type Log } from './log';

const PEOPLE =
  /tester|initial|\b(by|who|wer|user)\b|operator|analyst|technician|observer|person|staff/i;
/** Less DT and QT, the display and quarantine tanks. */
const INITIALS = /^([A-Z]\.? ?){1,2}[A-SU-Z]\.?$/;

const isMeasurement = (text: string) => /^-?\d+[.,:]\d/.test(text);

const labelOf = ({ slots, cells }: LogEntry, column: Column) =>
  cellText(cells[slots.find((slot) => slot.column === column)?.at ?? -1]);

/** Asks about the unknown column that tells apart rows of one date and parameter. */
export async function askForTankColumn(log: Log, columns: Column[]) {
  const suspects = columns
    .filter(({ place, role, meaning }) => place && !role && !meaning)
    .filter(({ id, heading }) => !choiceFor(log, id) && !PEOPLE.test(heading))
    .filter((each) => !each.cells.map(cellText).some(isMeasurement));
  if (suspects.length === 0) return;
  const firsts = new Map<string, LogEntry>();
  const days = new Set<number>();
  const clashes: [LogEntry, LogEntry][] = [];
  await forEachPaced(log.entries, log.step(0.5, 0.55), (entry) => {
    const { day, tank, origin, cells, slots, problem } = entry;
    for (const { column, at } of problem ? [] : slots) {
      if (!column.taken || !holdsValue(cells[at], entry)) continue;
      const key = `${day} ${column.id} ${tank} ${origin?.name}`;
      const first = firsts.get(key);
      if (!first) firsts.set(key, entry);
      else if (clashes.at(-1)?.[1] !== entry) clashes.push([first, entry]);
      days.add(day);
    }
  });

  const daysOf = (pairs: typeof clashes) =>
    new Set(pairs.map(([{ day }]) => day)).size;
  const found = suspects.find((column) => {
    const apart = clashes.filter(
      ([a, b]) => labelOf(a, column) !== labelOf(b, column),
    );
    const labels = [...new Set(apart.flat())]
      .map((row) => labelOf(row, column))
      .filter(Boolean);
    const names = [...new Set(labels)];
    const told = daysOf(apart);
    // Tanks come back date after date. Remarks, amounts and sample numbers don't.
    const recur =
      told > 1 ? names.length <= labels.length * 0.75 : names.length > 1;
    const areTesters =
      names.every((name) => INITIALS.test(name)) && told * 2 <= days.size;
    return told * 2 >= daysOf(clashes) && recur && !areTesters;
  });
  if (!found) return;
  const message = `Does ${quoted(found.heading)} name tanks? It tells apart rows of the same date.`;
  log.ask({ kind: 'tankColumn', columnId: found.id, message });
}
