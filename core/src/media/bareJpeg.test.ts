import { expect, it } from 'vitest';
import { bareJpeg } from './bareJpeg';

const segment = (marker, body) =>
  `\xff${marker}\0${String.fromCharCode(body.length + 2)}${body}`;
const bare = (text) => {
  const bytes = bareJpeg(Uint8Array.from(text, (char) => char.charCodeAt(0)));
  return bytes && String.fromCharCode(...bytes);
};

const PROFILE = segment('\xe2', 'ICC_PROFILE\0colours');
const TABLES = segment('\xdb', 'tables');
const SCAN = `${segment('\xda', 'scan')}ab\xff\0cd\xff\xd3ef`;

it('drops all metadata: before, between and after the scans', () => {
  expect(
    bare(
      [
        '\xff\xd8',
        segment('\xe1', 'Exif\0\0home\xff\xd9'),
        segment('\xe1', 'http://ns.adobe.com/xap/1.0/\0home'),
        segment('\xe2', 'MPF\0home'),
        segment('\xed', 'Photoshop 3.0\0home'),
        PROFILE,
        TABLES,
        SCAN,
        segment('\xfe', 'home'),
        SCAN,
        '\xff\xd9',
        'ftypmp42 home',
      ].join(''),
    ),
  ).toBe(`\xff\xd8${PROFILE}${TABLES}${SCAN}${SCAN}\xff\xd9`);
});

it.each([`${TABLES}${SCAN}`, `${TABLES}stray${SCAN}\xff\xd9`, '\xff\xe1\0'])(
  'gives nothing for a damaged file',
  (rest) => expect(bare(`\xff\xd8${rest}`)).toBeUndefined(),
);
