import { waitFor } from '@testing-library/react-native';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { TEST_USER } from '@/testing/session';
import { fakeAdapter } from '../api/testing/fakeAdapter';
import { tank } from '../store/testing/writes';

const mockSecrets = new Map();
let mockFolder;

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (name) => mockSecrets.get(name) ?? null,
  setItemAsync: async (name, value) => void mockSecrets.set(name, value),
  deleteItemAsync: async (name) => void mockSecrets.delete(name),
}));
jest.mock('expo-file-system', () => ({
  File: class {
    constructor(folder, name) {
      this.exists = require('node:fs').existsSync(
        require('node:url').fileURLToPath(`${folder}/${name}`),
      );
    }
  },
}));
jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: mockFolder,
  openDatabaseAsync: async (file) =>
    require('../store/testing/betterSqlite').connect(`${mockFolder}/${file}`),
  deleteDatabaseAsync: async (file) =>
    require('node:fs').rmSync(`${mockFolder}/${file}`),
}));
jest.mock('expo-crypto', () => ({
  getRandomBytes: require('node:crypto').randomBytes,
  randomUUID: require('node:crypto').randomUUID,
}));
jest.mock('../sync/scheduler', () => ({ startSync: () => () => {} }));

const CREDENTIALS = { email: TEST_USER.email, password: 'coral-and-clownfish' };
let server;

function answer({ url, data, headers }) {
  if (!server.reachable) return undefined;
  server.calls.push(url);
  if (url === '/auth/logout') return [204];
  if (url === '/account') {
    const isValid = headers.Authorization === `Bearer access-${server.issued}`;
    return isValid ? [200, server.user] : [401];
  }
  if (url === '/auth/refresh') {
    if (server.refreshStatus) return [server.refreshStatus, server.refusal];
    if (JSON.parse(data).refreshToken !== server.refreshToken) return [401];
  }
  server.refreshToken = `refresh-${++server.issued}`;
  const { refreshToken, user, issued } = server;
  return [
    200,
    { accessToken: `access-${issued}`, refreshToken, storeKey: '', user },
  ];
}

/** The app after a cold start: fresh modules over the same files. */
async function launch() {
  jest.resetModules();
  await require('../api/serverAddress').setServerAddress(
    'https://reef.example.com',
  );
  require('../api/http').http.defaults.adapter = fakeAdapter(answer);
  return {
    ...require('./actions'),
    state: require('./session').useSession.getState,
  };
}

async function signedInWithTank() {
  const app = await launch();
  await app.signIn(CREDENTIALS);
  await app.state().store.write([tank()]);
  return app;
}

beforeEach(() => {
  mockSecrets.clear();
  mockFolder = mkdtempSync(`${tmpdir()}/reef-session-`);
  server = { reachable: true, issued: 0, user: TEST_USER, calls: [] };
});
afterEach(() => rmSync(mockFolder, { recursive: true }));

test('a first start asks for a sign-in', async () => {
  const app = await launch();
  await app.resumeSession();
  expect(app.state()).toEqual({ status: 'signedOut', copies: [] });
});

test('an offline start has the records and the last known Premium', async () => {
  const first = await signedInWithTank();
  server.user = { ...TEST_USER, premium: true };
  await first.refreshUser();
  server.reachable = false;

  const app = await launch();
  await app.resumeSession();
  await expect(app.refreshUser()).rejects.toThrow('Network Error');

  expect(app.state()).toMatchObject({
    status: 'signedIn',
    user: { premium: true },
  });
  expect(await app.state().store.list('tank')).toHaveLength(1);
});

test('requests that meet an expired token share one refresh', async () => {
  const app = await signedInWithTank();
  server.issued++;
  await Promise.all([app.refreshUser(), app.refreshUser(), app.refreshUser()]);
  expect(server.calls.filter((url) => url === '/auth/refresh')).toHaveLength(1);
  expect(mockSecrets.get('refreshToken')).toBe(server.refreshToken);
});

