import { expect, it } from 'vitest';
import { HOUR, localInstant, MINUTE, startOfLocalDay } from './zoned';
import { zoneOffsets } from './zoneOffsets';

it.each([
  'America/Los_Angeles',
  'Europe/London',
  'Australia/Lord_Howe',
  'Africa/Casablanca',
  'Pacific/Kiritimati',
])('agrees with Intl through a year in %s', (timeZone) => {
  const { offsetAt, instantOf } = zoneOffsets(timeZone);
  const format = new Intl.DateTimeFormat('sv-SE', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'medium',
  });
  const wallOf = (time) =>
    Date.parse(`${format.format(time).replace(' ', 'T')}Z`);
  const wrong = [];
  for (
    let time = Date.UTC(2025, 0);
    time < Date.UTC(2026, 0);
    time += HOUR + 30 * MINUTE
  ) {
    const wall = wallOf(time);
    if (time + offsetAt(time) !== wall || wallOf(instantOf(wall)) !== wall)
      wrong.push(time);
  }
  expect(wrong).toEqual([]);
});

it('moves a skipped hour forward, also at midnight', () => {
  expect(localInstant('2026-03-08', '02:30', 'America/Los_Angeles')).toBe(
    Date.parse('2026-03-08T03:30-07:00'),
  );
  expect(
    startOfLocalDay(Date.parse('2026-09-07T12:00Z'), 1, 'America/Santiago'),
  ).toBe(Date.parse('2026-09-06T01:00-03:00'));
});
