import { type AgendaItem, agendaOf } from '@reef/core/maintenance/agenda';
import { useMemo } from 'react';
import { loadTasks } from '@/lib/maintenance/loadTasks';
import type { Saved } from '@/lib/store/recordStore';
import { useClock } from '../clock';
import { useStoreQuery } from '../store';

export type TaskItem = AgendaItem<Saved<'task'>>;

/** A form names itself as `reader`, to start from a copy that is not behind. */
export const useTasks = (reader?: string) =>
  useStoreQuery(['task', 'taskCompletion'], ['tasks', reader], loadTasks);

/** What is due and upcoming, in one tank or in all. */
export function useAgenda(tankId?: string) {
  const query = useTasks();
  const clock = useClock();
  const { data } = query;
  const agenda = useMemo(() => {
    const tasks = data?.tasks.filter((t) => !tankId || t.tankId === tankId);
    return agendaOf(tasks ?? [], data?.completions ?? [], clock);
  }, [data, tankId, clock]);
  return { ...agenda, query };
}
