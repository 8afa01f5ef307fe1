import { onTestFinished } from 'vitest';
import { createStorage } from './storage';
import { startTestServer } from './testServer';

/** These clean up when the running test ends. */
export async function storageForTest(options?) {
  const storage = await createStorage(options);
  onTestFinished(storage.remove);
  return storage;
}

export async function serverForTest(options?) {
  const server = await startTestServer(options);
  onTestFinished(server.close);
  return server;
}
