import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';
import { useToday } from '@/hooks/clock';
import { useGo } from '@/hooks/navigation';
import { useWrite } from '@/hooks/records';
import {
  notesOf,
  type ReadingGroup,
  worstSyncState,
} from '@/lib/readings/history';
import { momentOf } from '@/lib/readings/wording';
import { readingRemoval } from '@/lib/readings/writes';
import type { Saved } from '@/lib/store/recordStore';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { SyncBadge } from '../SyncBadge';

export interface GroupProps {
  group: ReadingGroup;
  /** Names where the readings came from, unless they were typed by hand. */
  origin?: string;
  /** One reading of its test is shown, so it can't stand for them all. */
  isFiltered: boolean;
  onOpen: (reading: Saved<'reading'>) => void;
}

export function GroupHeading({
  group: { time, readings },
  origin,
}: GroupProps) {
  const today = useToday();
  const note = notesOf(readings);
  return (
    <View className="flex-1 gap-0.5 py-1">
      <View className="flex-row flex-wrap items-center gap-x-2">
        <AppText variant="strong" level={2}>
          {momentOf(time, today)}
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
}

export function GroupActions({ group, isFiltered }: GroupProps) {
  const { tankId, time, readings, source } = group;
  const go = useGo();
  const write = useWrite();
  const when = momentOf(time, useToday());
  const noun = source === 'manual' ? 'Test' : 'Readings';
  return (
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
}
