import { createHash, randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import type { MultipartFile } from '@fastify/multipart';
import { LIMITS } from '@reef/core/limits';
import { admitFormat, admitSize } from '@reef/core/media/admission';
import { SIGNATURE_BYTES } from '@reef/core/media/formats';
import { recordId } from '@reef/core/records/fields';
import type { FastifyRequest } from 'fastify';
import { HttpError } from '../http/errors';
import type { IncomingFile } from './incoming';
import { admitToRoom, roomFor } from './room';
import { openSealed, writeSealed } from './sealedFile';
import { makeThumbnail } from './thumbnail';

export interface Upload {
  id: string;
  bytes: number;
  thumbnailBytes: number;
  mimeType: string;
  sha256: string;
  files: { original: IncomingFile; thumbnail?: IncomingFile };
}

// One byte more, so that our own check meets the excess and names the file.
const FORM_LIMITS = {
  fileSize: LIMITS.videoBytes + 1,
  files: 2,
  fields: 20,
  fieldSize: 1024,
};

/** The most that a form holds beside its file: a thumbnail and the fields. */
const FORM_EXTRA_BYTES = LIMITS.photoBytes + 64 * 1024;

const badForm = (message: string) =>
  new HttpError(400, 'invalid_request', message);

/** A failure to read the request is the sender's, not the server's. */
async function* fromSender<T>(source: AsyncIterable<T>) {
  try {
    yield* source;
  } catch (error) {
    throw badForm(`The form can't be read: ${(error as Error).message}`);
  }
}

/** Seals a file as it arrives, and stops at the first rule that it breaks. */
async function sealPart(
  part: MultipartFile,
  file: IncomingFile,
  { leastBytes = 0, room = Infinity } = {},
) {
  const name = part.filename || 'The file';
  const hash = createHash('sha256');
  let head = Buffer.alloc(0);
  let bytes = 0;
  async function* admitted() {
    for await (const piece of fromSender<Buffer>(part.file)) {
      if (head.length < SIGNATURE_BYTES) head = Buffer.concat([head, piece]);
      bytes += piece.length;
      if (bytes >= SIGNATURE_BYTES) {
        const size = Math.max(bytes, leastBytes);
        admitSize(name, admitFormat(name, head).kind, size);
        admitToRoom(size, room);
      }
      hash.update(piece);
      yield piece;
    }
  }
  await writeSealed(file.path, file.key, admitted());
  const format = admitFormat(name, head);
  return { name, file, format, bytes, sha256: hash.digest('hex') };
}

type SealedPart = Awaited<ReturnType<typeof sealPart>>;

async function sealThumbnail({ name, file }: SealedPart, target: IncomingFile) {
  const sealed = await openSealed(file.path, file.key);
  const jpeg = await makeThumbnail(name, () => buffer(sealed.read()));
  await writeSealed(target.path, target.key, [jpeg]);
  return { file: target, bytes: jpeg.length };
}

/**
 * Reads a file under any field name, with an optional `id` and `thumbnail`.
 * Only an `id` that comes first lets a full account repeat an upload.
 */
export async function receiveUpload(
  request: FastifyRequest,
  newFile: () => IncomingFile,
): Promise<Upload> {
  if (!request.isMultipart()) {
    throw badForm('Send the file as multipart/form-data');
  }
  const { account, headers, server } = request;
  const leastBytes = Number(headers['content-length'] ?? 0) - FORM_EXTRA_BYTES;
  let id: string = randomUUID();
  const parts: Partial<Record<'main' | 'still', SealedPart>> = {};
  for await (const part of fromSender(request.parts({ limits: FORM_LIMITS }))) {
    if (part.type === 'file') {
      const role = part.fieldname === 'thumbnail' ? 'still' : 'main';
      if (parts[role]) throw badForm('Send one file at a time');
      const bounds =
        role === 'main'
          ? { leastBytes, room: await roomFor(server.context, account, id) }
          : {};
      parts[role] = await sealPart(part, newFile(), bounds);
    } else if (part.fieldname === 'id') {
      const given = recordId.safeParse(part.value).data;
      if (!given) throw badForm('id: Must be a UUID');
      id = given.toLowerCase();
    }
  }

  const { main, still } = parts;
  if (!main) throw badForm('The form holds no file');
  // The server decodes no video, so the device sends a frame of it.
  const source = [main, still].find((part) => part?.format.kind === 'photo');
  const thumbnail = source && (await sealThumbnail(source, newFile()));
  return {
    id,
    bytes: main.bytes,
    thumbnailBytes: thumbnail?.bytes ?? 0,
    mimeType: main.format.mimeType,
    sha256: main.sha256,
    files: { original: main.file, thumbnail: thumbnail?.file },
  };
}
