import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'serverAddress';

let address: string = process.env.EXPO_PUBLIC_SERVER_URL ?? '';

/** Empty until the build or the keeper names a server. */
export const getServerAddress = () => address;

export async function loadServerAddress() {
  address = (await AsyncStorage.getItem(KEY)) ?? address;
}

export async function setServerAddress(typed: string) {
  const tidy = typed.trim().replace(/\/+$/, '');
  if (!/^https?:\/\/[^\s/?#]+(\/[^\s?#]*)?$/i.test(tidy)) {
    throw new Error('Enter an address such as https://reef.example.com');
  }
  await AsyncStorage.setItem(KEY, tidy);
  address = tidy;
}
