import type { ReceiptDraft } from '@reef/core/receipts/contract';
import { describeError } from '@/lib/api/errors';
import { toast } from '@/lib/feedback/toast';
import { stageMedia } from '@/lib/media/adding';
import { parseReceipt } from '@/lib/receipts/service';
import { useMediaPicker } from './media';
import { useLocalValue } from './store';

/** It reaches the form through the encrypted store: a browser remembers URLs. */
export const useLastScan = () =>
  useLocalValue<{ mediaId: string; draft: ReceiptDraft }>('lastReceiptScan');

/** Whatever stops the scan, the photo is kept and goes on to manual entry. */
export function useReceiptPicker(onScanned: (mediaId: string) => void) {
  const [, setLastScan] = useLastScan();
  return useMediaPicker({
    async onPicked(picked, store) {
      const mediaId = await stageMedia(store, picked);
      try {
        setLastScan({ mediaId, draft: await parseReceipt(picked.original) });
        toast.success('Check these details against the receipt');
      } catch (error) {
        toast.error(describeError(error));
      }
      onScanned(mediaId);
    },
  });
}
