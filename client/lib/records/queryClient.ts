import type { RecordKind } from '@reef/core/records/kinds';
import { type Query, QueryClient } from '@tanstack/react-query';
import type { RecordStore } from '../store/recordStore';

export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      // The store is on the device, so being offline must pause nothing.
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnWindowFocus: false,
      },
      mutations: { networkMode: 'always' },
    },
  });

const latestRerun = new WeakMap<QueryClient, Promise<void>>();

/** Resolves once the queries show every change that was made before the call. */
export const queriesRefreshed = async (client: QueryClient) =>
  latestRerun.get(client);

async function rerun(client: QueryClient, changed: Set<RecordKind>) {
  const predicate = ({ meta }: Query) =>
    !!(meta?.kinds as RecordKind[] | undefined)?.some((kind) =>
      changed.has(kind),
    );
  // A form must never open on an outdated copy.
  client.removeQueries({
    predicate: (query) => predicate(query) && query.getObserversCount() === 0,
  });
  await client.cancelQueries({ predicate });
  await client.invalidateQueries({ predicate });
}

/**
 * Reruns the queries that read a changed kind. Changes that come during a run
 * wait for the next, so that a long sync can't keep screens from loading.
 */
export function followStore(client: QueryClient, store: RecordStore) {
  let waiting: Set<RecordKind> | undefined;
  return store.subscribe((kinds) => {
    if (waiting) return kinds.forEach((kind) => waiting?.add(kind));
    const changed = (waiting = new Set(kinds));
    latestRerun.set(
      client,
      queriesRefreshed(client).then(() => {
        waiting = undefined;
        return rerun(client, changed);
      }),
    );
  });
}
