import { format } from 'date-fns/format';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { View } from 'react-native';
import { useAction } from '@/hooks/store';
import { useSession } from '@/lib/session/session';
import { syncNow, useSyncStatus, type SyncStatus } from '@/lib/sync/status';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Fact } from '../Fact';
import { Icon } from '../Icon';
import { useSyncLook } from './syncLook';

function explain({ online, problem, stalled }: SyncStatus) {
  if (!online) {
    return "The server can't be reached. What you enter is saved on this device, and sent once the connection is back.";
  }
  if (problem) return `${problem} Nothing is lost, and sync keeps trying.`;
  if (stalled)
    return 'The server is not answering. Nothing is lost, and sync keeps trying.';
  return 'What you enter is saved on this device first, then sent to your other devices.';
}

export function SyncSummary() {
  const status = useSyncStatus();
  const { pending, failed } = status;
  const lastSyncAt = status.lastSyncAt ?? status.earlierSyncAt;
  const isCopy = useSession((session) => session.isCopy);
  const { title, tone, icon } = useSyncLook();
  const sync = useAction(syncNow);
  if (isCopy) return null;
  const heading = (
    <>
      <Icon icon={icon} colour={tone} />
      <AppText variant="strong" colour={tone} level={2} className="shrink">
        {title}
      </AppText>
    </>
  );
  return (
    <Card strip={{ tone, content: heading }}>
      <AppText colour="muted">{explain(status)}</AppText>
      <View className="flex-row flex-wrap gap-x-8 gap-y-2">
        <Fact label="Waiting" value={pending.toLocaleString('en')} />
        <Fact label="Failed" value={failed.toLocaleString('en')} />
        <Fact
          label="Last synced"
          value={lastSyncAt ? format(lastSyncAt, 'd MMM, HH:mm') : 'Never'}
        />
      </View>
      <Button
        label="Sync now"
        variant="secondary"
        icon={RefreshCw}
        busy={sync.isPending}
        onPress={() => sync.mutate()}
      />
    </Card>
  );
}
