import { useNavigation, usePreventRemove } from '@react-navigation/native';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import type { FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';
import { confirmLeaving } from '@/lib/feedback/confirm';
import { useLocalValue } from './store';

/** Only the fields that were changed; null where one was cleared. */
export type FieldChanges = Record<string, unknown>;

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
  changes: FieldChanges = {},
): T => ({
  ...values,
  ...Object.fromEntries(
    Object.entries(changes).map(([name, value]) => [name, value ?? undefined]),
  ),
});

export interface Draft<T> {
  /** Give it to the write that saves the form, which drops the draft. */
  key: string;
  typed: Partial<T>;
  /** The draft that was waiting when the form opened. */
  restored?: Partial<T>;
  /** Counts discards, for a form that must start again on each. */
  attempt: number;
  change(fields: Partial<T> | ((typed: Partial<T>) => Partial<T>)): void;
  /** Stops keeping it, and leaves the values on screen while the form closes. */
  forget(): void;
  discard(): void;
}

interface DraftOptions<T> {
  /** A draft that fails this is neither stored nor offered back. */
  isWorthKeeping?: (typed: Partial<T>) => boolean;
  /** What the form starts with, in place of a stored draft. */
  carried?: Partial<T>;
}

type DraftState<T> = Pick<Draft<T>, 'key' | 'typed' | 'restored' | 'attempt'>;

const hasFields = (typed: object) => Object.keys(typed).length > 0;

/**
 * What was typed in a form, kept in the encrypted store so that it outlives
 * the screen. It is undefined until the store has answered.
 */
export function useDraft<T extends object>(
  key: string,
  { isWorthKeeping = hasFields, carried }: DraftOptions<T> = {},
): Draft<T> | undefined {
  const [stored, store] = useLocalValue<Partial<T>>(key);
  const [state, setState] = useState<DraftState<T>>();
  const forgotten = useRef<string>(undefined);

  if (!stored.isPending && state?.key !== key) {
    const waiting = !carried && stored.data;
    const restored = waiting && isWorthKeeping(waiting) ? waiting : undefined;
    setState({ key, typed: carried ?? restored ?? {}, restored, attempt: 0 });
  }

  const keep = useEffectEvent((draft: DraftState<T>) => {
    if (forgotten.current === draft.key) return;
    const kept = isWorthKeeping(draft.typed) ? draft.typed : undefined;
    store(kept);
  });
  useEffect(() => state && keep(state), [state]);

  const change = useCallback<Draft<T>['change']>(
    (fields) =>
      setState((was) => {
        if (!was) return was;
        const changed =
          typeof fields === 'function' ? fields(was.typed) : fields;
        return { ...was, typed: { ...was.typed, ...changed } };
      }),
    [],
  );

  if (state?.key !== key) return undefined;
  return {
    ...state,
    change,
    forget() {
      forgotten.current = key;
      store(undefined);
    },
    discard: () => setState({ key, typed: {}, attempt: state.attempt + 1 }),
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
