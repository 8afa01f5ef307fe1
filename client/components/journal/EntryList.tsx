import type { EntryKind, JournalEntry } from '@reef/core/journal/entries';
import { dateText, momentText } from '@reef/core/time/dateText';
import { useGo } from '@/hooks/navigation';
import { ListCard } from '../Card';
import { ListRow } from '../ListRow';
import { ENTRY_LOOKS } from './entryLook';

interface EntryListProps {
  tankId: string;
  entries: JournalEntry[];
}

export function EntryList({ tankId, entries }: EntryListProps) {
  const go = useGo();
  const openAnimal = ({ id }: JournalEntry) =>
    go.to('LivestockDetail', { tankId, livestockId: id });
  const open: Record<EntryKind, (entry: JournalEntry) => void> = {
    note: ({ id }) => go.to('NoteForm', { tankId, noteId: id }),
    testNote: ({ time }) => go.to('EditTest', { tankId, time: String(time) }),
    // The plan may be gone, though its rates stay.
    doseChange: () => go.to('Dosing', { tankId }),
    extraDose: ({ id }) => go.to('DoseForm', { tankId, doseId: id }),
    waterChange: ({ id }) => go.to('CompletionForm', { completionId: id }),
    arrival: openAnimal,
    loss: openAnimal,
  };
  return (
    <ListCard>
      {entries.map((entry) => {
        const { kind, id, time, allDay, text } = entry;
        const { name, ...look } = ENTRY_LOOKS[kind];
        return (
          <ListRow
            key={`${kind} ${id} ${time} ${entry.product?.id}`}
            {...look}
            title={text}
            detail={`${name} · ${(allDay ? dateText : momentText)(time)}`}
            onPress={() => open[kind](entry)}
          />
        );
      })}
    </ListCard>
  );
}
