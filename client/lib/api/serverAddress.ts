import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'serverAddress';

let address: string = process.env.EXPO_PUBLIC_SERVER_URL ?? '';

/** Empty until the build or the keeper names a server. */
export const getServerAddress = () => address;

export async function loadServerAddress() {
  address = (await AsyncStorage.getItem(KEY)) ?? address;
}

/** Android's release build refuses plain HTTP, which would look like being offline. */
function requireHttps(url: string) {
  if (!__DEV__ && !/^https:/i.test(url)) {
    throw new Error(
      'The server address must start with https://, as phones refuse unencrypted connections.',
    );
  }
}

export function requireServerAddress() {
  if (!address)
    throw new Error(
      'Choose your server first, with the button under this form.',
    );
  requireHttps(address);
}

export async function setServerAddress(typed: string) {
  const trimmed = typed.trim().replace(/\/+$/, '');
  const tidy = typed.includes('://') ? trimmed : `https://${trimmed}`;
  if (!/^https?:\/\/[^\s/?#]+(\/[^\s?#]*)?$/i.test(tidy)) {
    throw new Error('Enter an address such as https://reef.example.com');
  }
  requireHttps(tidy);
  await AsyncStorage.setItem(KEY, tidy);
  address = tidy;
}
