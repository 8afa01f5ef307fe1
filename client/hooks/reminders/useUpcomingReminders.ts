import { agendaOf } from '@reef/core/maintenance/agenda';
import { upcomingReminders } from '@reef/core/reminders/upcoming';
import { startOfLocalDay } from '@reef/core/time/zoned';
import { loadTasks } from '@/lib/maintenance/loadTasks';
import { useClock } from '../clock';
import { useStoreQuery } from '../store';

/** Planned again when a record that bears on them changes, and each new day. */
export function useUpcomingReminders(enabled: boolean) {
  const { now, timeZone } = useClock();
  const from = startOfLocalDay(now, 0, timeZone);
  return useStoreQuery(
    ['tank', 'task', 'taskCompletion', 'product', 'dosePlan', 'doseLog'],
    ['reminders', from, timeZone],
    async (store) => {
      const clock = { now: Date.now(), timeZone };
      const { tasks, completions } = await loadTasks(store);
      const { due, upcoming } = agendaOf(tasks, completions, clock);
      const sources = {
        tasks: [...due, ...upcoming],
        tanks: await store.list('tank'),
        plans: await store.list('dosePlan'),
        products: await store.list('product'),
        doses: await store.list('doseLog', { from }),
      };
      return upcomingReminders(sources, clock);
    },
    { enabled },
  ).data;
}
