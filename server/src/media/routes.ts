import { Readable } from 'node:stream';
import multipart from '@fastify/multipart';
import { MediaRefusal, storagePathOf } from '@reef/core/media/admission';
import { recordId } from '@reef/core/records/fields';
import parseRange from 'range-parser';
import * as z from 'zod';
import type { Api, Context } from '../app/context';
import { HttpError } from '../http/errors';
import type { Variant } from './folders';
import { withIncomingFiles } from './incoming';
import { openMedia, storeUpload } from './library';
import { receiveUpload } from './receive';

const REFUSAL_STATUS = { unsupported: 415, too_large: 413, damaged: 422 };

const DOWNLOADS: { url: string; variant: Variant; summary: string }[] = [
  {
    url: '/media/:id',
    variant: 'original',
    summary: 'Get a photo or video, or a byte range of it',
  },
  {
    url: '/media/:id/thumbnail',
    variant: 'thumbnail',
    summary: 'Get its JPEG thumbnail; 204 for a video that has none',
  },
];

/** Undefined means the whole file, which HTTP allows for any form of range. */
function byteRange(header = '', size: number) {
  const ranges = parseRange(size, header);
  if (typeof ranges !== 'number')
    return ranges.type === 'bytes' && ranges.length === 1
      ? ranges[0]
      : undefined;
  // The library finds no room for more final bytes than the file has.
  if (ranges === -2 || /^bytes=-[1-9]/.test(header)) return undefined;
  throw new HttpError(416, 'bad_range', `The file has ${size} bytes`, {
    'content-range': `bytes */${size}`,
  });
}

export async function mediaRoutes(api: Api, context: Context) {
  await api.register(multipart);

  api.post(
    '/media',
    {
      schema: {
        summary: "Upload a file, with an optional id and a video's thumbnail",
        consumes: ['multipart/form-data'],
        response: { 200: z.object({ id: recordId, storagePath: z.string() }) },
      },
    },
    (request) =>
      withIncomingFiles(context, async (newFile) => {
        const upload = await receiveUpload(request, newFile);
        await storeUpload(context, request.account, upload);
        return { id: upload.id, storagePath: storagePathOf(upload.id) };
      }).catch((error: unknown) => {
        // A browser reads no answer until all of its body has been taken.
        request.raw.unpipe().resume();
        if (!(error instanceof MediaRefusal)) throw error;
        const { reason, message } = error;
        throw new HttpError(REFUSAL_STATUS[reason], reason, message);
      }),
  );

  for (const { url, variant, summary } of DOWNLOADS) {
    api.get(
      url,
      { schema: { summary, params: z.object({ id: recordId }) } },
      async ({ account, params, headers }, reply) => {
        const id = params.id.toLowerCase();
        const file = await openMedia(context, account, id, variant);
        if (!file) return reply.code(204).send();
        const range = byteRange(headers.range, file.size);
        const { start, end } = range ?? { start: 0, end: file.size - 1 };
        if (range) {
          reply
            .code(206)
            .header('content-range', `bytes ${start}-${end}/${file.size}`);
        }
        return reply
          .type(file.mimeType)
          .header('accept-ranges', 'bytes')
          .header('content-length', end - start + 1)
          .send(Readable.from(file.read(start, end), { objectMode: false }));
      },
    );
  }
}
