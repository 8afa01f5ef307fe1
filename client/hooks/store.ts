import type { RecordKind } from '@reef/core/records/kinds';
import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { createContext, use } from 'react';
import { describeError } from '@/lib/api/errors';
import { toast } from '@/lib/feedback/toast';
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

/** A mutation whose failure is always shown. */
export function useAction<Input = void, Result = void>(
  act: (input: Input, store: RecordStore) => Promise<Result>,
) {
  const store = useStore();
  return useMutation({
    mutationFn: (input: Input) => act(input, store),
    onError: (error) => toast.error(describeError(error)),
  });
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
