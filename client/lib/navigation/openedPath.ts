import { Platform } from 'react-native';

let path: string | undefined;

/** Keeps the page's address before Sign in replaces it. */
export function rememberOpenedPath() {
  if (Platform.OS === 'web') path = location.pathname + location.search;
}

export const openedPath = () => path;

export function forgetOpenedPath() {
  path = undefined;
}
