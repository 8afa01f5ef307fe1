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

/**
 * Reruns the queries that read a changed kind. Changes that come during a run
 * wait for the next, so that a long sync can't keep screens from loading.
 */
export function followStore(client: QueryClient, store: RecordStore) {
  let changed = new Set<RecordKind>();
  let running = false;

  async function refresh() {
    running = true;
    while (changed.size > 0) {
      const kinds = changed;
      changed = new Set();
      const predicate = ({ meta }: Query) =>
        !!(meta?.kinds as RecordKind[] | undefined)?.some((kind) =>
          kinds.has(kind),
        );
      // A form must never open on an outdated copy.
      client.removeQueries({
        predicate: (query) =>
          predicate(query) && query.getObserversCount() === 0,
      });
      await client.cancelQueries({ predicate });
      await client.invalidateQueries({ predicate });
    }
    running = false;
  }

  return store.subscribe((kinds) => {
    kinds.forEach((kind) => changed.add(kind));
    if (!running) void refresh();
  });
}
