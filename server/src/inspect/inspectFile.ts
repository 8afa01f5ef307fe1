import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { openFile } from '@reef/core/import/files/openFile';
import { ImportRefusal } from '@reef/core/import/ImportRefusal';
import type { Question } from '@reef/core/import/plan';
import { planImport } from '@reef/core/import/planImport';
import { whyNothingToImport } from '@reef/core/import/whyNothing';
import { LIMITS } from '@reef/core/limits';
import { createCatalogue } from '@reef/core/parameters/catalogue';
import { systemClock } from '@reef/core/time/zoned';
import * as z from 'zod';
import { OperatorError } from '../app/operatorError';
import { columnChoices } from './columnChoices';
import { replayOf, verdictsOf } from './verdicts';

const optionsSchema = z.object({
  now: z
    .union(
      [
        z.iso.datetime({ offset: true, local: true }),
        z.iso.date(),
        z.string().regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d(Z|[+-]\d\d:\d\d)$/),
      ],
      '--now must be an ISO 8601 time such as 2026-03-09T18:00:00Z.',
    )
    .transform(Date.parse)
    .refine(Number.isFinite, '--now is not a possible time.')
    .optional(),
  dateOrder: z
    .enum(['dmy', 'mdy', 'ymd'], '--date-order must be dmy or mdy.')
    .optional(),
  sheet: z.string().optional(),
  year: z
    .string()
    .regex(/^(19|20)\d\d$/, '--year must be a year such as 2026.')
    .transform(Number)
    .optional(),
  column: z.array(z.string()).default([]),
  date: z.iso.date('--date must be a date such as 2026-03-09.').optional(),
  replay: z.boolean().optional(),
});

export type InspectOptions = Partial<
  Record<keyof typeof optionsSchema.shape, string | string[] | boolean>
>;

const refusal = (message: string) => new OperatorError(message, 2);

function howToAnswer(question: Question) {
  switch (question.kind) {
    case 'dateOrder':
      return ` Answer with --date-order ${question.options.join(' or ')}.`;
    case 'sheet':
      return ' Answer with --sheet NAME, or --sheet :all.';
    case 'year':
      return ' Answer with --year YYYY.';
    case 'dateColumn':
      return ' Answer with --column HEADING=date.';
    case 'tankColumn':
      return ' Answer with --column HEADING=tank or --column HEADING=skip.';
    case 'sampleDate':
      return ' Answer with --date YYYY-MM-DD.';
    case 'unit':
      return ` Add the unit to the heading, or answer with --column "HEADING=${question.paramKey}:${question.options[0]?.id}".`;
    case 'decimalMark':
      return '';
  }
}

/** Reads one byte past the limit, which is enough to have the file refused. */
const readStart = (path: string) =>
  buffer(createReadStream(path, { end: LIMITS.importBytes })).catch(
    (error: Error) => {
      throw refusal(`The file can't be read: ${error.message}`);
    },
  );

export async function inspectFile(path: string, options: InspectOptions) {
  const { data, error } = optionsSchema.safeParse(options);
  if (error)
    throw refusal(error.issues.map(({ message }) => message).join('\n'));
  const { now, dateOrder, sheet, year, date, column, replay } = data;
  const clock = { ...systemClock(), ...(now !== undefined && { now }) };
  const context = { ...clock, catalogue: createCatalogue() };

  async function planFile() {
    const sheets = await openFile(await readStart(path));
    const answers = { dateOrder, sheet, year, sampleDate: date };
    const first = await planImport(sheets, answers, context);
    if (column.length === 0 || first.columns.length === 0) return first;
    const columns = columnChoices(column, first.columns);
    return planImport(sheets, { ...answers, columns }, context);
  }
  const plan = await planFile().catch((cause: unknown) => {
    throw cause instanceof ImportRefusal ? refusal(cause.message) : cause;
  });
  if (plan.questions.length > 0) {
    throw refusal(
      plan.questions.map((each) => each.message + howToAnswer(each)).join('\n'),
    );
  }
  if (plan.readings.length === 0) throw refusal(whyNothingToImport(plan));

  return {
    readings: Array.from(
      plan.readings,
      ({ paramKey, value, takenAt, tank }) => ({
        paramKey,
        value,
        takenAt: new Date(takenAt).toISOString(),
        tank,
      }),
    ),
    skipped: plan.skipped,
    ...(plan.remarks.length > 0 && { remarks: plan.remarks }),
    verdicts: verdictsOf(plan, clock),
    ...(replay && { replay: replayOf(plan, clock.timeZone) }),
  };
}
