const [START_OF_IMAGE, END_OF_IMAGE, START_OF_SCAN] = [0xd8, 0xd9, 0xda];

const COMMENT = 0xfe;

const isApplication = (marker: number) => marker >= 0xe0 && marker <= 0xef;

/** Of the applications' segments, those that say how to show the colours. */
const COLOUR_SEGMENT = /^(\xe0..JFIF\0|\xe2..ICC_PROFILE\0|\xee..Adobe)/s;

/** An EXIF segment whose one tag is the orientation. */
// prettier-ignore
const orientationSegment = (orientation: number) => Uint8Array.of(
  0xff, 0xe1, 0, 34, 0x45, 0x78, 0x69, 0x66, 0, 0,
  0x4d, 0x4d, 0, 42, 0, 0, 0, 8, 0, 1,
  0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0,
  0, 0, 0, 0,
);

/** Within a scan, 0xff is followed only by 0 or by a restart marker. */
function endOfScan(jpeg: Uint8Array, from: number) {
  let at = jpeg.indexOf(0xff, from);
  while (at >= 0 && (jpeg[at + 1] === 0 || jpeg[at + 1]! >> 3 === 0xd0 >> 3)) {
    at = jpeg.indexOf(0xff, at + 2);
  }
  return at < 0 ? jpeg.length : at;
}

/**
 * The same picture, not coded again, with no metadata but its colour profile
 * and orientation. What follows the picture goes too: a motion photo's video
 * and a gain map each carry a position of their own. Undefined if it is damaged.
 */
export function bareJpeg(jpeg: Uint8Array, orientation = 1) {
  const kept: Uint8Array[] = [Uint8Array.of(0xff, START_OF_IMAGE)];
  if (orientation > 1) kept.push(orientationSegment(orientation));

  for (let at = 2; jpeg[at + 1] !== END_OF_IMAGE;) {
    if (jpeg[at] !== 0xff || at + 4 > jpeg.length) return undefined;
    const marker = jpeg[at + 1]!;
    const next = at + 2 + jpeg[at + 2]! * 256 + jpeg[at + 3]!;
    const end = marker === START_OF_SCAN ? endOfScan(jpeg, next) : next;
    const head = String.fromCharCode(...jpeg.subarray(at + 1, at + 16));
    const isMetadata = marker === COMMENT || isApplication(marker);
    if (!isMetadata || COLOUR_SEGMENT.test(head)) {
      kept.push(jpeg.subarray(at, end));
    }
    at = end;
  }
  kept.push(Uint8Array.of(0xff, END_OF_IMAGE));

  const bare = new Uint8Array(kept.reduce((sum, part) => sum + part.length, 0));
  let length = 0;
  for (const part of kept) {
    bare.set(part, length);
    length += part.length;
  }
  return bare;
}
