import { counted } from '@reef/core/verdict/wording';
import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useSession } from '@/lib/session/session';
import { useSyncStatus } from '@/lib/sync/status';
import type { Tone } from '@/lib/theme/tones';

const look = (title: string, tone: Tone, icon: LucideIcon) => ({
  title,
  tone,
  icon,
});

/** The state of sync in a few words, with the most pressing first. */
export function useSyncLook() {
  const { online, pending, failed, problem, stalled, progress, lastSyncAt } =
    useSyncStatus();
  const isCopy = useSession((session) => session.isCopy);
  if (isCopy) return look('Not syncing', 'warn', CloudOff);
  if (failed > 0)
    return look(
      `${counted(failed, 'change')} failed to sync`,
      'bad',
      CloudAlert,
    );
  const isHeldUp = problem || stalled;
  if (pending > 0) {
    const icon = !online ? CloudOff : isHeldUp ? CloudAlert : CloudUpload;
    return look(`${counted(pending, 'change')} waiting to sync`, 'warn', icon);
  }
  if (!online) return look('Offline', 'warn', CloudOff);
  if (isHeldUp) return look('Sync is held up', 'warn', CloudAlert);
  return lastSyncAt && !progress
    ? look('Everything is in sync', 'good', CloudCheck)
    : look('Syncing', 'primary', RefreshCw);
}
