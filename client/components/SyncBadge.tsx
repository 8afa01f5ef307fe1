import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { SyncState } from '@/lib/store/recordStore';
import { Pill } from './Pill';

export function SyncBadge({ state }: { state: SyncState }) {
  if (state === 'synced') return null;
  return state === 'pending' ? (
    <Pill label="Pending sync" tone="warn" icon={CloudUpload} />
  ) : (
    <Pill label="Sync failed" tone="bad" icon={CloudAlert} />
  );
}
