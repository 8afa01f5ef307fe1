import Fish from 'lucide-react-native/icons/fish';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Segmented } from '@/components/Choices';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { LivestockCard } from '@/components/livestock/LivestockCard';
import {
  KIND_LOOKS,
  optionsFrom,
  type LivestockKind,
} from '@/components/livestock/looks';
import { Loaded } from '@/components/Loaded';
import { TileList } from '@/components/media/TileList';
import { Screen } from '@/components/Screen';
import { useLivestock } from '@/hooks/livestock/useLivestock';
import { useGo, useParams } from '@/hooks/navigation';

const FILTERS = [
  { value: undefined, label: 'All' },
  ...optionsFrom(KIND_LOOKS, (look) => look.plural),
];

export function LivestockScreen() {
  const { tankId } = useParams<'Livestock'>();
  const go = useGo();
  const livestock = useLivestock(tankId);
  const [kind, setKind] = useState<LivestockKind>();
  const look = kind && KIND_LOOKS[kind];
  const shown = (livestock.data ?? []).filter(
    (animal) => !kind || animal.kind === kind,
  );
  const add = {
    label: 'Add livestock',
    icon: Plus,
    onPress: () => go.to('LivestockForm', { tankId, kind }),
  };

  return (
    <Screen
      ownScroll
      title="Livestock"
      actions={shown.length > 0 && <IconButton onHeader {...add} />}
    >
      <Loaded query={livestock}>
        {() => (
          <TileList
            items={shown}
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
            empty={
              <EmptyState
                icon={look?.icon ?? Fish}
                title={`No ${look?.plural.toLowerCase() ?? 'livestock'} yet`}
                message="Keep a record of each fish, coral and invertebrate, with photos and care notes."
                action={add}
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
