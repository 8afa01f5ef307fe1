require('@testing-library/react-native').configure({
  asyncUtilTimeout: 20_000,
});

jest.mock('react-native/Libraries/Modal/Modal', () => require('./modal'));
jest.mock('react-native-worklets', () =>
  require('react-native-worklets/lib/module/mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: require('node:crypto').randomUUID,
}));
jest.mock(
  'expo-widgets/build/ExpoWidgets',
  () => require('@/components/widgets/testing/nativeWidgets').ExpoWidgets,
);
jest.mock('react-native-android-widget/lib/commonjs/AndroidWidget', () =>
  require('@/components/widgets/testing/nativeWidgets'),
);
