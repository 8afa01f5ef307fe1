import { createCatalogue } from '../../../parameters/catalogue';
import { rangeOf } from '../../../parameters/targets';
import { createDice, createKit } from '../../../testing/dice';
import { DAY } from '../../../time/zoned';
import { judgeParameter } from '../../../verdict/verdict';
import { adviseDose } from '../advice';

const ALKALINITY = createCatalogue().get('alkalinity');
const TANK = { volumeLiters: 300, effectPerMlPer100L: 0.053 };
const RISE_PER_ML = (TANK.effectPerMlPer100L * 100) / TANK.volumeLiters;
const START = Date.UTC(2026, 0, 5, 19);
const DAYS = 26 * 7;

const RETEST = Symbol('tomorrow');

/** Each gives the daily dose after a test, or asks for a retest. */
export const KEEPERS = {
  'Never changes the dose': ({ mlPerDay }) => mlPerDay,
  'Cancels the slope of the last two tests': ({ tests, mlPerDay }) => {
    if (tests.length < 2) return mlPerDay;
    const [before, last] = tests.slice(-2);
    const days = (Date.parse(last.takenAt) - Date.parse(before.takenAt)) / DAY;
    return Math.max(
      0,
      mlPerDay - (last.value - before.value) / days / RISE_PER_ML,
    );
  },
  'Follows the advice': ({ tests, ...dosing }) => {
    const clock = { now: dosing.now, timeZone: 'UTC' };
    const series = judgeParameter(tests, ALKALINITY, ALKALINITY, clock);
    const advice = adviseDose({
      ...TANK,
      ...dosing,
      series,
      parameter: ALKALINITY,
      target: ALKALINITY,
    });
    if (advice.reason === 'sudden') return RETEST;
    return advice.outcome === 'wait' ? dosing.mlPerDay : advice.mlPerDay;
  },
};

function keepTank(keeper, dice, { trueStrength = 1, heedsReminders = false }) {
  const kit = createKit(dice, { scatter: 0.12, step: 0.1 });
  const growth = dice.between(0, 0.015);
  const risePerMl = RISE_PER_ML * trueStrength;
  let use = dice.between(0.2, 1);
  let level = dice.between(8, 8.5);
  let mlPerDay = use / risePerMl;
  let [testDay, changedAt, isReminded] = [0, undefined, false];
  const [tests, intake] = [[], []];
  const result = { daysOut: 0, changes: 0, passedTen: false };

  for (let day = 0; day < DAYS; day += 1) {
    const now = START + day * DAY;
    const isStale =
      now - Date.parse(tests.at(-1)?.takenAt) > ALKALINITY.staleDays * DAY;
    if (heedsReminders && isStale) [testDay, isReminded] = [day, true];
    if (day === testDay) {
      testDay =
        7 * (Math.floor((day + 1) / 7) + 1) + Math.round(dice.between(-1, 1));
      if (!dice.chance(0.08) || isReminded) {
        const takenAt = new Date(now).toISOString();
        tests.push({
          paramKey: 'alkalinity',
          source: 'manual',
          takenAt,
          value: kit(level),
        });
        const next = keeper({ tests, intake, mlPerDay, changedAt, now });
        isReminded = next === RETEST || (heedsReminders && next !== mlPerDay);
        if (next === RETEST) testDay = day + 1;
        else if (next !== mlPerDay) {
          [mlPerDay, changedAt] = [next, now];
          result.changes += 1;
        }
      }
    }
    if (day === 0 || changedAt === now)
      intake.push({ from: now, to: now, ml: 0 });
    intake.at(-1).to += DAY;
    intake.at(-1).ml += mlPerDay;
    level = Math.max(0, level + mlPerDay * risePerMl - use);
    use *= 1 + growth / 7 + (0.02 * dice.normal()) / Math.sqrt(7);
    if (rangeOf(level, ALKALINITY) !== 'in') result.daysOut += 1;
    if (level > 10) result.passedTen = true;
  }
  return { ...result, tests: tests.length };
}

/**
 * Simulated tanks, kept for 26 weeks on weekly tests. The product is really
 * `trueStrength` times as strong as its label says. Keepers skip 8% of their
 * tests, but with `heedsReminders` not the one after a change, and they test
 * once the app says that the last one is stale.
 */
export function closedLoop(keeper, { seed, tanks, ...conditions }) {
  const dice = createDice(seed);
  const results = Array.from({ length: tanks }, () =>
    keepTank(keeper, dice, conditions),
  );
  const total = (name) =>
    results.reduce((sum, each) => sum + Number(each[name]), 0);
  return {
    percentOut: (100 * total('daysOut')) / tanks / DAYS,
    changes: total('changes') / tanks,
    passedTen: total('passedTen'),
    tests: total('tests') / tanks,
  };
}
