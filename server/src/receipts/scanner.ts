import { LIMITS } from '@reef/core/limits';
import { HttpError } from '../http/errors';
import { readText } from './ocr';
import { prepareForOcr } from './photo';
import { draftFromText } from './text/draft';

const unreadable = (why: string) =>
  new HttpError(422, 'unreadable', `${why} Enter the expense by hand.`);

async function prepare(photo: Buffer) {
  try {
    return await prepareForOcr(photo);
  } catch {
    throw unreadable(
      `That file isn't a photo that can be opened, or is over ${LIMITS.photoPixels / 1e6} megapixels.`,
    );
  }
}

export async function scanReceipt(
  photo: Buffer,
  today: string,
  timeLimitMs = 40_000,
) {
  const prepared = await prepare(photo);
  const signal = AbortSignal.timeout(timeLimitMs);
  const text = await readText(prepared, signal).catch((error) => {
    throw signal.aborted
      ? unreadable(
          `The photo wasn't read within ${timeLimitMs / 1000} seconds.`,
        )
      : error;
  });
  const draft = draftFromText(text, today);
  if (!draft) throw unreadable('No total or date could be read in that photo.');
  return draft;
}
