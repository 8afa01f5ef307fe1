import AsyncStorage from '@react-native-async-storage/async-storage';
import { type SyncStatus, useSyncStatus } from '../sync/status';

// Outside the encrypted store, which Sign in can't open. It says only "some".
const PREFIX = 'unsent/';

const hasUnsent = ({ pending, failed }: SyncStatus) => pending + failed > 0;

/** The mark is only a comfort, so a full disk must not stop anything. */
export const markUnsent = (userId: string, unsent: boolean) =>
  Promise.allSettled([
    unsent
      ? AsyncStorage.setItem(PREFIX + userId, 'yes')
      : AsyncStorage.removeItem(PREFIX + userId),
  ]);

export const followUnsent = (userId: string) =>
  useSyncStatus.subscribe((status, before) => {
    if (
      hasUnsent(status) !== hasUnsent(before) ||
      status.lastSyncAt !== before.lastSyncAt
    )
      void markUnsent(userId, hasUnsent(status));
  });

export async function unsentNotice() {
  const keys = await AsyncStorage.getAllKeys();
  return keys.some((key) => key.startsWith(PREFIX))
    ? 'Entries that have not synced are safe on this device, encrypted. They are sent when their account next signs in here, which needs a connection.'
    : undefined;
}
