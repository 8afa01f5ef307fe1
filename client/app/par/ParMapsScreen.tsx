import Plus from 'lucide-react-native/icons/plus';
import Sun from 'lucide-react-native/icons/sun';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Loaded } from '@/components/Loaded';
import { TileList } from '@/components/media/TileList';
import { ParMapCard } from '@/components/par/ParMapCard';
import { Screen } from '@/components/Screen';
import { useGo, useParams } from '@/hooks/navigation';
import { useParMaps } from '@/hooks/par/useParMaps';
import { usePremiumGate } from '@/hooks/premium';

export function ParMapsScreen() {
  const { tankId } = useParams<'ParMaps'>();
  const go = useGo();
  const gate = usePremiumGate();
  const maps = useParMaps(tankId);
  const add = {
    label: 'Add PAR map',
    icon: Plus,
    onPress: () => gate('parMap', () => go.to('ParMapForm', { tankId })),
  };
  return (
    <Screen
      ownScroll
      title="PAR maps"
      actions={!!maps.data?.length && <IconButton onHeader {...add} />}
    >
      <Loaded query={maps}>
        {(items) => (
          <TileList
            items={items}
            columns={[1, 2]}
            tile={(map) => <ParMapCard map={map} />}
            empty={
              <EmptyState
                icon={Sun}
                title="No PAR maps yet"
                message="Photograph the tank from above, tap where you held the meter, and see where the light falls."
                action={add}
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