test('a server fault during a refresh signs nobody out', async () => {
  const app = await signedInWithTank();
  Object.assign(server, { issued: 9, refreshStatus: 503 });
  await expect(app.refreshUser()).rejects.toThrow();
  expect(app.state().status).toBe('signedIn');
});

test('a refused refresh returns to Sign in and keeps what is pending', async () => {
  const app = await signedInWithTank();
  Object.assign(server, { issued: 9, refreshToken: 'another' });
  await expect(app.refreshUser()).rejects.toThrow('session has ended');
  await waitFor(() => expect(app.state().notice).toMatch('Sign in again'));

  await app.signIn(CREDENTIALS);
  expect(await app.state().store.list('tank')).toMatchObject([
    { sync: 'pending' },
  ]);
});

test('the records of a session that the server has lost open after a restart', async () => {
  const first = await signedInWithTank();
  Object.assign(server, { issued: 9, refreshToken: 'another' });
  await expect(first.refreshUser()).rejects.toThrow();
  await waitFor(() => expect(first.state().status).toBe('signedOut'));

  const app = await launch();
  await app.resumeSession();
  await app.openCopy(app.state().copies[0]);
  server.calls = [];
  expect(await app.state().store.list('tank')).toHaveLength(1);
  await expect(app.refreshUser()).rejects.toThrow('Sign in again');
  await app.signOut();
  expect(server.calls).toEqual([]);
  expect(app.state().copies).toHaveLength(1);

  await app.signIn(CREDENTIALS);
  await app.signOut();
  expect(app.state().copies).toEqual([]);
});

test('a reinstall, which keeps only the keychain, offers no copy', async () => {
  const first = await signedInWithTank();
  Object.assign(server, { issued: 9, refreshToken: 'another' });
  await expect(first.refreshUser()).rejects.toThrow();
  await waitFor(() => expect(first.state().copies).toHaveLength(1));
  for (const file of readdirSync(mockFolder)) rmSync(`${mockFolder}/${file}`);

  const app = await launch();
  await app.resumeSession();
  expect(app.state()).toMatchObject({ status: 'signedOut', copies: [] });
});

test('a wiped account is erased from the phone', async () => {
  const app = await signedInWithTank();
  Object.assign(server, {
    issued: 9,
    refreshStatus: 401,
    refusal: { ended: { reason: 'account_wiped' } },
  });
  await expect(app.refreshUser()).rejects.toThrow();
  await waitFor(() => expect(readdirSync(mockFolder)).toEqual([]));
  expect(app.state()).toMatchObject({
    notice: expect.stringContaining('was deleted'),
    copies: [],
  });
});

test('signing out takes away an Undo that is still showing', async () => {
  const app = await signedInWithTank();
  const { toast, useToast } = require('../feedback/toast');
  toast.undoable('Test deleted', async () => {});
  await app.signOut();
  expect(useToast.getState().current).toBeUndefined();
});

test("signing out works offline, and the next account sees none of the first's records", async () => {
  const app = await signedInWithTank();
  server.reachable = false;
  await app.signOut();
  expect(mockSecrets.has('refreshToken')).toBe(false);

  server.reachable = true;
  server.user = { ...TEST_USER, id: '00000000-0000-4000-8000-000000000002' };
  await app.signIn(CREDENTIALS);
  expect(await app.state().store.list('tank')).toEqual([]);
});

test('files restored without their key give way to a new store', async () => {
  await signedInWithTank();
  mockSecrets.clear();
  const app = await launch();
  await app.signIn(CREDENTIALS);
  expect(await app.state().store.list('tank')).toEqual([]);
});

test('signing out can erase the store', async () => {
  const app = await signedInWithTank();
  await app.signOut({ records: 'erased' });
  expect(readdirSync(mockFolder)).toEqual([]);
});
