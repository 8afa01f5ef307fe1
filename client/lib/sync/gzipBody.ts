import { gzipSync, strToU8 } from 'fflate';

/** The body for a request that says `Content-Encoding: gzip`. */
export const gzipBody = (text: string): ArrayBufferLike | string =>
  gzipSync(strToU8(text), { level: 1 }).buffer;
