import { randomUUID } from 'node:crypto';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Image } from 'react-native';
import { ReturnToPicker } from '@/components/media/ReturnToPicker';
import { Overlays } from '@/components/overlays/Overlays';
import { StoreProvider } from '@/components/StoreProvider';
import { openHeld } from '@/lib/media/holdings';
import { buildFile } from '@/lib/media/scratchFiles';
import { jpegStill } from '@/lib/media/stills';
import { device } from '@/testing/fakeImagePicker';
import { renderScreen } from '@/testing/renderScreen';
import { signInForTest } from '@/testing/session';
import { PhotosScreen } from './PhotosScreen';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => require('@/testing/fakeImagePicker'));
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
  Object.assign(device, { allowsCamera: true, endsApp: false });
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
  Object.assign(device, picked('a.jpg', JPEG));
  await press('Take a photo');
  expect(await storedOriginal()).toBe(JPEG);
});

it('explains when the camera is denied, and offers a file', async () => {
  device.allowsCamera = false;
  getDocumentAsync.mockResolvedValue(picked('a.jpg', JPEG));
  await press('Take a photo');
  expect(await screen.findByText(/Camera access is turned off/)).toBeTruthy();
  await press('Choose a file');
  expect(await storedOriginal()).toBe(JPEG);
});

it('takes several from the library, though access to photos is refused', async () => {
  device.assets = ['a.jpg', 'b.jpg'].flatMap(
    (name) => picked(name, JPEG).assets,
  );
  await press('Choose from library');
  expect(await screen.findByText('2 files added')).toBeTruthy();
  expect(await store.list('media', { tankId })).toHaveLength(2);
});

it('returns with the photo when Android has ended the app behind the camera', async () => {
  Object.assign(device, picked('a.jpg', JPEG), { endsApp: true });
  await press('Take a photo');
  await waitFor(() => expect(device.pending).toBeTruthy());
  screen.unmount();

  const Stack = createNativeStackNavigator();
  const Home = () => null;
  render(
    <StoreProvider store={store}>
      <NavigationContainer>
        <Stack.Navigator
          layout={({ children }) => (
            <>
              {children}
              <ReturnToPicker />
            </>
          )}
        >
          <Stack.Screen name="Home" component={Home} />
          <Stack.Screen name="Tested" component={PhotosScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </StoreProvider>,
    { wrapper: Overlays },
  );
  expect(await storedOriginal()).toBe(JPEG);
});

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
