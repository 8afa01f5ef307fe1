import { act, screen, waitFor } from '@testing-library/react-native';
import { LinearGradient } from 'expo-linear-gradient';
import { RefreshControl, Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { useServerInfo } from '@/lib/api/serverInfo';
import { setRoundRunner, useSyncStatus } from '@/lib/sync/status';
import { renderScreen } from '@/testing/renderScreen';
import { signInForTest } from '@/testing/session';
import { DemoBanner } from './DemoBanner';
import { Screen } from './Screen';

const NOTCHED = { top: 59, bottom: 34, left: 0, right: 0 };

async function show(props = {}) {
  renderScreen(signInForTest(), () => (
    <SafeAreaInsetsContext value={NOTCHED}>
      <DemoBanner />
      <Screen title="Equipment" {...props}>
        <Text>Skimmer</Text>
      </Screen>
    </SafeAreaInsetsContext>
  ));
  await screen.findByText('Skimmer');
}

const control = () => screen.UNSAFE_getByType(RefreshControl).props;

test('a pull spins until a round of sync ends, and says if it failed', async () => {
  let finish;
  setRoundRunner(() => new Promise((resolve) => (finish = resolve)));
  await show();
  act(() => void control().onRefresh());
  expect(control().refreshing).toBe(true);
  await act(async () => {
    useSyncStatus.setState({ online: false });
    finish();
  });
  await waitFor(() => expect(control().refreshing).toBe(false));
  await screen.findByText(/can't be reached/);
});

test('a form does not pull', async () => {
  await show({ narrow: true });
  expect(screen.UNSAFE_queryByType(RefreshControl)).toBeNull();
});

test.each([
  [false, 59],
  [true, 0],
])(
  'with demo %s, the header leaves %i points for the status bar',
  async (demo, room) => {
    useServerInfo.setState({ demo });
    await show();
    expect(screen.UNSAFE_getByType(LinearGradient).props.style.paddingTop).toBe(
      room,
    );
  },
);
