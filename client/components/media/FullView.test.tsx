import { act, screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '@/testing/renderScreen';
import { signInForTest } from '@/testing/session';
import { FullView } from './FullView';

let mockListeners;

jest.mock('expo-video', () => ({
  VideoView: 'VideoView',
  useVideoPlayer: () => ({
    addListener(event, listener) {
      mockListeners[event] = listener;
      return { remove() {} };
    },
  }),
}));

it.each([
  ['statusChange', { status: 'readyToPlay' }, { status: 'error' }],
  [
    'sourceLoad',
    { availableVideoTracks: [{ isSupported: true }] },
    { availableVideoTracks: [{ isSupported: false }] },
  ],
])(
  "says so when %s shows that a video can't be played",
  async (event, good, bad) => {
    mockListeners = {};
    renderScreen(signInForTest(), () => (
      <FullView file={{ uri: 'file:///reef.mp4' }} kind="video" label="Video" />
    ));
    await waitFor(() => expect(mockListeners).toHaveProperty(event));
    await act(async () => mockListeners[event](good));
    expect(screen.queryByText(/can't be played/)).toBeNull();
    await act(async () => mockListeners[event](bad));
    expect(screen.getByText(/can't be played/)).toBeTruthy();
  },
);
