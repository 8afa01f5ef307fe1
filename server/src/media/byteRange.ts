import { HttpError } from '../http/errors';

/** Undefined means the whole file: HTTP lets us ignore any other form. */
export function byteRange(header: string | undefined, size: number) {
  const [, first, last] = /^bytes=(\d*)-(\d*)$/.exec(header ?? '') ?? [];
  if (!first && !last) return undefined;
  const start = first ? Number(first) : Math.max(0, size - Number(last));
  const end = first && last ? Math.min(Number(last), size - 1) : size - 1;
  if (start <= end) return { start, end };
  throw new HttpError(416, 'bad_range', `The file has ${size} bytes`, {
    'content-range': `bytes */${size}`,
  });
}
