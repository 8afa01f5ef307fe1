import { readingChanges, rowOfReading } from '@reef/core/parameters/valueRows';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';
import { useToday } from '@/hooks/clock';
import { useCatalogue } from '@/hooks/parameters';
import { useGo } from '@/hooks/navigation';
import { useWrite } from '@/hooks/records';
import { useRowFocus } from '@/hooks/readings';
import { momentOf } from '@/lib/readings/wording';
import { readingRemoval, readingWrites } from '@/lib/readings/writes';
import type { Saved } from '@/lib/store/recordStore';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { SaveFooter } from '../entry/SaveFooter';
import { ValueLine } from '../entry/ValueLine';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';

interface ReadingSheetProps {
  reading: Saved<'reading'>;
  onClose: () => void;
}

/** Mends or deletes one reading. */
export function ReadingSheet({ reading, onClose }: ReadingSheetProps) {
  const { tankId, paramKey, takenAt, source } = reading;
  const go = useGo();
  const catalogue = useCatalogue();
  const write = useWrite();
  const today = useToday();
  const fromLab = source === 'icp';
  const [opened] = useState(() =>
    rowOfReading(reading, catalogue.get(paramKey)),
  );
  const [row, setRow] = useState(opened);
  const { cursor, saveButton, firstProblem } = useRowFocus([row], fromLab);

  function finish(edit: ReturnType<typeof readingWrites>, verb: string) {
    const done = `${catalogue.get(paramKey).label} ${verb}: ${momentOf(takenAt, today)}`;
    write.mutate({ ...edit, done }, { onSuccess: onClose });
  }

  function save() {
    if (firstProblem()) return;
    const changes = readingChanges(
      [row],
      { tankId, takenAt, source },
      catalogue,
      [reading],
    );
    finish(
      readingWrites(changes, [reading]),
      changes.remove.length > 0 ? 'deleted' : 'updated',
    );
  }

  const leaveFor = (open: () => void) => () => {
    onClose();
    open();
  };

  return (
    <Sheet
      visible
      title={momentOf(takenAt, today)}
      unsaved={row.text !== opened.text}
      onClose={onClose}
      footer={
        <SaveFooter
          ref={saveButton}
          label="Save reading"
          busy={write.isPending}
          onPress={save}
        />
      }
    >
      {reading.sync === 'failed' && (
        <Notice
          tone="bad"
          message="The server refused this reading. Saving a change sends it again."
          action={{
            label: 'See why',
            onPress: leaveFor(() => go.to('SyncStatus')),
          }}
        />
      )}
      <View className="-mx-3">
        <ValueLine
          tankId={tankId}
          row={row}
          fromLab={fromLab}
          cursor={cursor}
          onChange={setRow}
        />
      </View>
      {!!reading.note && <AppText colour="muted">{reading.note}</AppText>}
      <View className="flex-row gap-3">
        <Button
          compact
          variant="secondary"
          icon={ChartLine}
          label="See chart"
          className="flex-1"
          onPress={leaveFor(() =>
            go.to('ParameterDetail', { tankId, paramKey }),
          )}
        />
        <Button
          compact
          variant="danger"
          icon={Trash}
          label="Delete reading"
          className="flex-1"
          onPress={() => finish(readingRemoval([reading]), 'deleted')}
        />
      </View>
    </Sheet>
  );
}
