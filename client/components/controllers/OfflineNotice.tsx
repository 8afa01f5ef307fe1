import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useSyncStatus } from '@/lib/sync/status';
import { Notice } from '../Notice';

export function OfflineNotice() {
  if (useSyncStatus((status) => status.online)) return null;
  return (
    <Notice
      tone="warn"
      icon={WifiOff}
      title="Needs connection"
      message="Your server reads the controllers. New readings arrive when this device is back online."
    />
  );
}
