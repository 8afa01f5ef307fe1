import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY, HOUR, shiftDate } from '../time/zoned';
import { newCompletion, retimed } from './completing';
import { dueDate, readCompletions, storedDates } from './dueDate';
import { settleDates } from './editing';
import { dueAfter, firstDue } from './schedule';
import {
  aTask,
  clocks,
  schedules,
  SEEDED,
  timeZones,
  wallClock,
} from './testing/arbitraries';
import { describeDone } from './wording';

/** One task and its history, changed as the screens change them. */
class Keeper {
  history = [];

  constructor(task, time, timeZone = 'UTC') {
    Object.assign(this, { task, timeZone, now: new Date(time).getTime() });
  }

  get due() {
    return dueDate(this.task, this.history, this.timeZone);
  }

  set(history) {
    const dates = storedDates(this.task, this.history, history, this.timeZone);
    this.task = { ...this.task, ...dates };
    this.history = history;
  }

  done(time = this.now) {
    this.now = new Date(time).getTime();
    const completion = newCompletion(this.task, this.history, this);
    this.set([...this.history, completion]);
    return completion;
  }

  remove(completion) {
    this.set(this.history.filter((each) => each !== completion));
  }

  edit(completion, fields) {
    const edited = { ...completion, ...fields };
    this.set(this.history.map((each) => (each === completion ? edited : each)));
    return edited;
  }

  retime(completion, time) {
    const doneAt = new Date(time).toISOString();
    return this.edit(completion, retimed(completion, doneAt, this.timeZone));
  }

  move(nextDue) {
    const typed = { ...this.task, nextDue };
    this.task = {
      ...typed,
      ...settleDates(typed, 'moved', this.history, this),
    };
  }

  /** The date that a screen shows, from only the history that it reads. */
  async shown() {
    const read = async (from = -Infinity) =>
      this.history.filter(({ doneAt }) => Date.parse(doneAt) >= from);
    const loaded = await readCompletions([this.task], this.now, read);
    return dueDate(this.task, loaded, this.timeZone);
  }
}

const dueOn = (date, fields = {}) =>
  aTask({ anchorDate: date, nextDue: date, ...fields });

test('a note on an older completion leaves an overdue date alone', async () => {
  const keeper = new Keeper(dueOn('2026-11-22'), '2026-11-22T10:00Z');
  const older = keeper.done();
  keeper.done('2026-12-20T10:00Z');
  keeper.now = Date.parse('2027-01-06T10:00Z');
  keeper.edit(older, { note: '30 L' });
  expect(await keeper.shown()).toBe('2026-12-27');
});

test('a completion back-dated to before a move still counts', () => {
  const keeper = new Keeper(dueOn('2027-01-06'), '2027-01-06T10:00Z');
  keeper.move('2027-01-08');
  keeper.retime(keeper.done('2027-01-06T11:00Z'), '2027-01-05T11:00Z');
  expect(keeper.due).toBe('2027-01-12');
});

test('deleting both completions, the older first, brings back the first date', () => {
  const keeper = new Keeper(dueOn('2027-01-06'), '2027-01-06T10:00Z');
  [keeper.done(), keeper.done('2027-01-06T11:00Z')].forEach((completion) =>
    keeper.remove(completion),
  );
  expect([keeper.due, keeper.task.nextDue]).toEqual([
    '2027-01-06',
    '2027-01-06',
  ]);
});

test('Done before a chosen weekday says that the date stays', () => {
  const task = dueOn('2027-01-09', { scheduleType: 'weekdays', weekdays: [6] });
  const keeper = new Keeper(task, '2027-01-06T10:00Z');
  expect(describeDone(task, keeper.done().wasDue, keeper.due)).toBe(
    '“Water change” logged for today. It is still due 9 Jan 2027, its next chosen day',
  );
});

test('a date that a program set stands, and an undo brings it back', () => {
  const keeper = new Keeper(
    aTask({ nextDue: '2027-01-03' }),
    '2027-01-06T10:00Z',
  );
  expect(keeper.due).toBe('2027-01-03');
  keeper.remove(keeper.done());
  expect(keeper.due).toBe('2027-01-03');
  keeper.task.nextDue = '2027-02-01';
  expect(keeper.due).toBe('2027-02-01');
});

