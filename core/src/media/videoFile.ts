import type { MediaFormat } from './formats';

interface Readable {
  size: number;
  /** `end` is not included. */
  read(start: number, end: number): Promise<Uint8Array>;
}

interface VideoFacts {
  /** False for a file whose copy or download stopped part way. */
  isWhole: boolean;
  /** Epoch milliseconds. */
  filmedAt?: number;
}

const MP4_EPOCH = Date.UTC(1904, 0, 1);

const bigEndian = (bytes: Uint8Array) =>
  bytes.reduce((value, byte) => value * 256 + byte, 0);

/** The boxes of an MP4 or QuickTime file that lie side by side in a span. */
async function boxesIn(file: Readable, from: number, to: number) {
  const boxes = [];
  for (let start = from; start + 8 <= to;) {
    const head = await file.read(start, Math.min(to, start + 16));
    const stated = bigEndian(head.subarray(0, 4));
    const isLong = stated === 1;
    const size = isLong ? bigEndian(head.subarray(8)) : stated || to - start;
    if (size < 8) break;
    const type = String.fromCharCode(...head.subarray(4, 8));
    boxes.push({ type, body: start + (isLong ? 16 : 8), end: start + size });
    start += size;
  }
  return boxes;
}

async function inspectMp4(file: Readable): Promise<VideoFacts> {
  // Some cameras leave padding or a trailer of their own after these.
  const boxes = (await boxesIn(file, 0, file.size)).filter(({ type }) =>
    ['moov', 'moof', 'mdat'].includes(type),
  );
  const index = boxes.find(({ type }) => type === 'moov');
  if (!index || boxes.length < 2 || boxes.some(({ end }) => end > file.size)) {
    return { isWhole: false };
  }
  const header = (await boxesIn(file, index.body, index.end)).find(
    ({ type }) => type === 'mvhd',
  );
  if (!header) return { isWhole: false };
  const fields = await file.read(header.body, header.body + 12);
  const seconds = bigEndian(fields.subarray(4, fields[0] === 1 ? 12 : 8));
  return { isWhole: true, filmedAt: MP4_EPOCH + seconds * 1000 };
}

/** A header and then one segment, each a four-byte id and a size of varying length. */
async function inspectWebm(file: Readable): Promise<VideoFacts> {
  let end = 0;
  for (let element = 0; element < 2; element += 1) {
    if (end + 12 > file.size) return { isWhole: false };
    const [first = 0, ...rest] = await file.read(end + 4, end + 12);
    const length = Math.clz32(first) - 23;
    const size = Uint8Array.of(
      first & (0xff >> length),
      ...rest.slice(0, length - 1),
    );
    // A live recording doesn't know its size, and writes all ones.
    if (bigEndian(size) >= 2 ** (7 * length) - 1) return { isWhole: true };
    end += 4 + length + bigEndian(size);
  }
  return { isWhole: end <= file.size };
}

/** Reads only a few headers, and needs no decoder. */
export const inspectVideo = (file: Readable, { extension }: MediaFormat) =>
  extension === 'webm' ? inspectWebm(file) : inspectMp4(file);
