import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { DAY } from '@reef/core/time/zoned';
import { SUBJECTS } from '../app/subjects';
import {
  deletion,
  edited,
  iso,
  readingChange,
  tankChange,
} from '../testing/changes';
import { startTestServer } from '../testing/testServer';
import { getRecord, wasDeleted } from './read';
import { latestRecords } from './scan';
import { writeRecords } from './write';

const onRecordsDeleted = vi.fn();
let server, user, tank;
beforeAll(async () => {
  server = await startTestServer({
    subjects: [...SUBJECTS, { name: 'watcher', onRecordsDeleted }],
  });
});
afterAll(() => server.close());
beforeEach(async () => {
  onRecordsDeleted.mockReset();
  user = await server.signUp();
  await user.push((tank = tankChange()));
});

const asWrite = ({ id, type, data }) => ({ kind: type, id, data });
const write = (changes, options?) =>
  writeRecords(server.context, user.account, changes.map(asWrite), options);
const readings = async (query?) =>
  (
    await latestRecords(server.context, user.account, 'reading', {
      most: 99,
      ...query,
    })
  ).reverse();

test('readings are listed by tank and time, without unsealing the rest', async () => {
  const at = (days) =>
    readingChange(tank.id, { takenAt: iso(Date.now() + days * DAY) });
  const [old, recent, future] = [at(-400), at(-2), at(3)];
  await user.push(old);
  await user.push(recent, future, readingChange(randomUUID()));

  const unseal = vi.spyOn(user.account.key, 'unseal');
  const from = Date.parse(recent.data.takenAt);
  const to = Date.parse(future.data.takenAt);
  expect(await readings({ tankId: tank.id, from })).toEqual([
    { id: recent.id, ...recent.data },
    { id: future.id, ...future.data },
  ]);
  expect(
    unseal.mock.calls.filter(([, label]) => label.startsWith('page')),
  ).toHaveLength(1);
  expect(await readings({ from: to })).toMatchObject([{ id: future.id }]);
  expect(await readings()).toHaveLength(4);
});

test('one record is found only under its own kind, until it is deleted', async () => {
  const get = (kind, id) => getRecord(server.context, user.account, kind, id);
  expect(await get('tank', tank.id)).toEqual({ id: tank.id, ...tank.data });
  expect(await get('reading', tank.id)).toBeUndefined();
  expect(await get('tank', 'not an id')).toBeUndefined();
  expect(await wasDeleted(server.context, user.account, tank.id)).toBe(false);
  await user.push(deletion(tank));
  expect(await get('tank', tank.id)).toBeUndefined();
  expect(await wasDeleted(server.context, user.account, tank.id)).toBe(true);
});

test("the server's write beats a stamp from a fast clock, and syncs", async () => {
  await user.push(edited(tank, {}, 60_000));
  expect(await write([edited(tank, { name: 'Renamed' })])).toBe(1);
  expect((await user.pull()).changes).toMatchObject([
    { data: { name: 'Renamed' } },
  ]);
});

test('a write of only new records revives and replaces nothing', async () => {
  const [removed, present, fresh] = [1, 2, 3].map(() => readingChange(tank.id));
  await user.push(removed, present, deletion(removed));
  const again = [removed, edited(present, { value: 1 }), fresh, fresh];
  expect(await write(again, { onlyNew: true })).toBe(1);
  expect(await readings()).toMatchObject([
    { id: present.id, value: 8.2 },
    { id: fresh.id },
  ]);
  await user.push(deletion(tank));
  expect(await write([readingChange(tank.id)])).toBe(0);
});

test("subjects hear of a tank's records and of late arrivals", async () => {
  const [early, late] = [readingChange(tank.id), readingChange(tank.id)];
  await user.push(early);
  await user.push(deletion(tank));
  await user.push(late);
  expect(onRecordsDeleted.mock.calls.map(([, deleted]) => deleted)).toEqual([
    { kind: 'tank', ids: [tank.id] },
    { kind: 'reading', ids: [early.id] },
    { kind: 'reading', ids: [late.id] },
  ]);
});

test('a failure midway undoes the whole push and skips its follow-ups', async () => {
  const followUp = vi.fn();
  onRecordsDeleted.mockImplementation(async (transaction) => {
    transaction.afterCommit(followUp);
    throw new Error('Broken on purpose');
  });
  server.context.log.level = 'silent';
  const reply = await user.post('/sync/push', { changes: [deletion(tank)] });
  expect(reply.status).toBe(500);
  expect(JSON.stringify(reply.body)).not.toContain('on purpose');
  expect(followUp).not.toHaveBeenCalled();
  expect((await user.pull()).changes).toEqual([tank]);
});
