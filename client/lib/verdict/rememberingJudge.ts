import type { Clock } from '@reef/core/time/zoned';
import {
  type JudgedReading,
  judgeParameter,
  type Verdict,
} from '@reef/core/verdict/verdict';
import { replaceEqualDeep } from '@tanstack/react-query';

interface Judged {
  verdicts: Verdict[];
  /** Oldest first. */
  datedAhead: JudgedReading[];
}

const lastJudged = new WeakMap<object, { inputs: unknown[]; judged: Judged }>();

/** Home, the dashboard and its panels all ask, so a tank is judged once for them. */
export function judgeOnce(
  readings: object,
  inputs: unknown[],
  judge: () => Judged,
) {
  const last = lastJudged.get(readings);
  if (last?.inputs.every((input, at) => input === inputs[at]))
    return last.judged;
  const judged = judge();
  lastJudged.set(readings, { inputs, judged });
  return judged;
}

type Remembered = Map<string, { inputs: unknown[]; verdict?: Verdict }>;

const byClock = new WeakMap<Clock, Remembered>();

/** A test changes few parameters, and a probe's trend is costly to work out again. */
export const rememberingJudge =
  (tankId: string): typeof judgeParameter =>
  (readings, parameter, target, clock) => {
    const remembered: Remembered = byClock.get(clock) ?? new Map();
    byClock.set(clock, remembered);
    const key = `${tankId}/${parameter.key}`;
    const inputs = [readings, parameter, target];
    const last = remembered.get(key);
    if (last && replaceEqualDeep(last.inputs, inputs) === last.inputs)
      return last.verdict;
    const verdict = judgeParameter(readings, parameter, target, clock);
    remembered.set(key, { inputs, verdict });
    return verdict;
  };
