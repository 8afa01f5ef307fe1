import Fish from 'lucide-react-native/icons/fish';
import { useState } from 'react';
import { Segmented } from '@/components/Choices';
import { LivestockCard } from '@/components/livestock/LivestockCard';
import {
  KIND_LOOKS,
  optionsFrom,
  type LivestockKind,
} from '@/components/livestock/looks';
import { TileScreen } from '@/components/media/TileScreen';
import { useLivestock } from '@/hooks/livestock';
import { useGo, useParams } from '@/hooks/navigation';

const FILTERS = [
  { value: undefined, label: 'All' },
  ...optionsFrom(KIND_LOOKS, (look) => look.plural),
];

export function LivestockScreen() {
  const { tankId } = useParams<'Livestock'>();
  const go = useGo();
  const [kind, setKind] = useState<LivestockKind>();
  const look = kind && KIND_LOOKS[kind];
  return (
    <TileScreen
      title="Livestock"
      query={useLivestock(tankId)}
      isShown={(animal) => !kind || animal.kind === kind}
      columns={[2, 4]}
      tile={(animal) => <LivestockCard animal={animal} />}
      header={
        <Segmented
          label="Show"
          options={FILTERS}
          value={kind}
          onChange={setKind}
        />
      }
      add={{
        label: 'Add livestock',
        onPress: () => go.to('LivestockForm', { tankId, kind }),
      }}
      empty={{
        icon: look?.icon ?? Fish,
        title: `No ${look?.plural.toLowerCase() ?? 'livestock'} yet`,
        message:
          'Keep a record of each fish, coral and invertebrate, with photos and care notes.',
      }}
    />
  );
}
