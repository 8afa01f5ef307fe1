import { PIECE_BYTES, type MediaFile } from '../media/mediaFile';
import { buildFile } from '../media/scratchFiles';
import { http } from './http';

/** Long enough for the largest video on a slow line. */
const UPLOAD_TIMEOUT_MS = 60 * 60_000;

/** Sending the same id again changes nothing on the server. */
export async function uploadMedia(
  id: string,
  { original, thumbnail }: { original: MediaFile; thumbnail?: MediaFile },
  signal: AbortSignal,
) {
  const form = new FormData();
  form.append('id', id);
  form.append('file', original.asFormPart());
  if (thumbnail) form.append('thumbnail', thumbnail.asFormPart());
  await http.post('/media', form, {
    // Without this, axios labels a phone's form as URL-encoded.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    signal,
  });
}

/** Range by range, so that a long video is never in memory at once. */
export async function downloadOriginal(id: string, signal?: AbortSignal) {
  const builder = buildFile();
  let [received, size] = [0, 0];
  try {
    do {
      const { data, headers } = await http.get<ArrayBuffer>(`/media/${id}`, {
        responseType: 'arraybuffer',
        headers: { Range: `bytes=${received}-${received + PIECE_BYTES - 1}` },
        signal,
      });
      builder.append(new Uint8Array(data));
      received += data.byteLength;
      size = Number(String(headers['content-range']).split('/')[1]);
    } while (received < size);
    return builder.finish();
  } catch (error) {
    builder.discard();
    throw error;
  }
}

/** A video that its own device couldn't decode has none. */
export async function downloadThumbnail(id: string, signal?: AbortSignal) {
  const { data, status } = await http.get<ArrayBuffer>(
    `/media/${id}/thumbnail`,
    { responseType: 'arraybuffer', signal },
  );
  if (status === 204) return undefined;
  const builder = buildFile();
  builder.append(new Uint8Array(data));
  return builder.finish();
}
