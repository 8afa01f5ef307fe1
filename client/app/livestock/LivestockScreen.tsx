import Fish from 'lucide-react-native/icons/fish';
import { useState } from 'react';
import { View } from 'react-native';
import { Segmented } from '@/components/Choices';
import { LivestockCard } from '@/components/livestock/LivestockCard';
import {
  KIND_LOOKS,
  optionsFrom,
  STATUS_OPTIONS,
  type LivestockKind,
  type LivestockStatus,
} from '@/components/livestock/looks';
import { TileScreen } from '@/components/media/TileScreen';
import { useLivestock } from '@/hooks/livestock';
import { useGo, useParams } from '@/hooks/navigation';
import type { Saved } from '@/lib/store/recordStore';

const KINDS = [
  { value: undefined, label: 'All' },
  ...optionsFrom(KIND_LOOKS, (look) => look.plural),
];

const STATUSES = [{ value: undefined, label: 'Any' }, ...STATUS_OPTIONS];

export function LivestockScreen() {
  const { tankId } = useParams<'Livestock'>();
  const go = useGo();
  const query = useLivestock(tankId);
  const animals = query.data ?? [];
  const [kind, setKind] = useState<LivestockKind>();
  const [status, setStatus] = useState<LivestockStatus>();
  const isShown = (animal: Saved<'livestock'>) =>
    (!kind || animal.kind === kind) && (!status || animal.status === status);

  // The filters give way to an animal that was just added and would be hidden.
  const [idsBeforeAdding, setIdsBeforeAdding] = useState<Set<string>>();
  const added =
    idsBeforeAdding && animals.find(({ id }) => !idsBeforeAdding.has(id));
  if (added) {
    setIdsBeforeAdding(undefined);
    if (added.kind !== kind) setKind(undefined);
    if (added.status !== status) setStatus(undefined);
  }

  const look = kind && KIND_LOOKS[kind];
  const noun = look?.plural.toLowerCase() ?? 'livestock';
  return (
    <TileScreen
      title="Livestock"
      query={query}
      isShown={isShown}
      columns={[2, 4]}
      tile={(animal) => <LivestockCard animal={animal} />}
      header={
        <View className="gap-2">
          <Segmented
            label="Show"
            options={KINDS}
            value={kind}
            onChange={setKind}
          />
          {(status || animals.some((animal) => animal.status !== 'alive')) && (
            <Segmented
              label="Status"
              options={STATUSES}
              value={status}
              onChange={setStatus}
            />
          )}
        </View>
      }
      add={{
        label: 'Add livestock',
        onPress() {
          setIdsBeforeAdding(new Set(animals.map(({ id }) => id)));
          go.to('LivestockForm', { tankId, kind });
        },
      }}
      empty={{
        icon: look?.icon ?? Fish,
        title: status
          ? `No ${status === 'alive' ? 'living' : status} ${noun}`
          : `No ${noun} yet`,
        message:
          'Keep a record of each fish, coral and invertebrate, with photos and care notes.',
      }}
    />
  );
}
