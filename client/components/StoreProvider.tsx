import { SETTINGS_ID } from '@reef/core/records/settings';
import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { useServerTime } from '@/hooks/clock';
import { useRecord, useRecords } from '@/hooks/records';
import { StoreContext } from '@/hooks/store';
import { useCurrentTank } from '@/hooks/tanks';
import { useRecentReadings } from '@/hooks/verdicts';
import { createQueryClient, followStore } from '@/lib/records/queryClient';
import type { RecordStore } from '@/lib/store/recordStore';

/** Holds screens back until units, targets and alert settings are known, so none flashes wrong. */
function Preloaded({ children }: { children: ReactNode }) {
  const [isOpen, setOpen] = useState(false);
  const queries = [
    useServerTime(),
    useRecord('settings', SETTINGS_ID),
    useRecords('parameterDef'),
    useRecords('tankTarget'),
    useRecords('alertSetting'),
  ];
  const tanks = useCurrentTank();
  // Home is then drawn once, with its values. Only the first read is waited for.
  const readings = useRecentReadings(isOpen ? undefined : tanks.tank?.id);
  const failure = queries.find((query) => query.error)?.error;
  if (failure) throw failure;
  if (
    readings.isLoading ||
    [...queries, tanks].some(({ isPending }) => isPending)
  )
    return null;
  if (!isOpen) setOpen(true);
  return children;
}

/** Each store gets its own cache, so nothing passes between accounts. */
export function StoreProvider({
  store,
  children,
}: {
  store: RecordStore;
  children: ReactNode;
}) {
  const [client] = useState(createQueryClient);
  useEffect(() => followStore(client, store), [client, store]);
  useEffect(() => () => client.clear(), [client]);
  return (
    <StoreContext value={store}>
      <QueryClientProvider client={client}>
        <Preloaded>{children}</Preloaded>
      </QueryClientProvider>
    </StoreContext>
  );
}
