import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { useAgenda } from '@/hooks/maintenance';
import { addOverdueTask } from '@/lib/maintenance/testing/overdueTask';
import { useSession } from '@/lib/session/session';
import { renderScreen } from '@/testing/renderScreen';
import { signInForTest } from '@/testing/session';
import { TaskList } from '../maintenance/TaskList';
import { ReminderScheduler } from './ReminderScheduler';
import { RemindersPanel } from './RemindersPanel';

jest.mock('expo-notifications', () =>
  require('@/lib/reminders/testing/fakeNotifications'),
);

const { system, resetSystem } = Notifications;
const NOT_ASKED = { granted: false, canAskAgain: true };
const DAY = 86_400_000;

function Parts() {
  return (
    <>
      <ReminderScheduler />
      <RemindersPanel />
      <TaskList items={useAgenda().due} />
    </>
  );
}

async function storeWithOverdueTask() {
  const store = signInForTest();
  await addOverdueTask(store);
  return store;
}

const pendingCount = (count) =>
  waitFor(() => expect(system.pending).toHaveLength(count), {
    timeout: 20_000,
  });

const daysToFirst = () => (system.pending[0].trigger.date - Date.now()) / DAY;

beforeEach(() => void resetSystem());

test('Done moves the reminders on, and the switch cancels them', async () => {
  renderScreen(await storeWithOverdueTask(), Parts);
  await pendingCount(64);
  expect(system.pending[0].content.title).toBe('Change water');
  expect(daysToFirst()).toBeLessThan(1.1);

  fireEvent.press(await screen.findByLabelText('Done: Change water'));
  await waitFor(() => expect(daysToFirst()).toBeGreaterThan(6), {
    timeout: 20_000,
  });
  await pendingCount(64);

  fireEvent.press(screen.getByRole('switch'));
  await pendingCount(0);
});

test('the first reminder asks for permission, then is scheduled', async () => {
  resetSystem({ permission: NOT_ASKED });
  renderScreen(await storeWithOverdueTask(), Parts);
  await pendingCount(64);
  expect(system.timesAsked).toBe(1);
});

test('after a refusal the task is still due in the app, and Settings says why', async () => {
  resetSystem({
    permission: NOT_ASKED,
    answer: { granted: false, canAskAgain: false },
  });
  renderScreen(await storeWithOverdueTask(), Parts);
  await screen.findByText('Open settings', {}, { timeout: 20_000 });
  await screen.findByText(/days overdue/);
  expect(system.pending).toEqual([]);
});

test('closing the app keeps the reminders, and signing out cancels them', async () => {
  const store = await storeWithOverdueTask();
  const first = renderScreen(store, Parts);
  await pendingCount(64);
  first.unmount();
  await act(async () => {});
  expect(system.pending).toHaveLength(64);

  const second = renderScreen(store, Parts);
  await screen.findByText(/days overdue/);
  useSession.setState({ status: 'signedOut' }, true);
  second.unmount();
  await pendingCount(0);
});
