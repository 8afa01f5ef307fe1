import { safeFileName, type OutgoingFile } from './outgoingFile';

const DOWNLOAD_START_MS = 60_000;

/** Downloads the file. */
export async function shareFile({ name, mimeType, content }: OutgoingFile) {
  const blob = new Blob([content as BlobPart], { type: mimeType });
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = safeFileName(name);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
}
