import type { RecordData } from '../records/kinds';

/** What a receipt says of an expense. A field that can't be read is absent. */
export type ReceiptDraft = Partial<
  Pick<
    RecordData<'expense'>,
    'vendor' | 'date' | 'amount' | 'currency' | 'category'
  >
>;
