import Sun from 'lucide-react-native/icons/sun';
import { TileScreen } from '@/components/media/TileScreen';
import { ParMapCard } from '@/components/par/ParMapCard';
import { useGo, useParams } from '@/hooks/navigation';
import { useParMaps } from '@/hooks/par';
import { usePremiumGate } from '@/hooks/premium';

export function ParMapsScreen() {
  const { tankId } = useParams<'ParMaps'>();
  const go = useGo();
  const gate = usePremiumGate();
  return (
    <TileScreen
      title="PAR maps"
      query={useParMaps(tankId)}
      columns={[1, 2]}
      tile={(map) => <ParMapCard map={map} />}
      add={{
        label: 'Add PAR map',
        onPress: () => gate('parMap', () => go.to('ParMapForm', { tankId })),
      }}
      empty={{
        icon: Sun,
        title: 'No PAR maps yet',
        message:
          'Photograph the tank from above, tap where you held the meter, and see where the light falls.',
      }}
    />
  );
}
