import type { Reminder } from '@reef/core/reminders/upcoming';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type {
  Notifier,
  NotifierPermission,
  ReminderSubject,
} from './notifierTypes';

const CHANNEL_ID = 'reminders';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android 13 shows its permission question only once a channel exists. */
async function createChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Task and dose reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

function asPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotifierPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'denied';
}

async function reschedule(reminders: readonly Reminder[]) {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await createChannel();
  for (const { at, title, body, about, tankId } of reminders) {
    // iOS throws for a date that has passed.
    if (at <= Date.now()) continue;
    await Notifications.scheduleNotificationAsync({
      content: { title, body, sound: true, data: { about, tankId } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId: CHANNEL_ID,
      },
    });
  }
}

let lastRun: Promise<unknown> = Promise.resolve();

export const notifier: Notifier = {
  permission: async () =>
    asPermission(await Notifications.getPermissionsAsync()),

  async askPermission() {
    await createChannel();
    return asPermission(await Notifications.requestPermissionsAsync());
  },

  /** Runs wait their turn: two at once would leave doubles. */
  replaceAll(reminders) {
    const run = lastRun.then(() => reschedule(reminders));
    lastRun = Promise.allSettled([run]);
    return run;
  },

  onOpened(listener) {
    const open = (response: Notifications.NotificationResponse | null) => {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data as ReminderSubject);
    };
    open(Notifications.getLastNotificationResponse());
    const taps = Notifications.addNotificationResponseReceivedListener(open);
    return () => taps.remove();
  },
};
