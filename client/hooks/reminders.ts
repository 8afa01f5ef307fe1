import { NavigationContainerRefContext } from '@react-navigation/native';
import { agendaOf } from '@reef/core/maintenance/agenda';
import { upcomingReminders } from '@reef/core/reminders/upcoming';
import { widgetTimeline } from '@reef/core/reminders/widgetTimeline';
import {
  type Clock,
  correctedNow,
  startOfLocalDay,
} from '@reef/core/time/zoned';
import { use, useEffect } from 'react';
import { AppState } from 'react-native';
import { loadPlans } from '@/lib/dosing/rates';
import { loadTasks } from '@/lib/maintenance/loadTasks';
import { notifier } from '@/lib/reminders/notifier';
import type { RecordStore } from '@/lib/store/recordStore';
import { useClock } from './clock';
import { useTaskFilter } from './maintenance';
import { useGo } from './navigation';
import { useAction, useLocalValue, useStoreQuery } from './store';

/** Read again on each return to the app, since system settings can change it. */
export function useNotifierPermission() {
  const { data: permission, refetch } = useStoreQuery(
    [],
    ['notifierPermission'],
    () => notifier.permission(),
  );
  useEffect(() => {
    const changes = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refetch();
    });
    return () => changes.remove();
  }, [refetch]);
  const { mutate: ask } = useAction(async () => {
    await notifier.askPermission();
    await refetch();
  });
  return { permission, ask };
}

/** Opens the screen that a tapped reminder is about. */
export function useReminderTaps() {
  const go = useGo();
  const root = use(NavigationContainerRefContext)!;
  useEffect(() => {
    const listen = () =>
      notifier.onOpened(({ about, tankId }) => {
        if (about === 'dose') return go.to('Dosing', { tankId });
        useTaskFilter.setState({ tankId });
        go.to('Maintenance');
      });
    if (root.isReady()) return listen();
    // The tap that started the app is here before the navigator can act on it.
    let stop: (() => void) | undefined;
    const stopWaiting = root.addListener('ready', () => (stop = listen()));
    return () => {
      stopWaiting();
      stop?.();
    };
  }, [go, root]);
}

async function loadAgenda(store: RecordStore, clock: Clock) {
  const { tasks, completions } = await loadTasks(store);
  const { due, upcoming } = agendaOf(tasks, completions, clock);
  return [...due, ...upcoming];
}

/** Planned again when a record that bears on them changes, and each new day. */
export function useUpcomingReminders(enabled: boolean) {
  const { now, timeZone } = useClock();
  const from = startOfLocalDay(now, 0, timeZone);
  return useStoreQuery(
    ['tank', 'task', 'taskCompletion', 'product', 'dosePlan', 'doseLog'],
    ['reminders', from, timeZone],
    async (store) => {
      const clock = { now: correctedNow(), timeZone };
      const sources = {
        tasks: await loadAgenda(store, clock),
        tanks: await store.list('tank'),
        plans: (await loadPlans(store)).plans,
        products: await store.list('product'),
        doses: await store.list('doseLog', { from }),
      };
      return upcomingReminders(sources, clock);
    },
    { enabled },
  ).data;
}

/** Off until the keeper turns it on, on each phone. Undefined while unread. */
export function useWidgetSwitch() {
  const [{ data }, set] = useLocalValue<boolean>('widget');
  return [data === undefined ? data : !!data, set] as const;
}

export function useWidgetTimeline(enabled: boolean) {
  const clock = useClock();
  return useStoreQuery(
    ['tank', 'task', 'taskCompletion'],
    ['widget', startOfLocalDay(clock.now, 0, clock.timeZone)],
    async (store) =>
      widgetTimeline(
        await store.list('tank'),
        await loadAgenda(store, clock),
        clock,
      ),
    { enabled },
  ).data;
}
