import AsyncStorage from '@react-native-async-storage/async-storage';
import { newId } from '../store/newId';

const KEY = 'deviceId';

/** Lets the server tell this device from a stranger who guesses passwords. */
export async function deviceId() {
  const known = await AsyncStorage.getItem(KEY);
  if (known) return known;
  const fresh = newId();
  // A full disk must not stop sign-in.
  await Promise.allSettled([AsyncStorage.setItem(KEY, fresh)]);
  return fresh;
}
