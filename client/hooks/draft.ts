import { useEffect, useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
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
