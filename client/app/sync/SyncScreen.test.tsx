import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { asChange, reading, START, tank } from '@/lib/store/testing/writes';
import { useSyncStatus } from '@/lib/sync/status';
import { renderScreen } from '@/testing/renderScreen';
import { signInForTest } from '@/testing/session';
import { SyncScreen } from './SyncScreen';

const display = tank();
const error = { code: 'account_full', message: 'The account is full' };
const press = async (name) =>
  fireEvent.press(await screen.findByRole('button', { name }));

const reasonGoes = () =>
  waitFor(() => expect(screen.queryAllByText(error.message).length).toBe(0));

async function showRefused(...writes) {
  const store = signInForTest();
  await store.replica.applyPage({
    changes: [asChange(display, START)],
    cursor: 'c',
  });
  await store.write(writes);
  for await (const sent of store.replica.pending()) {
    await store.replica.acknowledge(
      sent,
      sent.map(({ id }) => ({ id, status: 'rejected', error })),
    );
  }
  useSyncStatus.setState({ failed: writes.length });
  renderScreen(store, SyncScreen);
  return store;
}

test('a refused reading shows its reason, and Retry queues it again', async () => {
  const store = await showRefused(reading(display.id));
  expect(await screen.findByText(error.message)).toBeTruthy();
  await press('Retry Alkalinity 8.2 dKH');
  await reasonGoes();
  expect(await store.replica.counts()).toEqual({ pending: 1, failed: 0 });
});

test('Discard says what will be left, and does nothing until confirmed', async () => {
  const store = await showRefused(tank('Renamed', display.id));
  await press('Discard Renamed');
  expect(await screen.findByText(/goes back to the version/)).toBeTruthy();
  expect(await store.failures()).toHaveLength(1);
  fireEvent.press(screen.getAllByText('Discard').at(-1));
  await reasonGoes();
  expect(await store.list('tank')).toMatchObject([{ name: 'Display 300L' }]);
});

test('a first sync that is cut off shows how far it came', async () => {
  await showRefused();
  const progress = { direction: 'receiving', done: 5_000, total: 12_000 };
  act(() => useSyncStatus.setState({ online: false, progress }));
  expect(await screen.findByText('5,000 of 12,000')).toBeTruthy();
  expect(screen.getByText(/^Paused/)).toBeTruthy();
});
