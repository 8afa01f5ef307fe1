import { type AgendaItem, agendaOf } from '@reef/core/maintenance/agenda';
import { describeDone } from '@reef/core/maintenance/wording';
import { systemClock } from '@reef/core/time/zoned';
import { useMemo } from 'react';
import { create } from 'zustand';
import { hapticTick } from '@/lib/feedback/haptics';
import { toast } from '@/lib/feedback/toast';
import { completeTask, undoCompletion } from '@/lib/maintenance/completions';
import { loadTasks } from '@/lib/maintenance/loadTasks';
import type { Saved } from '@/lib/store/recordStore';
import { useClock } from './clock';
import { useAction, useStore, useStoreQuery } from './store';

export type TaskItem = AgendaItem<Saved<'task'>>;

export const useTasks = () =>
  useStoreQuery(['task', 'taskCompletion'], ['tasks'], loadTasks);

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

/** Tasks due today, overdue ones included. */
export const useDueCount = (tankId: string) => useAgenda(tankId).due.length;

export function useMarkDone() {
  const store = useStore();
  return useAction(
    ({ id }: Saved<'task'>) => completeTask(store, id, systemClock()),
    ({ completion, nextDue }, task) => {
      hapticTick();
      toast.undoable(describeDone(task, completion.wasDue, nextDue), () =>
        undoCompletion(store, completion),
      );
    },
  );
}

/** The one tank that the Maintenance tab shows; without it, all of them. */
export const useTaskFilter = create<{ tankId?: string }>(() => ({}));
