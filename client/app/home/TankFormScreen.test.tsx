import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { newId } from '@/lib/store/newId';
import { renderScreen } from '@/testing/renderScreen';
import { signInForTest } from '@/testing/session';
import { TankFormScreen } from './TankFormScreen';

jest.useFakeTimers();

const tank = {
  name: 'Display',
  volumeLiters: 300,
  createdAt: '2026-01-01T00:00:00Z',
};
const save = () =>
  fireEvent.press(screen.getByRole('button', { name: 'Save tank' }));

async function openTank() {
  const store = signInForTest();
  const id = newId();
  await store.write([{ kind: 'tank', id, data: tank }]);
  renderScreen(store, TankFormScreen, { tankId: id });
  await screen.findByDisplayValue('Display');
  return { store, id };
}

test('a cleared field stays cleared, and is refused by name', async () => {
  const { store, id } = await openTank();
  fireEvent.changeText(screen.getByLabelText('Name'), '');
  save();
  await screen.findByText('Enter a name');
  expect(screen.getByLabelText('Name').props.value).toBe('');
  expect(await store.get('tank', id)).toMatchObject(tank);
});

test("an edit keeps another device's change to a field that was left alone", async () => {
  const { store, id } = await openTank();
  fireEvent.changeText(screen.getByLabelText('Volume'), '310,5');
  await store.write([{ kind: 'tank', id, data: { ...tank, name: 'Lagoon' } }]);
  save();
  await screen.findByText('Tank saved: Lagoon');
  expect(await store.get('tank', id)).toMatchObject({
    name: 'Lagoon',
    volumeLiters: 310.5,
  });
});

test('a failed save is shown, and what was typed stays', async () => {
  const { store } = await openTank();
  store.write = () => Promise.reject(new Error('Not saved: the disk is full.'));
  fireEvent.changeText(screen.getByLabelText('Name'), 'Lagoon');
  save();
  await screen.findByText('Not saved: the disk is full.');
  expect(screen.getByDisplayValue('Lagoon')).toBeOnTheScreen();
});

test('a draft comes back, and can be discarded', async () => {
  const { store, id } = await openTank();
  fireEvent.changeText(screen.getByLabelText('Name'), 'Lagoon');
  const draft = () => store.getLocal(`draft:tank:${id}`);
  await waitFor(async () =>
    expect(await draft()).toEqual({ id, changes: { name: 'Lagoon' } }),
  );
  screen.unmount();
  renderScreen(store, TankFormScreen, { tankId: id });
  await screen.findByDisplayValue('Lagoon');

  fireEvent.press(screen.getByRole('button', { name: 'Discard' }));
  await screen.findByDisplayValue('Display');
  await waitFor(async () => expect(await draft()).toBeUndefined());
});
