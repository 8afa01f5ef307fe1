import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactNode, useState } from 'react';
import { useSession } from '@/lib/session/session';
import { useSyncStatus } from '@/lib/sync/status';
import { EmptyState } from '../EmptyState';

/** Holds back "you have none yet" on a device that has not heard from the server. */
export function AfterFirstSync({ children }: { children: ReactNode }) {
  const { lastSyncAt, earlierSyncAt, online, problem, stalled } =
    useSyncStatus();
  const isCopy = useSession((session) => session.isCopy);
  const [isSkipped, setSkipped] = useState(false);
  if (lastSyncAt || earlierSyncAt || isCopy || isSkipped) return children;
  return online && !problem && !stalled ? (
    <EmptyState
      icon={CloudDownload}
      title="Looking for your tanks"
      message="This device is fetching your account for the first time."
    />
  ) : (
    <EmptyState
      icon={CloudOff}
      title="Your tanks haven't arrived yet"
      message="The server is not answering. Any tanks that you have will appear once it does."
      action={{
        label: 'Carry on without them',
        onPress: () => setSkipped(true),
      }}
    />
  );
}
