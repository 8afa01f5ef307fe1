import { describeAge } from '@reef/core/verdict/wording';
import Cpu from 'lucide-react-native/icons/cpu';
import { useClock } from '@/hooks/clock';
import { useGo } from '@/hooks/navigation';
import { useRecords } from '@/hooks/records';
import { ListCard } from '../Card';
import { ListRow } from '../ListRow';
import { Pill } from '../Pill';
import { Section } from '../Section';
import { SectionLink } from '../SectionLink';
import { STATUS_LOOK } from './status';

export function ControllersLink({ tankId }: { tankId: string }) {
  const go = useGo();
  return (
    <SectionLink
      title="Controllers"
      icon={Cpu}
      tone="teal"
      onPress={() => go.to('Controllers', { tankId })}
    />
  );
}

export function ControllerChips({ tankId }: { tankId: string }) {
  const go = useGo();
  const clock = useClock();
  const { data: links } = useRecords('controllerLink', { tankId });
  if (!links?.length) return null;
  return (
    <Section title="Controllers" testID="controller-chips">
      <ListCard>
        {links.map(({ id, name = '', status, lastSyncAt }) => (
          <ListRow
            key={id}
            icon={Cpu}
            tone="teal"
            title={name}
            detail={
              lastSyncAt
                ? `Read ${describeAge(lastSyncAt, clock)}`
                : 'Never read'
            }
            badges={<Pill {...STATUS_LOOK[status]} />}
            onPress={() => go.to('Controllers', { tankId })}
          />
        ))}
      </ListCard>
    </Section>
  );
}
