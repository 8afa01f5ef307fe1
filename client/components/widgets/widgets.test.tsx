import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import appConfig from '@/app.json';
import { addOverdueTask } from '@/lib/maintenance/testing/overdueTask';
import { useSession } from '@/lib/session/session';
import palette from '@/lib/theme/palette.json';
import { renderScreen } from '@/testing/renderScreen';
import { signInForTest } from '@/testing/session';
import { showOnWidget } from './homeWidget';
import './startWidget';
import { drawWidget, iosTimeline } from './testing/homeScreen';
import { WidgetPanel } from './WidgetPanel';
import { WidgetUpdater } from './WidgetUpdater';

jest.mock('expo-notifications', () =>
  require('@/lib/reminders/testing/fakeNotifications'),
);

const DAY = 86_400_000;
const LONG = 'Take the return pump apart and soak it in citric acid '.repeat(2);

const entry = (lines, count = lines.length, from = 0) => ({
  from,
  headline: `${count || 'Nothing'} due today`,
  count,
  lines,
});

/** All that is kept outside the encrypted store. */
const keptInTheClear = async () =>
  Platform.OS === 'ios'
    ? JSON.stringify(iosTimeline())
    : String(await AsyncStorage.getItem('widgetTimeline'));

test('draws before the app has given it anything', async () => {
  expect((await drawWidget()).texts[0]).toBe('Due today');
});

test('says when nothing is due', async () => {
  await showOnWidget([entry([])]);
  expect((await drawWidget()).texts).toEqual(['Nothing due today']);
});

test('cuts long titles to a line, and counts the tasks that do not fit', async () => {
  await showOnWidget([entry([LONG, 'B', 'C', 'D', 'E', 'F', 'G', 'H'], 30)]);
  expect(await drawWidget()).toMatchObject({
    texts: ['30 due today', LONG, 'B', 'C', '+27 more'],
    lineLimits: [1, 1, 1, 1],
  });
});

test.each(['light', 'dark'])('takes the %s colours', async (scheme) => {
  await showOnWidget([entry(['Glass'])]);
  const { background } = await drawWidget({ scheme });
  expect(background.toUpperCase()).toBe(palette[scheme].card);
});

test('turns to the next day without the app', async () => {
  const now = Date.now();
  await showOnWidget([entry([]), entry(['Glass'], 1, now + DAY)]);
  expect((await drawWidget({ now })).texts).toEqual(['Nothing due today']);
  expect((await drawWidget({ now: now + DAY })).texts).toEqual([
    '1 due today',
    'Glass',
  ]);
});

test('opens Maintenance on a tap', async () => {
  await showOnWidget([entry([])]);
  expect((await drawWidget()).url).toBe(
    `${appConfig.expo.scheme}://maintenance`,
  );
});

test('holds tasks only while it is switched on and someone is signed in', async () => {
  const store = signInForTest();
  await addOverdueTask(store);
  const holdsTask = (holds) =>
    waitFor(async () =>
      expect((await keptInTheClear()).includes('Change water')).toBe(holds),
    );
  renderScreen(store, () => (
    <>
      <WidgetUpdater />
      <WidgetPanel />
    </>
  ));
  await waitFor(async () =>
    expect(await keptInTheClear()).toContain('Turn on the widget'),
  );
  await holdsTask(false);

  for (const isOn of [true, false, true]) {
    fireEvent.press(screen.getByRole('switch'));
    await holdsTask(isOn);
  }
  act(() => useSession.setState({ status: 'signedOut' }));
  await holdsTask(false);
});
