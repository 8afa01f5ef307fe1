import {
  isFilled,
  overlayRows,
  type ValueRow,
} from '@reef/core/parameters/valueRows';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useLocalValue } from './store';

/** Only what was typed. The form lays it over what it would otherwise show. */
export interface RowsDraft {
  rows?: ValueRow[];
  /** When the first of its values was typed. */
  typedAt?: number;
}

/**
 * Form state that outlives the screen, in the encrypted store. `restored` is
 * the draft that was there on opening; the caller waits for it to load.
 */
export function useReadingDraft<T extends RowsDraft>(
  key: string,
  carried?: Partial<T>,
) {
  const [stored, store] = useLocalValue<Partial<T>>(key);
  const [restored, setRestored] = useState(
    (!carried && stored.data) || undefined,
  );
  const [draft, setDraft] = useState<Partial<T>>(carried ?? restored ?? {});

  const keep = useEffectEvent(store);
  useEffect(() => {
    keep(Object.keys(draft).length > 0 ? draft : undefined);
  }, [draft]);

  return {
    key,
    draft,
    restored,
    change: (fields: Partial<T>) => setDraft((was) => ({ ...was, ...fields })),
    changeRow: useCallback((row: ValueRow) => {
      const now = Date.now();
      setDraft((was) => ({
        ...was,
        typedAt: was.rows?.some(isFilled) ? was.typedAt : now,
        rows: overlayRows(was.rows ?? [], [row]),
      }));
    }, []),
    /** Leaves the values on screen while it closes. */
    forget: () => store(undefined),
    discard: () => {
      setRestored(undefined);
      setDraft({});
    },
  };
}
