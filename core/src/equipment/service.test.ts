import fc from 'fast-check';
import { expect, test } from 'vitest';
import { clocks, SEEDED, wallClock } from '../maintenance/testing/arbitraries';
import { isServiceDue, serviceList } from './service';

test('equipment is listed by its next service', () => {
  const every = { serviceEveryDays: 30 };
  const list = serviceList(
    [
      { name: 'Light' },
      {
        name: 'Pump',
        ...every,
        purchasedAt: '2027-01-01',
        lastServiceAt: '2028-02-15',
      },
      { name: 'Heater', ...every },
      { name: 'Skimmer', ...every, purchasedAt: '2028-01-30' },
    ],
    { now: Date.parse('2028-03-01T12:00Z'), timeZone: 'UTC' },
  );
  expect(
    list.map((item) => [
      item.equipment.name,
      item.service?.dueOn,
      isServiceDue(item),
    ]),
  ).toEqual([
    ['Skimmer', '2028-02-29', true],
    ['Heater', '2028-03-01', true],
    ['Pump', '2028-03-16', false],
    ['Light', undefined, false],
  ]);
});

test('a service today leaves the whole interval, in any zone', () => {
  fc.assert(
    fc.property(clocks, fc.integer({ min: 1, max: 3650 }), (clock, days) => {
      const lastServiceAt = wallClock(clock.now, clock.timeZone).slice(0, 10);
      expect(
        serviceList([{ lastServiceAt, serviceEveryDays: days }], clock)[0]
          .service.daysAway,
      ).toBe(days);
    }),
    SEEDED,
  );
});
