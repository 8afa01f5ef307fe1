import type { Catalogue } from '../parameters/catalogue';
import type { Clock } from '../time/zoned';
import { chooseSheet } from './chooseSheet';
import { dateEntries } from './dates/dateEntries';
import { recogniser } from './headings/recognise';
import { ImportRefusal } from './ImportRefusal';
import { readLog } from './layout/readLog';
import { flatOut, stepOf, type Pace } from './pace';
import type { Answers, ImportPlan, Question } from './plan';
import { countWithinLimit } from './readingLimit';
import { isBlank, quoted, type Sheet } from './sheet';
import { summarise, unitOption } from './summaries';
import { readEntries } from './values/readEntries';
import { findDecimalMark } from './values/readValue';
import { isTaken, settleColumn, type TakenColumn } from './values/settleColumn';

const MOST_TANK_NAMES = 100;

const NOTHING_READ = {
  columns: [],
  readings: [],
  tanks: [],
  newParameters: [],
  skipped: [],
};

export interface ImportContext extends Clock {
  catalogue: Catalogue;
}

const unitQuestion = (
  { column, parameter }: TakenColumn,
  options: ReturnType<typeof unitOption>[],
): Question => ({
  kind: 'unit',
  columnId: column.id,
  paramKey: parameter.key,
  options,
  message: `Which unit is ${quoted(column.heading)} in: ${options.map(({ name }) => name).join(' or ')}? Its heading names none.`,
});

/** Works out what importing a file would save, and what must be asked first. */
export async function planImport(
  sheets: Sheet[],
  answers: Answers,
  context: ImportContext,
  pace: Pace = flatOut,
): Promise<ImportPlan> {
  const questions: Question[] = [];
  const answered: Question[] = [];
  const ask = (question: Question, hasAnswer: unknown) =>
    (hasAnswer ? answered : questions).push(question);

  const recognise = recogniser(context.catalogue);
  const { layout, logs, readable } = chooseSheet(
    sheets,
    answers.sheet,
    recognise,
  );
  const base = {
    sheet: layout.sheet.name,
    sheets: readable,
    questions,
    answered,
  };
  if (logs.length > 1 && answers.sheet === undefined) {
    const message = `Which sheet holds this tank's log: ${logs.map(quoted).join(', ')}?`;
    questions.push({ kind: 'sheet', message, options: logs });
    return { ...base, ...NOTHING_READ };
  }

  const log = await readLog(layout, recognise, stepOf(pace, 0, 0.3));
  const fileMark = findDecimalMark(log.columns);
  const dating = await dateEntries(
    log,
    fileMark === ',',
    answers,
    context,
    stepOf(pace, 0.3, 0.55),
  );
  const columns = log.columns.map((column) =>
    settleColumn(column, choiceFor(answers, column.id), context.catalogue),
  );
  const taken = columns.filter(isTaken);
  const count = countWithinLimit(taken.map(({ column }) => column));
  if (count > 0 && !log.hasDates && !log.isOneSample) {
    throw new ImportRefusal(
      'No date column was found. Add a column named Date, with a day, month and year in each row.',
    );
  }

  if (dating.orderQuestion) {
    const { options } = dating.orderQuestion;
    ask(
      dating.orderQuestion,
      options.some((each) => each === answers.dateOrder),
    );
  }
  if (log.isOneSample) {
    const isDated = log.entries.some(({ date }) => !isBlank(date));
    const message = isDated
      ? "On what date was the sample taken? A lab's date is often a later one."
      : 'On what date was the sample taken? The file has no sample date.';
    ask({ kind: 'sampleDate', message }, isDated || answers.sampleDate);
  }
  for (const each of taken) {
    if (!each.openUnits) continue;
    const options = each.openUnits.map(unitOption);
    ask(unitQuestion(each, options), each.unitFrom === 'keeper');
  }

  const mark = answers.decimalMark ?? fileMark;
  const findings = await readEntries(
    log,
    columns,
    count,
    mark,
    stepOf(pace, 0.55, 0.9),
  );
  const { readings } = findings;
  if (findings.ambiguity || answers.decimalMark) {
    const message =
      findings.ambiguity ?? 'Which decimal mark does the file use?';
    ask({ kind: 'decimalMark', message }, answers.decimalMark);
  }
  const summary = await summarise(columns, readings, stepOf(pace, 0.9, 1));
  if (summary.tanks.length > MOST_TANK_NAMES) {
    throw new ImportRefusal(
      `The file names more than ${MOST_TANK_NAMES} tanks. Rename its tank or location column if that holds something else.`,
    );
  }
  const skipped = [...log.skipped, ...dating.skipped, ...findings.skipped].sort(
    (a, b) => a.row - b.row,
  );
  return { ...base, ...summary, readings, skipped };
}

const choiceFor = ({ columns = {} }: Answers, id: string) =>
  Object.hasOwn(columns, id) ? columns[id] : undefined;
