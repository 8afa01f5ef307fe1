import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

/** Calls back when the app returns to the front or the network changes. */
export function onWakeUp(listener: () => void) {
  const subscriptions = [
    AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    }),
    addNetworkStateListener(listener),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
