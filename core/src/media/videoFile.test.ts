import { describe, expect, it } from 'vitest';
import { detectFormat } from './formats';
import { inspectVideo } from './videoFile';

const inspect = (bytes) =>
  inspectVideo(
    {
      size: bytes.length,
      read: async (start, end) => bytes.subarray(start, end),
    },
    detectFormat(bytes),
  );
const hex = (text) => Buffer.from(text.replaceAll(' ', ''), 'hex');

function box(type, body) {
  const bytes = Buffer.concat([Buffer.from(`....${type}`), body]);
  bytes.writeUInt32BE(bytes.length);
  return bytes;
}

const TYPE = box('ftyp', Buffer.from('isom'));
const INDEX = box('moov', box('mvhd', hex('00000000 e3f33340 00000000')));
const PACKETS = box('mdat', Buffer.alloc(20));
const LONG_PACKETS = hex('00000001 6d646174 0000000000000014 00000000');
const EBML = hex('1a45dfa3 82 0000');

describe.each([
  ['an MP4 with its index first', [TYPE, INDEX, PACKETS]],
  ['an MP4 with its index last', [TYPE, PACKETS, INDEX]],
  ['an MP4 with 64-bit sizes', [TYPE, LONG_PACKETS, INDEX]],
  ['a WebM', [EBML, hex('18538067 4014'), Buffer.alloc(20)]],
])('%s', (_, parts) => {
  const bytes = Buffer.concat(parts);

  it('is whole, also with a trailer', async () => {
    for (const trailer of ['', 'a trailer of the camera']) {
      const file = Buffer.concat([bytes, Buffer.from(trailer)]);
      expect((await inspect(file)).isWhole).toBe(true);
    }
  });

  it('is not whole wherever it is cut', async () => {
    for (let size = 12; size < bytes.length; size += 1) {
      expect(await inspect(bytes.subarray(0, size))).toEqual({
        isWhole: false,
      });
    }
  });
});

it('takes a live WebM recording, which states no size', async () => {
  const live = Buffer.concat([EBML, hex('18538067 01ffffffffffffff 00')]);
  expect((await inspect(live)).isWhole).toBe(true);
});

it('reads when an MP4 was filmed', async () => {
  const { filmedAt } = await inspect(Buffer.concat([TYPE, INDEX, PACKETS]));
  expect(filmedAt).toBe(Date.parse('2025-03-09T12:00:00Z'));
});
