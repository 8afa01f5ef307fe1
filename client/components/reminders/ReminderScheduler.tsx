import type { Reminder } from '@reef/core/reminders/upcoming';
import { useEffect } from 'react';
import {
  useNotifierPermission,
  useReminderTaps,
  useUpcomingReminders,
} from '@/hooks/reminders';
import { useSettings } from '@/hooks/settings';
import { useAction } from '@/hooks/store';
import { notifier } from '@/lib/reminders/notifier';
import { useSession } from '@/lib/session/session';

const ASKED_KEY = 'askedForNotifications';

/** Keeps the phone's pending notifications in step with the records. */
export function ReminderScheduler() {
  useReminderTaps();
  const { permission, ask } = useNotifierPermission();
  const wanted = useSettings().reminders !== false;
  const possible = permission === 'granted' || permission === 'askable';
  const reminders = useUpcomingReminders(wanted && possible);

  const { mutate: schedule } = useAction((pending: Reminder[]) =>
    notifier.replaceAll(pending),
  );
  const { mutate: askOnce } = useAction(async (_: void, store) => {
    if (await store.getLocal(ASKED_KEY)) return;
    await store.setLocal(ASKED_KEY, true);
    ask();
  });

  useEffect(() => {
    if (!wanted) schedule([]);
    else if (permission === 'granted' && reminders) schedule(reminders);
    else if (permission === 'askable' && reminders?.length) askOnce();
  }, [wanted, permission, reminders, schedule, askOnce]);

  useEffect(
    () => () => {
      // Android also unmounts the app when it is merely closed.
      if (useSession.getState().status === 'signedOut') schedule([]);
    },
    [schedule],
  );

  return null;
}
