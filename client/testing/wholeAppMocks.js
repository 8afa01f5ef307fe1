// Import it first in a test that loads every screen.
jest.mock('expo-notifications', () =>
  require('@/lib/reminders/testing/fakeNotifications'),
);
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('country-to-currency', () => ({}));
jest.mock('expo-network', () => ({
  addNetworkStateListener: () => ({ remove() {} }),
}));
jest.mock('expo-video', () => ({
  VideoView: 'VideoView',
  useVideoPlayer: () => ({ addListener: () => ({ remove() {} }) }),
}));
