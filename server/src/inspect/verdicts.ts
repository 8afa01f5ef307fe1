import { groupBy } from '@reef/core/groupBy';
import type { ImportPlan } from '@reef/core/import/plan';
import { readingFields } from '@reef/core/import/toRecords';
import { createCatalogue } from '@reef/core/parameters/catalogue';
import { targetFor } from '@reef/core/parameters/targets';
import type { Clock } from '@reef/core/time/zoned';
import { LOOK_BACK } from '@reef/core/verdict/series';
import {
  type JudgedReading,
  judgeParameter,
  verdictFigures,
} from '@reef/core/verdict/verdict';
import { OperatorError } from '../app/operatorError';

/** A replay weighs each reading again for every one within 120 days after it. */
const MOST_WEIGHINGS = 5_000_000;

/** One parameter of one tank, as tanks are never pooled. Oldest first. */
function logsOf(plan: ImportPlan) {
  const catalogue = createCatalogue(plan.newParameters);
  const rows = Array.from(plan.readings, (reading, index) => ({
    tank: reading.tank,
    time: reading.takenAt,
    reading: { ...readingFields(reading), id: String(index).padStart(8, '0') },
  })).sort((a, b) => a.time - b.time);
  const logs = groupBy(rows, ({ tank, reading }) =>
    JSON.stringify([tank, reading.paramKey]),
  );
  return [...logs.values()].map((log) => {
    const parameter = catalogue.get(log[0]!.reading.paramKey);
    return {
      tank: log[0]!.tank,
      paramKey: parameter.key,
      times: log.map(({ time }) => time),
      readings: log.map(({ reading }) => reading),
      judge(readings: JudgedReading[], clock: Clock) {
        const target = targetFor(parameter, []);
        const verdict = judgeParameter(readings, parameter, target, clock);
        return verdict && verdictFigures(verdict);
      },
    };
  });
}

/** Each parameter is judged in the tank where it was last read. */
export const verdictsOf = (plan: ImportPlan, clock: Clock) =>
  Object.fromEntries(
    [
      ...new Map(
        logsOf(plan)
          .sort((a, b) => a.times.at(-1)! - b.times.at(-1)!)
          .map((log) => [log.paramKey, log]),
      ),
    ].map(([key, { readings, judge }]) => [key, judge(readings, clock)]),
  );

export function replayOf(plan: ImportPlan, timeZone: string) {
  const steps = logsOf(plan).flatMap((log) => {
    let first = 0;
    return log.times.map((now, last) => {
      while (now - log.times[first]! > LOOK_BACK.manual) first += 1;
      return { log, now, first, last };
    });
  });
  const weighings = steps.reduce(
    (sum, { first, last }) => sum + last - first,
    0,
  );
  if (weighings > MOST_WEIGHINGS) {
    throw new OperatorError(
      `The file is too large for --replay, which takes at most ${MOST_WEIGHINGS.toLocaleString('en')} pairs of readings within 120 days of each other. Split it by tank, or keep one reading a day.`,
      2,
    );
  }
  return steps
    .sort((a, b) => a.now - b.now)
    .map(({ log, now, first, last }) => ({
      tank: log.tank,
      paramKey: log.paramKey,
      takenAt: new Date(now).toISOString(),
      ...log.judge(log.readings.slice(first, last + 1), { now, timeZone }),
    }));
}
