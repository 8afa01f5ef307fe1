import { useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useColours } from '@/hooks/theme';
import { toast } from '@/lib/feedback/toast';
import { syncNow, useSyncStatus } from '@/lib/sync/status';

const OFFLINE =
  "The server can't be reached. What you enter is saved on this device.";

/** On Android it wraps the list, which hands it a style and children. */
function SyncControl(fromList: Partial<RefreshControlProps>) {
  const colours = useColours();
  const [refreshing, setRefreshing] = useState(false);

  async function sync() {
    setRefreshing(true);
    await syncNow();
    setRefreshing(false);
    const { online, problem } = useSyncStatus.getState();
    if (!online || problem) toast.error(problem ?? OFFLINE);
  }

  return (
    <RefreshControl
      {...fromList}
      refreshing={refreshing}
      onRefresh={sync}
      tintColor={colours.primary}
      colors={[colours.primary]}
      progressBackgroundColor={colours.card}
    />
  );
}

/** A list's `refreshControl`. */
export const pullToSync = <SyncControl />;
