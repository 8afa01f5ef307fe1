import type { RecordKind } from '@reef/core/records/kinds';
import {
  keepPreviousData,
  replaceEqualDeep,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { createContext, use, useCallback, useRef } from 'react';
import { describeError } from '@/lib/api/errors';
import { toast } from '@/lib/feedback/toast';
import { queriesRefreshed } from '@/lib/records/queryClient';
import type { RecordStore } from '@/lib/store/recordStore';

export const StoreContext = createContext<RecordStore | undefined>(undefined);

export function useStore() {
  const store = use(StoreContext);
  if (!store) throw new Error('No account is signed in.');
  return store;
}

/** Reads from the store, and again whenever a record of `kinds` changes. */
export function useStoreQuery<T>(
  kinds: RecordKind[],
  key: unknown[],
  read: (store: RecordStore) => Promise<T>,
  { enabled = true, keepPrevious = false } = {},
) {
  const store = useStore();
  return useQuery({
    queryKey: ['store', ...key],
    queryFn: () => read(store),
    meta: { kinds },
    staleTime: Infinity,
    enabled,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
}

interface Afterwards<Result> {
  onSuccess?: (result: Result) => void;
  onSettled?: () => void;
}

/**
 * A mutation whose failure is always shown. It ends, and `then` runs, once the
 * queries show what it wrote. The same call while it runs does nothing.
 */
export function useAction<Input = void, Result = void>(
  act: (input: Input, store: RecordStore) => Promise<Result>,
  then?: (result: Result, input: Input) => void,
) {
  const store = useStore();
  const client = useQueryClient();
  const mutation = useMutation({
    async mutationFn(input: Input) {
      const result = await act(input, store);
      await queriesRefreshed(client);
      return result;
    },
    onSuccess: (result, input) => void then?.(result, input),
    onError: (error) => toast.error(describeError(error)),
  });
  const { mutateAsync } = mutation;
  const running = useRef<{ input: Input }>(undefined);
  // The library would drop the callbacks of a row that the write has removed.
  const mutate = useCallback(
    (input: Input, { onSuccess, onSettled }: Afterwards<Result> = {}) => {
      const last = running.current;
      if (last && replaceEqualDeep(last.input, input) === last.input) return;
      const call = (running.current = { input });
      void mutateAsync(input)
        .then(onSuccess, () => {})
        .finally(() => {
          if (running.current === call) running.current = undefined;
          onSettled?.();
        });
    },
    [mutateAsync],
  );
  return { ...mutation, mutate };
}

/** A value that stays on this device. It is null when unset. */
export function useLocalValue<T>(key: string) {
  const client = useQueryClient();
  const query = useStoreQuery(
    [],
    ['local', key],
    async (store) => (await store.getLocal<T>(key)) ?? null,
  );
  const { mutate } = useAction((value: T | undefined, store) =>
    store.setLocal(key, value),
  );
  const set = (value: T | undefined) => {
    client.setQueryData(['store', 'local', key], value ?? null);
    mutate(value);
  };
  return [query, set] as const;
}
