import type { RecordData } from '../records/kinds';
import { daysBetween, localDate, shiftDate, type Clock } from '../time/zoned';

type Equipment = RecordData<'equipment'>;

/** Counted from the last service, or from the purchase; with neither, due now. */
function nextService(equipment: Equipment, today: string) {
  if (!equipment.serviceEveryDays) return undefined;
  const since = equipment.lastServiceAt ?? equipment.purchasedAt;
  const dueOn = since ? shiftDate(since, equipment.serviceEveryDays) : today;
  return { dueOn, daysAway: daysBetween(today, dueOn) };
}

export interface ServiceItem<E extends Equipment = Equipment> {
  equipment: E;
  service: ReturnType<typeof nextService>;
}

export const isServiceDue = ({ service }: ServiceItem) =>
  service !== undefined && service.daysAway <= 0;

const urgency = ({ service }: ServiceItem) =>
  service?.daysAway ?? Number.MAX_SAFE_INTEGER;

/** Soonest service first, then whatever needs none, by name. */
export function serviceList<E extends Equipment>(
  items: readonly E[],
  { now, timeZone }: Clock,
): ServiceItem<E>[] {
  const today = localDate(now, timeZone);
  return items
    .map((equipment) => ({ equipment, service: nextService(equipment, today) }))
    .sort(
      (a, b) =>
        urgency(a) - urgency(b) ||
        a.equipment.name.localeCompare(b.equipment.name),
    );
}
