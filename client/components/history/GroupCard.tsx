import { inCatalogueOrder } from '@reef/core/parameters/catalogue';
import { displayUnit } from '@reef/core/parameters/units';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';
import { View } from 'react-native';
import { useToday } from '@/hooks/clock';
import { useCatalogue, useTargets } from '@/hooks/parameters';
import { useGo } from '@/hooks/navigation';
import { useWrite } from '@/hooks/records';
import { useIsCramped } from '@/hooks/theme';
import { useSettings } from '@/hooks/settings';
import {
  notesOf,
  type ReadingGroup,
  worstSyncState,
} from '@/lib/readings/history';
import { momentOf } from '@/lib/readings/wording';
import { readingRemoval } from '@/lib/readings/writes';
import type { Saved } from '@/lib/store/recordStore';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { SyncBadge } from '../SyncBadge';
import { ReadingCell } from './ReadingCell';

interface GroupCardProps {
  group: ReadingGroup;
  /** Names where the readings came from, unless they were typed by hand. */
  origin?: string;
  /** The card shows one reading of its test, so it can't stand for them all. */
  isFiltered: boolean;
  onOpen: (reading: Saved<'reading'>) => void;
}

export const GroupCard = memo(function GroupCard({
  group,
  origin,
  isFiltered,
  onOpen,
}: GroupCardProps) {
  const { tankId, time, readings, source } = group;
  const go = useGo();
  const catalogue = useCatalogue();
  const settings = useSettings();
  const targetOf = useTargets(tankId);
  const write = useWrite();
  const isCramped = useIsCramped();
  const when = momentOf(time, useToday());
  const note = notesOf(readings);
  // A daily alkalinity test takes one line, not a card of empty cells.
  const isLone = readings.length === 1 && !isCramped;
  const gridCell = `${isCramped ? 'w-1/2' : 'w-1/3'} wide:w-[14.28%]`;
  const noun = source === 'manual' ? 'Test' : 'Readings';

  const heading = (
    <View className="flex-1 gap-0.5 py-1">
      <View className="flex-row flex-wrap items-center gap-x-2">
        <AppText variant="strong" level={2}>
          {when}
        </AppText>
        <SyncBadge state={worstSyncState(readings)} />
      </View>
      {!!origin && <AppText variant="caption">{origin}</AppText>}
      {!!note && (
        <AppText variant="caption" numberOfLines={4}>
          {note}
        </AppText>
      )}
    </View>
  );
  const cells = inCatalogueOrder(readings, catalogue).map((reading) => {
    const parameter = catalogue.get(reading.paramKey);
    return (
      <View
        key={reading.id}
        className={`p-1 ${isLone ? 'w-[34%] wide:w-40' : gridCell}`}
      >
        <ReadingCell
          reading={reading}
          parameter={parameter}
          unit={displayUnit(parameter, settings)}
          target={targetOf(parameter)}
          onPress={() => onOpen(reading)}
        />
      </View>
    );
  });

  const actions = (
    <>
      {source === 'manual' && (
        <IconButton
          icon={Pencil}
          label={`Edit test of ${when}`}
          onPress={() => go.to('EditTest', { tankId, time: String(time) })}
        />
      )}
      {!isFiltered && (
        <IconButton
          icon={Trash}
          label={`Delete ${noun.toLowerCase()} of ${when}`}
          onPress={() =>
            write.mutate({
              ...readingRemoval(readings),
              done: `${noun} deleted: ${when}`,
            })
          }
        />
      )}
    </>
  );

  return (
    <Card flush testID="test">
      <View className="flex-row items-center p-1 pl-4">
        {heading}
        {isLone && cells}
        {actions}
      </View>
      {!isLone && (
        <View className="-mt-1 flex-row flex-wrap px-2 pb-2">{cells}</View>
      )}
    </Card>
  );
});
