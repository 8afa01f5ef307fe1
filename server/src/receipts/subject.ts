import { buffer } from 'node:stream/consumers';
import multipart from '@fastify/multipart';
import { LIMITS } from '@reef/core/limits';
import { receiptDraftSchema } from '@reef/core/receipts/contract';
import { HOUR, localDate } from '@reef/core/time/zoned';
import type { FastifyRequest } from 'fastify';
import type { Subject } from '../app/context';
import { spendAttempt } from '../auth/rateLimit';
import { HttpError } from '../http/errors';
import { requirePremium } from '../premium/gate';
import { createQueue } from './queue';
import { scanReceipt } from './scanner';

const QUEUE_PLACES = 4;
const SCANS_AN_HOUR = 120;

/** The form's first file, whatever its field is called. It is never stored. */
async function photoIn(request: FastifyRequest) {
  const limits = { fileSize: LIMITS.photoBytes, fields: 10, fieldSize: 1024 };
  const noPhoto = (): never => {
    const message = 'Send the photo as a file in multipart/form-data';
    throw new HttpError(400, 'invalid_request', message);
  };
  const { file } = (await request.file({ limits }).catch(noPhoto)) ?? noPhoto();
  // The plugin's `toBuffer` can miss that a file was cut off at the limit.
  const photo = await buffer(file).catch(noPhoto);
  if (!file.truncated) return photo;
  const message = `A photo can be at most ${LIMITS.photoBytes / 2 ** 20} MB`;
  throw new HttpError(413, 'too_large', message);
}

export const receiptsSubject: Subject = {
  name: 'receipts',
  async routes(api, context) {
    await api.register(multipart);
    const inTurn = createQueue(QUEUE_PLACES);

    api.post(
      '/receipts/parse',
      {
        onRequest: requirePremium('receiptScan'),
        schema: {
          summary: 'Read a draft expense from a photo; 422 if there is none',
          consumes: ['multipart/form-data'],
          response: { 200: receiptDraftSchema },
        },
      },
      async (request) => {
        await spendAttempt(context, {
          key: `receipt scans ${request.account.id}`,
          max: SCANS_AN_HOUR,
          windowMs: HOUR,
        });
        const photo = await photoIn(request);
        return inTurn(() =>
          scanReceipt(photo, localDate(context.now(), 'UTC')),
        );
      },
    );
  },
};
