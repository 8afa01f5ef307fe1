import type { Answers, ImportPlan } from '@reef/core/import/plan';
import { createCatalogue } from '@reef/core/parameters/catalogue';
import { systemClock } from '@reef/core/time/zoned';
import { counted } from '@reef/core/verdict/wording';
import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useState } from 'react';
import { confirm } from '@/lib/feedback/confirm';
import { toast } from '@/lib/feedback/toast';
import {
  readReceipts,
  type ImportReceipt,
} from '@/lib/transfer/importReceipts';
import {
  saveImport,
  undoImport,
  type ImportOrder,
} from '@/lib/transfer/imports';
import { loadEngine } from '@/lib/transfer/loadEngine';
import { findNewReadings, type Destinations } from '@/lib/transfer/newReadings';
import {
  pickSpreadsheet,
  type OpenedFile,
} from '@/lib/transfer/pickSpreadsheet';
import { screenPace } from '@/lib/transfer/screenPace';
import { useAction, useStore, useStoreQuery } from './store';

/** A file's readings are many, so they are neither compared nor kept. */
const LARGE_RESULT = {
  structuralSharing: false,
  gcTime: 0,
  staleTime: Infinity,
  retry: false,
  placeholderData: keepPreviousData,
};

export function usePickedFile() {
  const [progress, setProgress] = useState(0);
  const picking = useMutation({
    gcTime: 0,
    mutationFn: () => pickSpreadsheet(screenPace(setProgress)),
    onSettled: () => setProgress(0),
  });
  return { ...picking, progress };
}

export function useImportPlan(file: OpenedFile, answers: Answers) {
  const store = useStore();
  const [progress, setProgress] = useState(0);
  const query = useQuery({
    ...LARGE_RESULT,
    queryKey: ['importPlan', file.id, answers],
    async queryFn({ signal }) {
      const { planImport } = await loadEngine();
      const catalogue = createCatalogue(await store.list('parameterDef'));
      const context = { ...systemClock(), catalogue };
      return planImport(
        file.sheets,
        answers,
        context,
        screenPace(setProgress, signal),
      );
    },
  });
  return { query, progress };
}

/** `planKey` changes whenever the plan does. */
export function useNewReadings(
  plan: ImportPlan,
  planKey: unknown,
  destinations: Destinations,
) {
  const store = useStore();
  return useQuery({
    ...LARGE_RESULT,
    queryKey: ['importNews', planKey, [...destinations]],
    queryFn: ({ signal }) =>
      findNewReadings(
        store,
        plan.readings,
        destinations,
        systemClock().timeZone,
        screenPace(undefined, signal),
      ),
  });
}

const RECEIPTS = ['importReceipts'];

/** This device's latest imports, less those whose tanks are gone. */
export const useImportReceipts = () =>
  useStoreQuery(['tank'], RECEIPTS, async (store) => {
    const tanks = await store.list('tank');
    return (await readReceipts(store)).filter(({ tankIds }) =>
      tanks.some(({ id }) => tankIds.includes(id)),
    );
  });

function useRefreshReceipts() {
  const client = useQueryClient();
  return () => client.invalidateQueries({ queryKey: ['store', ...RECEIPTS] });
}

export function useSaveImport() {
  const [progress, setProgress] = useState(0);
  const refresh = useRefreshReceipts();
  const saving = useAction(async (order: ImportOrder, store) => {
    const receipt = await saveImport(
      store,
      order,
      systemClock(),
      screenPace(setProgress),
    );
    await refresh();
    return receipt;
  });
  return { ...saving, progress };
}

export function useUndoImport() {
  const refresh = useRefreshReceipts();
  return useAction(async (receipt: ImportReceipt, store) => {
    const agreed = await confirm({
      title: 'Undo this import?',
      message: `This removes the ${counted(receipt.readings, 'reading')} that ${receipt.fileName} added, with any changes you made to them${receipt.replaced ? `, and brings back the ${receipt.replaced.toLocaleString('en')} that it replaced` : ''}. Nothing else is touched.`,
      confirmLabel: 'Remove readings',
      destructive: true,
    });
    if (!agreed) return;
    await undoImport(store, receipt);
    await refresh();
    toast.success('Import undone');
  });
}
