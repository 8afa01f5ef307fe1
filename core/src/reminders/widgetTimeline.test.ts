import { expect, test } from 'vitest';
import { agendaOf } from '../maintenance/agenda';
import { entryAt, linesWithin, widgetTimeline } from './widgetTimeline';

const clock = {
  now: Date.parse('2026-03-06T20:00:00Z'),
  timeZone: 'America/Los_Angeles',
};
const DISPLAY = { id: 'display', name: 'Display' };

const task = (title, nextDue, tankId = 'display') => ({
  id: title,
  tankId,
  title,
  scheduleType: 'weekly',
  anchorDate: nextDue,
  nextDue,
});

function timelineOf(tasks, tanks = [DISPLAY]) {
  const { due, upcoming } = agendaOf(tasks, [], clock);
  return widgetTimeline(tanks, [...due, ...upcoming], clock);
}

test('turns over at local midnight, across a clock change, and keeps what is overdue', () => {
  const timeline = timelineOf([
    task('Skimmer', '2026-03-09'),
    task('Glass', '2026-03-07'),
    task('Carbon', '2027-02-01'),
  ]);
  const linesAt = (time) => entryAt(timeline, Date.parse(time)).lines;
  expect(entryAt(timeline, clock.now).headline).toBe('Nothing due today');
  expect(linesAt('2026-03-07T07:59:00Z')).toEqual([]);
  expect(linesAt('2026-03-07T08:00:00Z')).toEqual(['Glass']);
  expect(linesAt('2026-03-09T06:59:00Z')).toEqual(['Glass']);
  expect(linesAt('2026-03-09T07:00:00Z')).toEqual(['Glass', 'Skimmer']);
  expect(linesAt('2027-02-02T00:00:00Z')).toHaveLength(3);
});

test('covers every tank, and names them when there are several', () => {
  const [today] = timelineOf(
    [
      task('Glass', '2026-03-06'),
      task('Water', '2026-02-01', 'nano'),
      task('Orphan', '2026-03-01', 'deleted'),
    ],
    [DISPLAY, { id: 'nano', name: 'Nano' }],
  );
  expect(today).toMatchObject({
    headline: '2 due today',
    lines: ['Water · Nano', 'Glass · Display'],
  });
});

test('counts the tasks that do not fit', () => {
  const [today] = timelineOf(
    [...'ABCDEFGHIJKL'].map((title) => task(title, '2026-03-06')),
  );
  expect(linesWithin(today, 3)).toEqual(['A', 'B', '+10 more']);
  expect(linesWithin(today, 20)).toEqual([...'ABCDEFG', '+5 more']);
});
