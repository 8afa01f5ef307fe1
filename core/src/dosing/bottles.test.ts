import fc from 'fast-check';
import { expect, test } from 'vitest';
import { instants, SEEDED } from '../maintenance/testing/arbitraries';
import { DAY, HOUR } from '../time/zoned';
import { bottleInUse, bottleLevels, drawOf, isReplaced } from './bottles';
import { rateSpans } from './rates';
import { aBottle, aDose, aPlan, aRate, day, onDay } from './testing/builders';
import { describeSupply } from './wording';

const levelsOf = (
  bottles,
  { doses = [], plans = [], rates = [] },
  now = day(10),
) =>
  bottleLevels(
    {
      bottles,
      plans,
      doses,
      draws: doses.map(drawOf),
      rates: rateSpans(rates),
    },
    now,
  );

const bottleLevel = (bottle, doses, plans) =>
  levelsOf([bottle], { doses, plans })[0];

const left = (...given) =>
  levelsOf(...given).map(({ remainingMl }) => Number(remainingMl.toFixed(6)));

test('30 ml from 1000 on a 30 ml plan leaves 970 ml and 32 days', () => {
  expect(bottleLevel(aBottle(), [aDose()], [aPlan()])).toMatchObject({
    remainingMl: 970,
    daysLeft: 32,
    low: false,
  });
});

test('offline doses of 30 and 20 ml leave 950', () => {
  const doses = [aDose(), aDose({ ml: 20 })];
  expect(bottleLevel(aBottle(), doses, []).remainingMl).toBe(950);
});

test('a bottle with no active plan has no day count and no warning', () => {
  const plans = [aPlan({ active: false }), aPlan({ productId: 'other' })];
  const level = bottleLevel(aBottle({ remainingMl: 1 }), [], plans);
  expect(level.daysLeft).toBeUndefined();
  expect(level.low).toBe(false);
  expect(describeSupply(level)).toBe('No active plan');
});

test('the warning starts below seven days, counting every tank’s plan', () => {
  const plans = [
    aPlan({ mlPerDay: 0.1 }),
    aPlan({ tankId: 'b', mlPerDay: 0.2 }),
  ];
  const at = (remainingMl) => bottleLevel(aBottle({ remainingMl }), [], plans);
  expect(at(2.1)).toMatchObject({ daysLeft: 7, low: false });
  expect(at(2.09)).toMatchObject({ daysLeft: 6, low: true });
});

/** The same instant as a device in another zone would spell it. */
const spelled = (time, hours) =>
  new Date(time + hours * HOUR)
    .toISOString()
    .replace(
      'Z',
      `${hours < 0 ? '-' : '+'}${`${Math.abs(hours)}`.padStart(2, '0')}:00`,
    );

test('the level matches pouring each dose in turn, in any order of arrival', () => {
  const offsets = fc.integer({ min: -11, max: 14 });
  const pours = fc.array(
    fc.record({
      after: fc.integer({ min: -DAY, max: 2 * DAY }),
      tenths: fc.integer({ min: 1, max: 3000 }),
      offset: offsets,
      bottleId: fc.constantFrom('bottle', 'bottle', 'spare', undefined),
    }),
  );
  fc.assert(
    fc.property(
      instants,
      offsets,
      pours,
      fc.integer({ min: 1, max: 900 }),
      (setAt, offset, poured, tenthsPerDay) => {
        let tenthsLeft = 10_000;
        for (const pour of poured.toSorted((a, b) => a.after - b.after)) {
          if (pour.after < 0 || pour.bottleId !== 'bottle') continue;
          tenthsLeft = Math.max(0, tenthsLeft - pour.tenths);
        }
        const level = bottleLevel(
          aBottle({ levelSetAt: spelled(setAt, offset) }),
          poured.map((pour) =>
            aDose({
              ml: pour.tenths / 10,
              dosedAt: spelled(setAt + pour.after, pour.offset),
              bottleId: pour.bottleId,
            }),
          ),
          [aPlan({ mlPerDay: tenthsPerDay / 10 })],
        );
        expect(level.remainingMl).toBeCloseTo(tenthsLeft / 10, 8);
        expect(level.daysLeft).toBe(Math.floor(tenthsLeft / tenthsPerDay));
      },
    ),
    SEEDED,
  );
});

