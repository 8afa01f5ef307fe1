import type { Clock } from '@reef/core/time/zoned';
import { judgeParameter, type Verdict } from '@reef/core/verdict/verdict';
import { replaceEqualDeep } from '@tanstack/react-query';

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
