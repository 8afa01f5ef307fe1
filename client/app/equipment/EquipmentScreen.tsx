import Plus from 'lucide-react-native/icons/plus';
import Wrench from 'lucide-react-native/icons/wrench';
import { EmptyState } from '@/components/EmptyState';
import { ServiceGroups } from '@/components/equipment/ServiceGroups';
import { IconButton } from '@/components/IconButton';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { useServiceList } from '@/hooks/equipment';
import { useGo, useParams } from '@/hooks/navigation';

export function EquipmentScreen() {
  const { tankId } = useParams<'Equipment'>();
  const go = useGo();
  const { items, query } = useServiceList(tankId);
  const add = {
    label: 'Add equipment',
    icon: Plus,
    onPress: () => go.to('EquipmentForm', { tankId }),
  };

  return (
    <Screen
      narrow
      pullsToSync
      title="Equipment"
      actions={items.length > 0 && <IconButton onHeader {...add} />}
    >
      <Loaded query={query}>
        {() =>
          items.length === 0 ? (
            <EmptyState
              icon={Wrench}
              title="No equipment yet"
              message="List your pumps, lights and skimmer, and see when each needs a service."
              action={add}
            />
          ) : (
            <ServiceGroups items={items} />
          )
        }
      </Loaded>
    </Screen>
  );
}
