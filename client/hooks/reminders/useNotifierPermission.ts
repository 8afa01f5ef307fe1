import { useEffect } from 'react';
import { AppState } from 'react-native';
import { notifier } from '@/lib/reminders/notifier';
import { useAction, useStoreQuery } from '../store';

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