test('Done counts after a move from a clock that is ahead, and the reverse', () => {
  const keeper = new Keeper(dueOn('2027-01-06'), '2027-01-06T10:05Z');
  keeper.move('2027-01-08');
  keeper.done('2027-01-06T10:00Z');
  expect(keeper.due).toBe('2027-01-13');
  keeper.move('2027-01-20');
  expect(keeper.due).toBe('2027-01-20');
});

test('two devices that each delete a completion agree with what is left', async () => {
  const keeper = new Keeper(dueOn('2026-01-01'), '2026-01-01T10:00Z');
  const [first, , last] = ['2026-01-01', '2026-06-01', '2027-01-01'].map(
    (day) => keeper.done(`${day}T10:00Z`),
  );
  keeper.remove(last);
  keeper.history = [first];
  expect(await keeper.shown()).toBe('2026-01-08');
  keeper.history = [];
  expect(await keeper.shown()).toBe('2026-01-01');
});

const steps = fc.array(
  fc.record({
    act: fc.constantFrom(
      'done',
      'done',
      'note',
      'retime',
      'delete',
      'undo',
      'move',
    ),
    wait: fc.oneof(
      fc.integer({ min: 1, max: HOUR }),
      fc.integer({ min: 1, max: 60 * DAY }),
    ),
    pick: fc.nat(),
    back: fc.integer({ min: 1, max: 90 * DAY }),
    days: fc.integer({ min: -30, max: 30 }),
  }),
  { maxLength: 30, size: 'max' },
);

test('after any steps, the date is the one that the history gives', async () => {
  await fc.assert(
    fc.asyncProperty(
      schedules,
      clocks,
      steps,
      async (schedule, clock, taken) => {
        const dayOf = (time) => wallClock(time, clock.timeZone).slice(0, 10);
        const anchorDate = dayOf(clock.now);
        const nextDue = firstDue(schedule, anchorDate);
        const task = aTask({ ...schedule, anchorDate, nextDue });
        const keeper = new Keeper(task, clock.now, clock.timeZone);
        // The model knows only times: when each was done and entered, and the move.
        const times = new Map();
        const deleted = [];
        let set = { date: nextDue, at: -Infinity };

        for (const { act, wait, pick, back, days } of taken) {
          const now = (keeper.now += wait);
          const chosen = keeper.history[pick % keeper.history.length];
          const was = times.get(chosen);
          if (act === 'done')
            times.set(keeper.done(), { done: now, entered: now });
          if (act === 'note' && chosen)
            times.set(keeper.edit(chosen, { note: 'x' }), was);
          if (act === 'retime' && chosen) {
            times.set(keeper.retime(chosen, now - back), {
              ...was,
              done: now - back,
            });
          }
          if (act === 'delete' && chosen) {
            deleted.push(chosen);
            keeper.remove(chosen);
          }
          if (act === 'undo' && deleted.length > 0) {
            keeper.set([...keeper.history, deleted.pop()]);
          }
          if (act === 'move') {
            keeper.move(shiftDate(dayOf(now), days));
            set = {
              date: firstDue(schedule, shiftDate(dayOf(now), days)),
              at: now,
            };
          }

          const [newest] = keeper.history
            .map((each) => times.get(each))
            .sort((a, b) => b.done - a.done || b.entered - a.entered);
          const expected =
            newest && Math.max(newest.done, newest.entered) > set.at
              ? dueAfter(schedule, dayOf(newest.done))
              : set.date;
          expect([
            keeper.due,
            keeper.task.nextDue,
            await keeper.shown(),
          ]).toEqual(Array(3).fill(expected));
        }
      },
    ),
    SEEDED,
  );
});

test('two offline devices agree on the newest completion, whichever task wins', () => {
  const gaps = fc.integer({ min: 1, max: 20 * DAY });
  fc.assert(
    fc.property(
      schedules,
      clocks,
      gaps,
      timeZones,
      timeZones,
      (schedule, clock, gap, lateZone, readerZone) => {
        const shared = aTask(schedule);
        const early = new Keeper(shared, clock.now, clock.timeZone);
        const late = new Keeper(shared, clock.now + gap, lateZone);
        const both = [early.done(), late.done()];
        for (const winner of [early.task, late.task, shared]) {
          for (const completions of [both, both.toReversed()]) {
            expect(dueDate(winner, completions, readerZone)).toBe(late.due);
          }
        }
      },
    ),
    SEEDED,
  );
});
