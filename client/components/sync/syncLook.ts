import { counted } from '@reef/core/verdict/wording';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { SyncStatus } from '@/lib/sync/status';

/** The state of sync in a few words, with the most pressing first. */
export function syncLook(status: SyncStatus) {
  const { online, pending, failed, problem, progress, lastSyncAt } = status;
  if (failed > 0) {
    const title = `${counted(failed, 'change')} failed to sync`;
    return { title, tone: 'bad', icon: CloudAlert } as const;
  }
  if (pending > 0) {
    const title = `${counted(pending, 'change')} waiting to sync`;
    return {
      title,
      tone: 'warn',
      icon: online ? CloudUpload : CloudOff,
    } as const;
  }
  if (!online)
    return { title: 'Offline', tone: 'warn', icon: CloudOff } as const;
  if (problem) {
    return {
      title: 'Sync is held up',
      tone: 'warn',
      icon: CloudAlert,
    } as const;
  }
  return lastSyncAt && !progress
    ? ({
        title: 'Everything is in sync',
        tone: 'good',
        icon: CloudCheck,
      } as const)
    : ({ title: 'Syncing', tone: 'primary', icon: RefreshCw } as const);
}