test('doses come from the open bottle, not an empty one or the spare', () => {
  const levels = [1000, 0, 200].map((remainingMl) =>
    bottleLevel(aBottle({ id: `${remainingMl} left`, remainingMl }), [], []),
  );
  expect(bottleInUse('product', levels).bottle.id).toBe('200 left');
  expect(bottleInUse('other', levels)).toBeUndefined();
});

test('an empty bottle is replaced by a spare or a later one of its product', () => {
  const level = (remainingMl, year, productId = 'product') =>
    bottleLevel(
      aBottle({
        productId,
        remainingMl,
        levelSetAt: `${year}-01-01T00:00:00Z`,
      }),
      [],
      [],
    );
  const replaced = (...levels) =>
    levels.map((each) => isReplaced(each, levels));
  expect(replaced(level(0, 2025), level(500, 2024))).toEqual([true, false]);
  expect(replaced(level(0, 2025), level(0, 2024))).toEqual([false, true]);
  expect(replaced(level(0, 2024), level(500, 2025, 'other'))).toEqual([
    false,
    false,
  ]);
});

test('a small spare waits while a large bottle is open', () => {
  const open = aBottle({ capacityMl: 5000, remainingMl: 2000 });
  const levels = levelsOf([aBottle({ id: 'spare' }), open], {});
  expect(bottleInUse('product', levels).bottle).toBe(open);
});

test('what a bottle is too empty to give comes from a spare that was there', () => {
  const low = aBottle({ remainingMl: 10 });
  const doses = [aDose({ ml: 300, dosedAt: onDay(2) })];
  const spare = (days) => aBottle({ id: 'spare', levelSetAt: onDay(days) });
  expect(left([low, spare(1)], { doses })).toEqual([0, 710]);
  expect(left([low, spare(3)], { doses })).toEqual([0, 1000]);
});

test('a bottle never shows more than it holds', () => {
  expect(
    left([aBottle({ capacityMl: 500 })], { doses: [aDose({ ml: 60 })] }),
  ).toEqual([500]);
});

test('a pump draws by its dated rates, and then from the spare', () => {
  const rates = [
    aRate({ startsAt: onDay(-50) }),
    aRate({ startsAt: onDay(10), mlPerDay: 40 }),
    aRate({ startsAt: onDay(30), mlPerDay: 0 }),
  ];
  const bottles = [aBottle(), aBottle({ id: 'spare', levelSetAt: onDay(5) })];
  expect(left(bottles, { rates }, day(10))).toEqual([700, 1000]);
  expect(left(bottles, { rates }, day(60))).toEqual([0, 900]);
  expect(left(bottles, { rates: [aRate({ pumped: false })] })).toEqual([
    1000, 1000,
  ]);
});

test('a new bottle owes nothing for the days on which the pump ran dry', () => {
  const bottles = [aBottle(), aBottle({ id: 'new', levelSetAt: onDay(50) })];
  expect(left(bottles, { rates: [aRate()] }, day(51))).toEqual([0, 970]);
});

test('a pumped dose that is also logged counts once, and an extra one counts', () => {
  const after = (dose) =>
    left([aBottle()], { rates: [aRate()], doses: [aDose(dose)] });
  expect(after({})).toEqual([700]);
  expect(after({ ml: 100 })).toEqual([630]);
  expect(after({ extra: true })).toEqual([670]);
});

test('with enough on hand, every millilitre comes off some bottle', () => {
  const doses = fc.array(
    fc.record({
      bottleId: fc.constantFrom('a', 'b', 'c'),
      ml: fc.integer({ min: 1, max: 400 }),
      dosedAt: fc.nat(10).map(onDay),
    }),
  );
  fc.assert(
    fc.property(
      doses,
      fc.nat(200),
      fc.nat(500),
      (given, mlPerDay, remainingMl) => {
        const bottles = [
          aBottle({ id: 'a', remainingMl }),
          aBottle({ id: 'b' }),
          aBottle({ id: 'c', capacityMl: 9000, remainingMl: 9000 }),
        ];
        const levels = left(bottles, {
          rates: [aRate({ mlPerDay })],
          doses: given.map((dose) => aDose({ ...dose, extra: true })),
        });
        const dosed = given.reduce((sum, { ml }) => sum + ml, 10 * mlPerDay);
        expect(Math.min(...levels)).toBeGreaterThanOrEqual(0);
        expect(levels[0] + levels[1] + levels[2]).toBeCloseTo(
          remainingMl + 10_000 - dosed,
        );
      },
    ),
    SEEDED,
  );
});
