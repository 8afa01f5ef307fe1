import { signIn } from '../session/actions';
import { requestPasswordReset } from './account';
import { getServerAddress, setServerAddress } from './serverAddress';

beforeEach(() => jest.replaceProperty(globalThis, '__DEV__', false));
afterEach(() => jest.restoreAllMocks());

test('with no server chosen, Sign in says so', async () => {
  const email = 'keeper@example.com';
  await expect(signIn({ email, password: 'x' })).rejects.toThrow(
    'Choose your server first',
  );
  await expect(requestPasswordReset(email)).rejects.toThrow(
    'Choose your server first',
  );
});

test('a release build refuses plain HTTP, typed now or stored before', async () => {
  await expect(setServerAddress('HTTP://192.168.1.5:3000')).rejects.toThrow(
    'must start with https://',
  );
  jest.replaceProperty(globalThis, '__DEV__', true);
  await setServerAddress('http://192.168.1.5:3000');
  jest.replaceProperty(globalThis, '__DEV__', false);
  await expect(
    signIn({ email: 'keeper@example.com', password: 'x' }),
  ).rejects.toThrow('must start with https://');
});

test('an address is taken as people type it', async () => {
  await setServerAddress(' reef.example.com/ ');
  expect(getServerAddress()).toBe('https://reef.example.com');
  await expect(setServerAddress('my reef')).rejects.toThrow('Enter an address');
});
