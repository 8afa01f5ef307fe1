import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { notifier } from '@/lib/reminders/notifier';
import { useTaskFilter } from '../maintenance/useTaskFilter';
import { useGo } from '../navigation';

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
