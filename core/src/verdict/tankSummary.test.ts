import { expect, test } from 'vitest';
import { DEFAULT_SETTINGS } from '../records/settings';
import { DAY } from '../time/zoned';
import { summariseTank } from './tankSummary';
import { clock, judge, reading, tests } from './testing/readings';

const daysAgo = (days) => clock.now - days * DAY;
const tank = { name: 'Display', volumeLiters: 300 };
const linesOf = (facts, settings = DEFAULT_SETTINGS) =>
  summariseTank(
    { tank, loggedSince: clock.now, plans: [], journal: [], ...facts },
    settings,
    clock,
  ).split('\n');

test('gives volume, age, values, trends, dosing and recent changes', () => {
  const plan = (name, active) => ({
    plan: { mlPerDay: 30, pumped: true, active },
    product: { name },
  });
  expect(
    linesOf({
      tank: { ...tank, kind: 'sps' },
      loggedSince: daysAgo(430),
      tracked: judge([
        ...tests('alkalinity', [9, 8.8, 8.5, 8.3, 8, 7.8]),
        ...tests('calcium', [425, 420, 425, 425, 420]),
        ...tests('nitrate', [7, 7.5, 7, 7, 7.5], { age: 2 }),
        reading('tin', 0.02, 40, 'icp'),
        reading('zinc', 0.005, 40, 'icp'),
      ]),
      plans: [plan('Part B', true), plan('Kalk', false)],
      journal: [
        { kind: 'waterChange', time: daysAgo(1), text: 'Change 30 L' },
        { kind: 'note', time: daysAgo(5), text: `New\nsalt ${'x'.repeat(99)}` },
        { kind: 'waterChange', time: daysAgo(8), text: 'Change 30 L' },
      ],
    }),
  ).toEqual([
    'Display: 300 L, SPS, logged for 14 months',
    'Last tested 20 Nov 2026',
    expect.stringMatching(
      /^Alkalinity 7\.8 dKH, in range\. Falling 0\.2\d dKH a week since 16 Oct; below 7\.5 in about 9 days\.$/,
    ),
    'In range and level: Calcium 420 ppm; Nitrate 7.5 ppm (18 Nov 2026)',
    'Lab, out of range: Tin 20 µg/L (11 Oct 2026), high',
    'Dosing: Part B 30 ml a day by pump',
    `Recent changes: Change 30 L (19 Nov); New salt ${'x'.repeat(60)}… (15 Nov)`,
  ]);
});

test("uses the keeper's units, and lets no probe hide a test", () => {
  const tracked = judge([
    reading('temperature', 30, 0.2),
    reading('temperature', 25, 0.1, 'controller'),
  ]);
  expect(
    linesOf({ tracked }, { ...DEFAULT_SETTINGS, unitSystem: 'imperial' }),
  ).toEqual([
    expect.stringMatching(/^Display: 79(\.3)? US gal$/),
    'Last tested 20 Nov 2026',
    'Temperature 77 °F, in range. By hand 86 °F, high.',
  ]);
});
