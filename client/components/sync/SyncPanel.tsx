import { useGo } from '@/hooks/navigation';
import { useSyncStatus } from '@/lib/sync/status';
import { ListCard } from '../Card';
import { ListRow } from '../ListRow';
import { Section } from '../Section';
import { syncLook } from './syncLook';

export function SyncPanel() {
  const go = useGo();
  const { title, tone, icon } = syncLook(useSyncStatus());
  return (
    <Section title="Sync">
      <ListCard>
        <ListRow
          title={title}
          detail="Your records are encrypted here and on the server"
          icon={icon}
          tone={tone}
          onPress={() => go.to('SyncStatus')}
        />
      </ListCard>
    </Section>
  );
}
