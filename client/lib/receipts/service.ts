import type { ReceiptDraft } from '@reef/core/receipts/contract';
import { http } from '../api/http';
import type { MediaFile } from '../media/mediaFile';

/** The upload, a wait in the server's queue, and the scan. */
const SCAN_TIMEOUT_MS = 3 * 60_000;

export async function parseReceipt(photo: MediaFile) {
  const form = new FormData();
  form.append('file', photo.asFormPart());
  const { data } = await http.post<ReceiptDraft>('/receipts/parse', form, {
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: SCAN_TIMEOUT_MS,
  });
  return data;
}
