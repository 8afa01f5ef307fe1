import fc from 'fast-check';
import { expect, test } from 'vitest';
import { instants, SEEDED } from '../maintenance/testing/arbitraries';
import { DAY, HOUR } from '../time/zoned';
import { bottleInUse, bottleLevel, isReplaced } from './bottles';
import { aBottle, aDose, aPlan } from './testing/builders';
import { describeSupply } from './wording';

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
