import { createCipheriv, createDecipheriv } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { stat, writeFile } from 'node:fs/promises';

// Chunks are sealed one by one with AES-256-GCM, so that a byte range costs
// only the chunks that it touches. Nonces are counted: one key, one file.
export const CHUNK_BYTES = 64 * 1024;
const TAG_BYTES = 16;
const SEALED_CHUNK_BYTES = CHUNK_BYTES + TAG_BYTES;

type Bytes = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

export const sealedSize = (bytes: number) =>
  bytes + Math.ceil(bytes / CHUNK_BYTES) * TAG_BYTES;

/** Holds the chunk's place, so a reordered or shortened file won't open. */
function nonce(index: number, isLast: boolean) {
  const bytes = Buffer.alloc(12);
  bytes.writeUInt32BE(index);
  bytes[11] = Number(isLast);
  return bytes;
}

/** Cuts a stream into equal pieces. The last may be short, or the only one. */
async function* cut(source: Bytes, size: number) {
  let held = Buffer.alloc(0);
  for await (const bytes of source) {
    held = Buffer.concat([held, bytes]);
    for (; held.length > size; held = held.subarray(size)) {
      yield { piece: held.subarray(0, size), isLast: false };
    }
  }
  yield { piece: held, isLast: true };
}

/** Resolves once the file is on the disk. No plain text is ever written. */
export async function writeSealed(
  path: string,
  key: Uint8Array,
  source: Bytes,
) {
  async function* sealed() {
    let index = 0;
    for await (const { piece, isLast } of cut(source, CHUNK_BYTES)) {
      const cipher = createCipheriv('aes-256-gcm', key, nonce(index++, isLast));
      yield Buffer.concat([
        cipher.update(piece),
        cipher.final(),
        cipher.getAuthTag(),
      ]);
    }
  }
  await writeFile(path, sealed(), { mode: 0o600, flush: true });
}

export async function openSealed(path: string, key: Uint8Array) {
  const sealedBytes = (await stat(path)).size;
  const chunks = Math.ceil(sealedBytes / SEALED_CHUNK_BYTES);
  const size = sealedBytes - chunks * TAG_BYTES;
  const offsetOf = (index: number) => index * SEALED_CHUNK_BYTES;

  /** Both ends are included, as in an HTTP range. */
  async function* read(start = 0, end = size - 1) {
    let index = Math.floor(start / CHUNK_BYTES);
    const source = createReadStream(path, {
      start: offsetOf(index),
      end: offsetOf(Math.floor(end / CHUNK_BYTES) + 1) - 1,
    });
    for await (const { piece } of cut(source, SEALED_CHUNK_BYTES)) {
      const decipher = createDecipheriv(
        'aes-256-gcm',
        key,
        nonce(index, index === chunks - 1),
        { authTagLength: TAG_BYTES },
      ).setAuthTag(piece.subarray(-TAG_BYTES));
      const plain = decipher.update(piece.subarray(0, -TAG_BYTES));
      decipher.final();
      const at = index++ * CHUNK_BYTES;
      yield plain.subarray(Math.max(0, start - at), end - at + 1);
    }
  }

  return { size, read };
}
