import type { ReceiptDraft } from '@reef/core/receipts/contract';
import { describeError } from '@/lib/api/errors';
import { toast } from '@/lib/feedback/toast';
import { stageMedia } from '@/lib/media/adding';
import { parseReceipt } from '@/lib/receipts/service';
import { useMediaPicker } from './media/useMediaPicker';

export type ScannedExpense = ReceiptDraft & { receiptMediaId: string };

/** Whatever stops the scan, the photo is kept and goes on to manual entry. */
export const useReceiptPicker = (onDraft: (draft: ScannedExpense) => void) =>
  useMediaPicker({
    async onPicked(picked, store) {
      const receiptMediaId = await stageMedia(store, picked);
      let draft: ReceiptDraft = {};
      try {
        draft = await parseReceipt(picked.original);
        toast.success('Check these details against the receipt');
      } catch (error) {
        toast.error(describeError(error));
      }
      onDraft({ ...draft, receiptMediaId });
    },
  });
