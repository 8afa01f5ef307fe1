import type { RecordData } from '../records/kinds';
import { HOUR } from '../time/zoned';

type Result = Pick<RecordData<'reading'>, 'paramKey' | 'value' | 'takenAt'>;

/** In ppm. These are fixed, because a widened target makes no tank safe. */
const CLEAR = 0.1;
const RISEN = 0.25;

/** Two tests this far apart count as two days. */
const NEXT_DAY = 20 * HOUR;

export const CYCLE_STAGES = {
  untested: {
    title: 'Cycling',
    advice:
      'Test ammonia, nitrite and nitrate every few days to follow the cycle.',
  },
  notStarted: {
    title: 'No sign of a cycle yet',
    advice:
      'Neither ammonia nor nitrite has been seen to rise, so low results prove nothing yet. The bacteria need a source of ammonia.',
  },
  ammonia: {
    title: 'Still cycling: there is ammonia',
    advice: 'Ammonia should fall as nitrite rises. Add no animals yet.',
  },
  nitrite: {
    title: 'Still cycling: there is nitrite',
    advice: 'Ammonia is down. Nitrite should follow as nitrate rises.',
  },
  retest: {
    title: 'Nearly cycled',
    advice:
      'Ammonia and nitrite are down. Test both on another day to be sure.',
  },
  nitrate: {
    title: 'Nearly cycled',
    advice:
      'Ammonia and nitrite have stayed down. The last sign is some nitrate, so test for that.',
  },
  finished: {
    title: 'The tests indicate a finished cycle',
    advice:
      'Ammonia and nitrite rose and have stayed down, and there is nitrate. Change some water, and add animals slowly.',
  },
} as const;

export type CycleStage = keyof typeof CYCLE_STAGES;

/** How far the nitrogen cycle has come, from a tank's tests in any order. */
export function cycleStage(results: Result[], now: number): CycleStage {
  const oldestFirst = results
    .map((result) => ({ ...result, time: Date.parse(result.takenAt) }))
    .filter(({ time }) => time <= now)
    .sort((a, b) => a.time - b.time);
  const of = (key: string) =>
    oldestFirst.filter(({ paramKey }) => paramKey === key);
  const [ammonia, nitrite] = [of('ammonia'), of('nitrite')];
  const [lastAmmonia, lastNitrite] = [ammonia.at(-1), nitrite.at(-1)];

  if (!lastAmmonia) return 'untested';
  if (lastAmmonia.value > CLEAR) return 'ammonia';
  if (!lastNitrite) return 'untested';
  if (lastNitrite.value > CLEAR) return 'nitrite';

  const raised = [...ammonia, ...nitrite].filter(({ value }) => value > CLEAR);
  if (!raised.some(({ value }) => value >= RISEN)) return 'notStarted';
  const lastRaised = Math.max(...raised.map(({ time }) => time));
  const since = (tests: typeof oldestFirst) =>
    tests.filter(({ time }) => time > lastRaised);
  const hasStayedDown = [ammonia, nitrite]
    .map(since)
    .every(
      (tests) => tests[0] && tests.at(-1)!.time - tests[0].time >= NEXT_DAY,
    );
  if (!hasStayedDown) return 'retest';
  // Nitrite makes a nitrate kit read high, so an earlier result is no proof.
  return since(of('nitrate')).some(({ value }) => value > 0)
    ? 'finished'
    : 'nitrate';
}
