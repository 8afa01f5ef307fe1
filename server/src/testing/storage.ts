import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

async function administer(statement: string) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Empty folders, and an empty database when TEST_DATABASE_URL is set. */
export async function createStorage({ embedded = false } = {}) {
  const folder = await mkdtemp(join(tmpdir(), 'reef-test-'));
  const database =
    POSTGRES_URL && !embedded && `reef_${randomUUID().replaceAll('-', '')}`;
  if (database) await administer(`create database ${database}`);
  return {
    folder,
    env: {
      HOST: '127.0.0.1',
      PORT: '0',
      DATA_DIR: join(folder, 'data'),
      CONFIG_DIR: join(folder, 'config'),
      MASTER_KEY: randomBytes(32).toString('base64'),
      DATABASE_URL: database ? new URL(`/${database}`, POSTGRES_URL).href : '',
    },
    async remove() {
      if (database) await administer(`drop database ${database} with (force)`);
      await rm(folder, { recursive: true, force: true });
    },
  };
}
