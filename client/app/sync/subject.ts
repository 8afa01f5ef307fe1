import { DroppedAnnouncer } from '@/components/sync/Dropped';
import { SyncPanel } from '@/components/sync/SyncPanel';
import type { Subject } from '@/lib/navigation/screens';
import { SyncScreen } from './SyncScreen';

export const syncSubject: Subject = {
  screens: {
    SyncStatus: { path: 'settings/sync', title: 'Sync', component: SyncScreen },
  },
  settingsPanels: [SyncPanel],
  background: [DroppedAnnouncer],
};
