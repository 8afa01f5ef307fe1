import { useNavigation, usePreventRemove } from '@react-navigation/native';
import {
  isFilled,
  overlayRows,
  type ValueRow,
} from '@reef/core/parameters/valueRows';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { Platform } from 'react-native';
import { confirmLeaving } from '@/lib/feedback/confirm';
import { useLocalValue } from './store';

export interface Draft {
  id: string;
  /** Only the fields that were changed; null where one was cleared. */
  changes: Record<string, unknown>;
}

const same = (a: unknown, b: unknown) =>
  JSON.stringify(a ?? null) === JSON.stringify(b ?? null);

export const changedFields = (before: FieldValues, after: FieldValues) =>
  Object.fromEntries(
    Object.keys({ ...before, ...after })
      .filter((name) => !same(before[name], after[name]))
      .map((name) => [
        name,
        Number.isNaN(after[name]) ? null : (after[name] ?? null),
      ]),
  );

export const withChanges = <T extends FieldValues>(
  values: T,
  changes: Draft['changes'] = {},
): T => ({
  ...values,
  ...Object.fromEntries(
    Object.entries(changes).map(([name, value]) => [name, value ?? undefined]),
  ),
});

/** Keeps what is typed in the encrypted store. Returns a way to drop it. */
export function useDraftKeeper<T extends FieldValues>(
  key: string,
  id: string,
  form: UseFormReturn<T>,
  opened: FieldValues,
) {
  const [, setDraft] = useLocalValue<Draft>(key);
  const dropped = useRef(false);

  useEffect(() =>
    form.subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        if (dropped.current) return;
        const changes = changedFields(opened, values);
        setDraft(Object.keys(changes).length > 0 ? { id, changes } : undefined);
      },
    }),
  );

  return () => {
    dropped.current = true;
    setDraft(undefined);
  };
}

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

/** Asks before a form that keeps no draft is left. Returns a way to waive that. */
export function useLeaveGuard(unsaved: boolean) {
  const navigation = useNavigation();
  const waived = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    if (waived.current || (await confirmLeaving()))
      navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!unsaved || Platform.OS !== 'web') return;
    const askBrowser = (event: Event) => event.preventDefault();
    addEventListener('beforeunload', askBrowser);
    return () => removeEventListener('beforeunload', askBrowser);
  }, [unsaved]);

  return () => void (waived.current = true);
}
