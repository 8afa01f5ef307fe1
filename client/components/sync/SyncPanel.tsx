import { useGo } from '@/hooks/navigation';
import { ListCard } from '../Card';
import { ListRow } from '../ListRow';
import { Section } from '../Section';
import { useSyncLook } from './syncLook';

export function SyncPanel() {
  const go = useGo();
  const { title, tone, icon } = useSyncLook();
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
