import { cpSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { edited } from '../testing/changes';
import { signUpAt } from '../testing/client';
import { serverForTest, storageForTest } from '../testing/forTest';

// What each layout of the database held. Never make one again: a migration has to open it.
const FIXTURES = ['0.1', 'with-commits'];

test.each(FIXTURES)(
  'data stored as %s opens, reads and takes edits',
  async (layout) => {
    const fixture = (name) =>
      new URL(`fixtures/${layout}/${name}`, import.meta.url);
    const known = JSON.parse(readFileSync(fixture('contents.json'), 'utf8'));
    const { env } = await storageForTest({ embedded: true });
    cpSync(fixture('data'), env.DATA_DIR, { recursive: true });
    const server = await serverForTest({
      env: { ...env, MASTER_KEY: known.masterKey },
    });

    const user = await signUpAt(() => server.url, {
      email: known.user.email,
      route: '/auth/login',
    });
    expect(user.session).toMatchObject({
      user: known.user,
      storeKey: known.storeKey,
    });
    expect((await user.pull()).changes).toEqual(known.changes);
    expect(
      await server.context.db
        .selectFrom('accounts')
        .select(['recordCount', 'recordBytes'])
        .execute(),
    ).toEqual([
      {
        recordCount: known.changes.length,
        recordBytes: expect.toSatisfy((bytes) => bytes > 0),
      },
    ]);
    const photo = await user.get(`/media/${known.photo.id}`);
    expect(photo.bytes.toString('base64')).toBe(known.photo.base64);

    const reading = edited(
      known.changes.find(({ data }) => data?.takenAt),
      { value: 8.6 },
    );
    await user.push(reading);
    expect((await user.pull(known.cursor)).changes).toEqual([reading]);
  },
);
