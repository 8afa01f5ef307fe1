import type { RecordKind } from '@reef/core/records/kinds';
import { useState } from 'react';
import { confirm } from '@/lib/feedback/confirm';
import { toast } from '@/lib/feedback/toast';
import { basedOn, planRemoval, type Removal } from '@/lib/records/removal';
import type { ListQuery, RecordStore, Write } from '@/lib/store/recordStore';
import { useAction, useStore, useStoreQuery } from './store';

export const useRecords = <K extends Exclude<RecordKind, 'reading'>>(
  kind: K,
  query: ListQuery = {},
) =>
  useStoreQuery([kind], ['list', kind, query], (store) =>
    store.list(kind, query),
  );

/** Null when there is no such record, or no id. */
export const useRecord = <K extends RecordKind>(
  kind: K,
  id: string | undefined,
) =>
  useStoreQuery(
    [kind],
    ['get', kind, id],
    async (store) => (id && (await store.get(kind, id))) || null,
  );

interface Edit {
  writes: Write[];
  /** The toast that follows. */
  done?: string;
  undo?: Write[];
  /** The draft that these writes save. */
  draftKey?: string;
}

function announce({ writes, done, undo }: Edit, store: RecordStore) {
  if (done && undo)
    toast.undoable(done, () => store.write(basedOn(writes, undo)));
  else if (done) toast.success(done);
}

export function useWrite() {
  const store = useStore();
  return useAction(
    ({ writes, draftKey }: Edit) => store.write(writes, draftKey),
    (_, edit) => announce(edit, store),
  );
}

export interface Doomed {
  kind: RecordKind;
  id: string;
  /** As the keeper knows it, such as “Alkalinity mix” or “this dose”. */
  name: string;
  /** Leaves the record's screen, before that can show it as missing. */
  onDeleted?: () => void;
  /** Says what goes with it, in place of a count. */
  consequence?: string;
  /** Changes to other records that are saved, and undone, with the delete. */
  alongside?: (
    store: RecordStore,
    id: string,
  ) => Promise<Pick<Removal, 'writes' | 'undo'>>;
}

// Their files, or their records, are gone for good once the server hears.
const FINAL_KINDS: RecordKind[] = ['tank', 'media'];

/** Asks, deletes along with what depends on it, and offers Undo. */
export const useRemove = () =>
  useAction(
    async ({ kind, id, name, consequence, ...doomed }: Doomed, store) => {
      const { alongside, onDeleted } = doomed;
      const plan = () => planRemoval(store, kind, id);
      const { writes, dependants } = await plan();
      const final = writes.some(
        (write) => 'deleted' in write && FINAL_KINDS.includes(write.kind),
      );
      const counted =
        dependants === 1
          ? '1 linked record goes with it.'
          : `${dependants} linked records go with it.`;
      const agreed = await confirm({
        title: `Delete ${name}?`,
        message: [
          consequence ??
            (dependants > 0
              ? counted
              : 'It will be removed from all your devices.'),
          final ? "This can't be undone." : '',
        ]
          .join(' ')
          .trim(),
        confirmLabel: 'Delete',
        destructive: true,
      });
      if (!agreed) return;
      // Planned again, as sync may have brought more while the question was up.
      const parts = [
        await plan(),
        ...(alongside ? [await alongside(store, id)] : []),
      ];
      const edit = {
        writes: parts.flatMap((part) => part.writes),
        done: `Deleted ${name.replace(/^this /, 'the ')}`,
        undo: final ? undefined : parts.flatMap((part) => part.undo),
      };
      await store.write(edit.writes);
      onDeleted?.();
      announce(edit, store);
    },
  );

const FIRST_ROWS = 5;
const MORE_ROWS = 30;

/** The head of a log, with a way to lengthen it while there is more. */
export function useNewest<K extends 'taskCompletion' | 'doseLog'>(
  kind: K,
  tankId: string | undefined,
) {
  const [count, setCount] = useState(FIRST_ROWS);
  const { data = [] } = useStoreQuery(
    [kind],
    ['newest', kind, tankId, count],
    (store) => store.list(kind, { tankId, limit: count + 1 }),
    { keepPrevious: true },
  );
  return {
    rows: data.slice(0, count),
    showMore:
      data.length > count ? () => setCount(count + MORE_ROWS) : undefined,
  };
}
