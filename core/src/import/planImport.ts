import type { CustomDefinition } from '../parameters/catalogue';
import { isWithin } from '../parameters/targets';
import { chooseSheet } from './chooseSheet';
import { dateEntries } from './dates/dateEntries';
import { recogniser } from './headings/recognise';
import { ImportRefusal } from './ImportRefusal';
import type { Log } from './layout/log';
import { readLog } from './layout/readLog';
import { askForTankColumn } from './layout/tankColumn';
import { flatOut, forEachPaced, stepOf, type Pace } from './pace';
import { ALL_SHEETS, type Answers, type ImportPlan } from './plan';
import type { Sheet } from './sheet';
import type { ReadingList } from './values/CellReading';
import { readEntries } from './values/readEntries';
import { findDecimalMark } from './values/readValue';
import { settleColumn } from './values/settleColumn';

const MOST_TANK_NAMES = 100;

export type ImportContext = Pick<Log, 'now' | 'timeZone' | 'catalogue'>;

/** Counts each column's readings, and gathers their tanks and new parameters. */
async function tally(readings: ReadingList, pace: Pace) {
  const tanks = new Set<string>();
  const definitions = new Map<string, CustomDefinition>();
  let lastTank: string | undefined;
  await forEachPaced(readings.columns, pace, (_, at) => {
    if (at >= readings.length) return;
    const reading = readings.at(at);
    const { taken } = reading.column;
    taken.readings += 1;
    if (!isWithin(reading.value, taken.parameter.usual))
      taken.unusualRows.push(reading.row);
    const { tank = '' } = reading;
    if (tank !== lastTank) tanks.add((lastTank = tank));
    if (!taken.definition) return;
    // A file gives no target, so a new parameter's holds all that was measured.
    const known = definitions.get(reading.paramKey) ?? taken.definition;
    const twice = Number((reading.value * 2).toPrecision(2));
    known.defaultMin = Math.min(known.defaultMin, twice);
    known.defaultMax = Math.max(known.defaultMax, twice);
    definitions.set(known.key, known);
  });
  if (tanks.size > MOST_TANK_NAMES) {
    throw new ImportRefusal(
      `The file names more than ${MOST_TANK_NAMES} tanks. Rename its tank or location column if that holds something else.`,
    );
  }
  return { tanks: [...tanks], newParameters: [...definitions.values()] };
}

/** Works out what importing a file would save, and what must be asked first. */
export async function planImport(
  sheets: Sheet[],
  answers: Answers,
  context: ImportContext,
  pace: Pace = flatOut,
): Promise<ImportPlan> {
  const questions: ImportPlan['questions'] = [];
  const answered: ImportPlan['answered'] = [];
  const log: Log = {
    ...context,
    answers,
    recognise: recogniser(context.catalogue),
    ask: (question, answer) => (answer ? answered : questions).push(question),
    step: (from, to) => stepOf(pace, from, to),
    entries: [],
    columns: new Map(),
    skipped: [],
    remarks: [],
  };
  const { layouts, readable } = chooseSheet(sheets, log);
  await readLog(layouts, log);
  const columns = [...log.columns.values()].filter(({ cells }) => cells.length);
  const fileMark = findDecimalMark(columns);
  for (const column of columns) settleColumn(column, log);
  await dateEntries(log, fileMark === ',');
  await askForTankColumn(log, columns);
  const readings = await readEntries(log, answers.decimalMark ?? fileMark);

  const placeOf = (name = '') => readable.indexOf(name);
  log.skipped.sort(
    (a, b) => placeOf(a.sheet) - placeOf(b.sheet) || a.row - b.row,
  );
  return {
    sheet: layouts.length === 1 ? layouts[0]!.sheet.name : ALL_SHEETS,
    sheets: readable,
    questions,
    answered,
    columns,
    readings,
    skipped: log.skipped,
    remarks: log.remarks,
    ...(await tally(readings, log.step(0.9, 1))),
  };
}
