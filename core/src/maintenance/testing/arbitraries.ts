import fc from 'fast-check';

export const SEEDED = { seed: 6, numRuns: 300 };

/** Clock changes at midnight, by half an hour and in the south; odd offsets. */
export const timeZones = fc.constantFrom(
  'UTC',
  'America/Los_Angeles',
  'America/Santiago',
  'America/St_Johns',
  'Europe/Berlin',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
);

const AWKWARD_DAYS = [
  '2026-01-31',
  '2026-03-08',
  '2026-03-29',
  '2026-04-05',
  '2026-09-06',
  '2026-10-04',
  '2026-10-25',
  '2026-11-01',
  '2026-12-31',
  '2028-01-31',
  '2028-02-29',
  '2100-02-28',
];

const TWO_DAYS = 48 * 3_600_000;

/** Half fall beside a clock change, a month's end or a leap day. */
export const instants = fc.oneof(
  fc.integer({ min: Date.UTC(2023, 0), max: Date.UTC(2033, 0) }),
  fc
    .tuple(
      fc.constantFrom(...AWKWARD_DAYS),
      fc.integer({ min: -TWO_DAYS, max: TWO_DAYS }),
    )
    .map(([day, offset]) => Date.parse(day) + offset),
);

export const clocks = fc.record({ now: instants, timeZone: timeZones });

export const schedules = fc.oneof(
  fc.record({
    scheduleType: fc.constantFrom('weekly', 'fortnightly', 'monthly', 'yearly'),
  }),
  fc.record({
    scheduleType: fc.constant('every_n_days'),
    n: fc.integer({ min: 1, max: 365 }),
  }),
  fc.record({
    scheduleType: fc.constant('weekdays'),
    weekdays: fc.uniqueArray(fc.nat(6), { minLength: 1 }),
  }),
);

/** `YYYY-MM-DD HH:mm:ss` on the wall, by a route that the rules don't take. */
export const wallClock = (time, timeZone) =>
  new Date(time).toLocaleString('sv-SE', { timeZone });

export const aTask = (fields = {}) => ({
  id: 'task',
  tankId: 'tank',
  title: 'Water change',
  category: 'Water change',
  scheduleType: 'weekly',
  anchorDate: '2020-01-01',
  nextDue: '2020-01-01',
  remind: true,
  ...fields,
});
