import { Platform } from 'react-native';

let path =
  Platform.OS === 'web' ? location.pathname + location.search : undefined;

/** The address that the page was opened at, kept through the sign-in. */
export const openedPath = () => path;

export function forgetOpenedPath() {
  path = undefined;
}
