import '@/testing/wholeAppMocks';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { useTaskFilter } from '@/hooks/maintenance';
import { addOverdueTask } from '@/lib/maintenance/testing/overdueTask';
import { newId } from '@/lib/store/newId';
import { signInForTest } from '@/testing/session';
import { SignedInApp } from '../SignedInApp';

const { system, resetSystem, tap } = Notifications;

beforeEach(() => {
  resetSystem();
  useTaskFilter.setState({ tankId: undefined });
});

/** Opens the whole app, and waits for it to schedule the named reminder. */
async function openApp(title) {
  const store = signInForTest();
  await addOverdueTask(store);
  const { tankId } = await addOverdueTask(store, {
    name: 'Frag',
    title: 'Scrape glass',
  });
  const productId = newId();
  const plan = {
    tankId,
    productId,
    mlPerDay: 30,
    splits: 1,
    reminder: true,
    active: true,
  };
  await store.write([
    { kind: 'product', id: productId, data: { name: 'Kalk', type: 'kalk' } },
    { kind: 'dosePlan', id: newId(), data: plan },
  ]);
  const app = render(<SignedInApp store={store} />);
  const find = () =>
    system.pending.find(({ content }) => content.title === title);
  await waitFor(() => expect(find()).toBeDefined());
  return { store, app, reminder: find() };
}

test("a task's reminder opens its tank's maintenance", async () => {
  const { reminder } = await openApp('Scrape glass');
  act(() => tap(reminder));
  await screen.findByLabelText('Done: Scrape glass');
  expect(screen.queryByLabelText('Done: Change water')).toBeNull();
});

test("a dose's reminder starts the closed app on its tank's dosing", async () => {
  const { store, app, reminder } = await openApp('Dose Kalk');
  app.unmount();
  tap(reminder);
  render(<SignedInApp store={store} />);
  expect(await screen.findByLabelText('Log dose: Kalk')).toBeTruthy();
});

test("a task's reminder starts the closed app on its tank's maintenance", async () => {
  const { store, app, reminder } = await openApp('Scrape glass');
  app.unmount();
  tap(reminder);
  render(<SignedInApp store={store} />);
  expect(await screen.findByLabelText('Done: Scrape glass')).toBeTruthy();
});
