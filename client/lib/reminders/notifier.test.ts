import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { notifier } from './notifier';

jest.mock('expo-notifications', () => require('./testing/fakeNotifications'));

const { system, resetSystem, tap } = Notifications;
const LATER = Date.parse('2099-03-03T04:00Z');

const reminder = (title, at = LATER) => ({
  at,
  title,
  body: 'Due in Display',
  about: 'task',
  tankId: 'tank',
});

const pendingTitles = () => system.pending.map(({ content }) => content.title);

beforeEach(() => void resetSystem());

test('a reminder is scheduled for its instant, on a channel that exists', async () => {
  await notifier.replaceAll([reminder('Past', 1), reminder('Water change')]);
  expect(pendingTitles()).toEqual(['Water change']);
  const { trigger } = system.pending[0];
  expect(trigger).toMatchObject({ type: 'date', date: LATER });
  expect(system.channels).toEqual(
    Platform.OS === 'android' ? [trigger.channelId] : [],
  );
});

test('overlapping changes leave only the last set pending', async () => {
  await Promise.all([
    notifier.replaceAll([reminder('Old 1'), reminder('Old 2')]),
    notifier.replaceAll([reminder('New')]),
  ]);
  expect(pendingTitles()).toEqual(['New']);
});

test('a failure is reported and does not block the next change', async () => {
  Notifications.scheduleNotificationAsync.mockRejectedValueOnce(
    new Error('Refused'),
  );
  await expect(notifier.replaceAll([reminder('A')])).rejects.toThrow('Refused');
  await notifier.replaceAll([reminder('B')]);
  expect(pendingTitles()).toEqual(['B']);
});

test('a refusal is told apart from a question not yet asked', async () => {
  resetSystem({
    permission: { granted: false, canAskAgain: true },
    answer: { granted: false, canAskAgain: false },
  });
  expect(await notifier.permission()).toBe('askable');
  expect(await notifier.askPermission()).toBe('denied');
});

test('the tap that started the app is reported once', () => {
  const data = { about: 'dose', tankId: 'tank' };
  tap({ content: { data } });
  const listener = jest.fn();
  notifier.onOpened(listener)();
  notifier.onOpened(listener)();
  expect(listener.mock.calls).toEqual([[data]]);
});
