import { useNavigation } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { describeError } from '@/lib/api/errors';
import { toast } from '@/lib/feedback/toast';
import { stageMedia, unstageMedia } from '@/lib/media/adding';
import { editScans, type Scan, waitingScans } from '@/lib/receipts/scans';
import { parseReceipt } from '@/lib/receipts/service';
import { useGo, useRouteTankId } from './navigation';
import { useMediaPicker } from './picking';
import { useAction, useStore, useStoreQuery } from './store';

export const useWaitingScans = () =>
  useStoreQuery(['media'], ['scans'], waitingScans);

function useEditScans() {
  const store = useStore();
  const client = useQueryClient();
  return async (edit: (scans: Scan[]) => Scan[]) => {
    await editScans(store, edit);
    await client.invalidateQueries({ queryKey: ['store', 'scans'] });
  };
}

/** Its photo goes too, unless an expense has it by now. */
export function useForgetScan() {
  const edit = useEditScans();
  return useAction(async (mediaId: string, store) => {
    await edit((scans) => scans.filter((scan) => scan.mediaId !== mediaId));
    await unstageMedia(store, mediaId);
  });
}

/**
 * What has become of a receipt, read afresh each time that its form opens: the
 * browser's Forward reopens the address of one that was saved or discarded.
 */
export function useReceiptOnOpening(mediaId?: string) {
  const store = useStore();
  return useQuery({
    queryKey: ['receipt', mediaId],
    queryFn: async () => ({
      scan: (await waitingScans(store)).find(
        (scan) => scan.mediaId === mediaId,
      ),
      expenseId: mediaId && (await store.get('media', mediaId))?.expenseId,
    }),
    staleTime: 'static',
    gcTime: 0,
  });
}

/** Whatever stops the scan, the photo is kept and goes on to manual entry. */
export function useReceiptPicker() {
  const tankId = useRouteTankId();
  const navigation = useNavigation();
  const go = useGo();
  const edit = useEditScans();
  return useMediaPicker({
    async onPicked(picked, store) {
      const mediaId = await stageMedia(store, picked);
      let problem: string | undefined;
      const draft = await parseReceipt(picked.original).catch((error) => {
        problem = describeError(error);
        return {};
      });
      await edit((scans) => [...scans, { mediaId, tankId, draft }]);

      // A scan is slow, and the keeper may be in another form by now.
      if (!navigation.isFocused()) {
        return toast.success('Your receipt is waiting in Expenses');
      }
      if (problem) toast.error(problem);
      else toast.success('Check these details against the receipt');
      go.to('ExpenseForm', { tankId, receiptMediaId: mediaId });
    },
  });
}
