import { formatMl } from '../dosing/amounts';
import { doseTimes, isByHand, progressToday, splitMl } from '../dosing/plans';
import type { AgendaItem } from '../maintenance/agenda';
import type { Identified, RecordData } from '../records/kinds';
import { DEFAULT_REMINDER_TIME } from '../records/reminderTime';
import { localDate, localInstant, shiftDate, type Clock } from '../time/zoned';
import { comingDays } from './comingDays';

/** iOS keeps the 64 soonest of an app's notifications and drops the rest. */
export const MAX_PENDING = 64;

export interface Reminder {
  at: number;
  about: 'task' | 'dose';
  tankId: string;
  title: string;
  body: string;
}

interface ReminderSources {
  tanks: readonly Identified<'tank'>[];
  tasks: readonly AgendaItem[];
  plans: readonly Identified<'dosePlan'>[];
  products: readonly Identified<'product'>[];
  /** Today's doses, at least. */
  doses: readonly RecordData<'doseLog'>[];
}

interface Slot {
  date: string;
  time: string;
}

/** What the local clock and calendar say now. */
interface Today {
  date: string;
  isAhead: (time: string) => boolean;
}

/** An overdue task is recalled at its next hour. */
function taskSlots(item: AgendaItem, today: Today): Slot[] {
  const time = item.task.remindAt ?? DEFAULT_REMINDER_TIME;
  const next = shiftDate(today.date, today.isAhead(time) ? 0 : 1);
  return comingDays(
    item,
    item.daysAway < 0 ? next : today.date,
    MAX_PENDING + 1,
  )
    .filter((date) => date >= next)
    .map((date) => ({ date, time }));
}

function doseSlots(times: string[], openToday: string[], today: Today) {
  const slots: Slot[] = openToday
    .filter(today.isAhead)
    .map((time) => ({ date: today.date, time }));
  for (let day = 1; slots.length < MAX_PENDING; day += 1) {
    const date = shiftDate(today.date, day);
    slots.push(...times.map((time) => ({ date, time })));
  }
  return slots;
}

function seriesOf(sources: ReminderSources, clock: Clock) {
  const date = localDate(clock.now, clock.timeZone);
  const today: Today = {
    date,
    isAhead: (time) => localInstant(date, time, clock.timeZone) > clock.now,
  };
  return sources.tanks.flatMap(({ id: tankId, name }) => [
    ...sources.tasks
      .filter(({ task }) => task.tankId === tankId && task.remind)
      .map((item) => ({
        slots: taskSlots(item, today),
        about: 'task' as const,
        tankId,
        title: item.task.title,
        body: `Due in ${name}`,
      })),
    ...sources.plans
      .filter(
        (plan) => plan.tankId === tankId && isByHand(plan) && plan.reminder,
      )
      .flatMap((plan) => {
        const product = sources.products.find((p) => p.id === plan.productId);
        if (!product) return [];
        const { openTimes } = progressToday(plan, sources, clock);
        return {
          slots: doseSlots(doseTimes(plan), openTimes, today),
          about: 'dose' as const,
          tankId,
          title: `Dose ${product.name}`,
          body: `${formatMl(splitMl(plan))} for ${name}`,
        };
      }),
  ]);
}

/**
 * The notifications to have pending, soonest first. Every task and plan gets
 * its next one before any gets a second, so hourly doses can't crowd out a
 * monthly task.
 */
export function upcomingReminders(
  sources: ReminderSources,
  clock: Clock,
): Reminder[] {
  return seriesOf(sources, clock)
    .flatMap(({ slots, ...message }) =>
      slots.map((slot, index) => ({
        message,
        slot,
        rank: `${index === 0 ? 0 : 1} ${slot.date} ${slot.time}`,
      })),
    )
    .sort((a, b) => Number(a.rank > b.rank) - Number(a.rank < b.rank))
    .slice(0, MAX_PENDING)
    .map(({ message, slot }) => ({
      ...message,
      at: localInstant(slot.date, slot.time, clock.timeZone),
    }))
    .sort((a, b) => a.at - b.at);
}
