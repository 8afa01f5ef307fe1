import { randomUUID } from 'node:crypto';
import { fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Image } from 'react-native';
import { openHeld } from '@/lib/media/holdings';
import { buildFile } from '@/lib/media/scratchFiles';
import { jpegStill } from '@/lib/media/stills';
import { renderScreen } from '@/testing/renderScreen';
import { signInForTest } from '@/testing/session';
import { PhotosScreen } from './PhotosScreen';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('@/lib/media/stills', () => ({ jpegStill: jest.fn() }));

const bytesOf = (text) => Uint8Array.from(text, (char) => char.charCodeAt(0));
const JPEG = '\xff\xd8\xff as picked';
const CONVERTED = '\xff\xd8\xff converted';

function picked(name, content) {
  const file = new File(Paths.cache, `${randomUUID()}-${name}`);
  file.create();
  file.write(bytesOf(content));
  return { assets: [{ uri: file.uri, name, fileName: name }] };
}

const tankId = randomUUID();
let store;
const press = async (name) =>
  fireEvent.press(await screen.findByRole('button', { name }));
const photoIs = (width, height) =>
  jest
    .spyOn(Image, 'getSize')
    .mockImplementation((_, done) => done(width, height));

async function storedOriginal() {
  await screen.findByRole('button', { name: /^Photo, / });
  const [{ id }] = await store.list('media', { tankId });
  const file = await openHeld(store, id, 'original');
  return String.fromCharCode(...(await file.read(0, file.size)));
}

beforeEach(async () => {
  photoIs(4000, 3000);
  jpegStill.mockImplementation(async () => {
    const builder = buildFile();
    builder.append(bytesOf(CONVERTED));
    return builder.finish();
  });
  store = signInForTest();
  const data = {
    name: 'Display',
    volumeLiters: 300,
    createdAt: new Date().toISOString(),
  };
  await store.write([{ kind: 'tank', id: tankId, data }]);
  renderScreen(store, PhotosScreen, { tankId });
  await press('Add photo or video');
});

it('keeps what the camera took, byte for byte', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({
    granted: true,
  });
  ImagePicker.launchCameraAsync.mockResolvedValue(picked('a.jpg', JPEG));
  await press('Take a photo');
  expect(await storedOriginal()).toBe(JPEG);
});

it.each([
  [
    'Take a photo',
    'requestCameraPermissionsAsync',
    /Camera access is turned off/,
  ],
  [
    'Choose from library',
    'requestMediaLibraryPermissionsAsync',
    /Photo access is turned off/,
  ],
])(
  'explains when "%s" is denied, and offers a file',
  async (source, ask, explanation) => {
    ImagePicker[ask].mockResolvedValue({ granted: false });
    getDocumentAsync.mockResolvedValue(picked('a.jpg', JPEG));
    await press(source);
    expect(await screen.findByText(explanation)).toBeTruthy();
    await press('Choose a file');
    expect(await storedOriginal()).toBe(JPEG);
  },
);

it('turns HEIC into JPEG', async () => {
  getDocumentAsync.mockResolvedValue(picked('a.heic', '\0\0\0\x18ftypheic'));
  await press('Choose a file');
  expect(await storedOriginal()).toBe(CONVERTED);
});

it('refuses a photo of too many pixels by name', async () => {
  photoIs(16_320, 12_240);
  getDocumentAsync.mockResolvedValue(picked('vast.jpg', JPEG));
  await press('Choose a file');
  expect(
    await screen.findByText(/“vast.jpg” is over the limit of 100 megapixels/),
  ).toBeTruthy();
  expect(await store.list('media')).toEqual([]);
});
