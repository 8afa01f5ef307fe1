import { act, render } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { refreshEveryLink } from '@/lib/controllers/service';
import { useSyncStatus } from '@/lib/sync/status';
import { signInForTest } from '@/testing/session';
import { RefreshOnOpen } from './RefreshOnOpen';

jest.mock('@/lib/controllers/service', () => ({
  refreshEveryLink: jest.fn(async () => {}),
}));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});
afterEach(() => jest.useRealTimers());

it('refreshes on opening, and on a return after some minutes', () => {
  const listen = jest.spyOn(AppState, 'addEventListener');
  signInForTest({ premium: true });
  render(<RefreshOnOpen />);
  const [, onChange] = listen.mock.lastCall;

  onChange('active');
  expect(refreshEveryLink).toHaveBeenCalledTimes(1);
  jest.advanceTimersByTime(5 * 60_000);
  onChange('active');
  expect(refreshEveryLink).toHaveBeenCalledTimes(2);
});

it('waits for a connection', () => {
  signInForTest({ premium: true });
  useSyncStatus.setState({ online: false });
  render(<RefreshOnOpen />);
  expect(refreshEveryLink).not.toHaveBeenCalled();
  act(() => useSyncStatus.setState({ online: true }));
  expect(refreshEveryLink).toHaveBeenCalledTimes(1);
});

it('asks nothing for a free account', () => {
  signInForTest({ premium: false });
  render(<RefreshOnOpen />);
  expect(refreshEveryLink).not.toHaveBeenCalled();
});
