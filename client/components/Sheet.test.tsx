import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { createContext, use, useState } from 'react';
import { BackHandler, Modal, Text } from 'react-native';
import { Button } from './Button';
import { ErrorBoundary } from './ErrorBoundary';
import { Overlays } from './overlays/Overlays';
import { Sheet } from './Sheet';

const Tank = createContext('');
const TankName = () => <Text>{use(Tank)}</Text>;

function Opener({ title, unsaved = false, children }) {
  const [visible, setVisible] = useState(false);
  return (
    <>
      <Button label={`Open ${title}`} onPress={() => setVisible(true)} />
      <Sheet {...{ visible, title, unsaved }} onClose={() => setVisible(false)}>
        {children}
      </Sheet>
    </>
  );
}

const show = (page) => render(page, { wrapper: Overlays });
async function press(text) {
  const button = await screen.findByText(text);
  await act(async () => fireEvent.press(button));
}
const allGone = () =>
  waitFor(() =>
    expect(
      screen.queryByText('Display', { includeHiddenElements: true }),
    ).toBeNull(),
  );

afterEach(() => jest.restoreAllMocks());

test('"Leave without saving?" closes itself and its sheet, and frees the page', async () => {
  show(
    <Opener title="Target" unsaved>
      <Text>Display</Text>
    </Opener>,
  );
  await press('Open Target');
  expect(screen.queryByText('Open Target')).toBeNull();
  fireEvent.press(screen.getByLabelText('Close'));
  await press('Leave');
  await screen.findByText('Open Target');
  expect(screen.queryByText('Display')).toBeNull();
  await allGone();
});

test("Android's Back closes the top sheet only, which sees its opener's contexts", async () => {
  const listeners = new Set<(...event) => unknown>();
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_, listener) => {
      listeners.add(listener);
      return { remove: () => void listeners.delete(listener) };
    });
  const back = () => act(async () => void [...listeners].at(-1)!());
  const page = (name) => (
    <Tank value={name}>
      <Opener title="Reading">
        <Opener title="Date">
          <TankName />
        </Opener>
      </Opener>
    </Tank>
  );
  show(page('Frag'));
  await press('Open Reading');
  await press('Open Date');
  screen.getByText('Frag');
  screen.rerender(page('Display'));
  screen.getByText('Display');

  await back();
  expect(screen.queryByText('Display')).toBeNull();
  screen.getByText('Open Date');
  await back();
  screen.getByText('Open Reading');
  expect(listeners.size).toBe(0);
  await allGone();
});

test("an error in a sheet is shown by its screen's boundary", async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const Broken = () => {
    throw new Error('No such tank.');
  };
  show(
    <ErrorBoundary>
      <Opener title="Target">
        <Broken />
      </Opener>
    </ErrorBoundary>,
  );
  await press('Open Target');
  await screen.findByText(/No such tank/);
});

test('the stand-in refuses nested Modals', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const nested = (
    <Modal supportedOrientations={['portrait']}>
      <Modal supportedOrientations={['portrait']} />
    </Modal>
  );
  expect(() => render(nested)).toThrow('A second Modal');
});
