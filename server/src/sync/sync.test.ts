import { gzipSync } from 'node:zlib';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import {
  change,
  deletion,
  edited,
  iso,
  manyReadings,
  readingChange,
  tankChange,
} from '../testing/changes';
import { startTestServer } from '../testing/testServer';

let server, user, tank;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  user = await server.signUp();
  tank = tankChange();
  await user.push(tank);
});

const statuses = (results) => results.map((result) => result.status);
const live = ({ changes }) => changes.filter((item) => !item.deleted);

test('a pull returns what was pushed, then only what is new', async () => {
  const first = await user.pull();
  expect(first.changes).toEqual([tank]);
  const reading = readingChange(tank.id);
  expect(await user.push(reading)).toEqual([
    { id: reading.id, status: 'applied' },
  ]);
  const second = await user.pull(first.cursor);
  expect(second.changes).toEqual([reading]);
  expect((await user.pull(second.cursor)).changes).toEqual([]);
});

test('the later stamp wins, and a tie keeps what the server has', async () => {
  const later = edited(tank, { name: 'Later' }, 10);
  const results = await user.push(
    later,
    edited(tank, { name: 'Earlier' }, 5),
    edited(tank, { name: 'Tied' }, 10),
  );
  expect(results).toEqual([
    { id: tank.id, status: 'applied' },
    { id: tank.id, status: 'stale', current: later },
    { id: tank.id, status: 'stale', current: later },
  ]);
  expect((await user.pull()).changes).toEqual([later]);
});

test('sending a change again makes nothing new to pull', async () => {
  const { cursor } = await user.pull();
  expect(await user.push(tank)).toMatchObject([{ current: tank }]);
  expect((await user.pull(cursor)).changes).toEqual([]);
});

test('a stamp over five minutes ahead is pulled back', async () => {
  const near = edited(readingChange(tank.id), {}, 4 * 60_000);
  const far = edited(readingChange(tank.id), {}, 6 * 60_000);
  const [kept, pulledBack] = await user.push(near, far);
  expect(kept).toEqual({ id: near.id, status: 'applied' });
  expect(pulledBack.status).toBe('applied');
  expect(Date.parse(pulledBack.current.updatedAt)).toBeLessThanOrEqual(
    Date.now(),
  );
  expect((await user.pull()).changes).toEqual([tank, near, pulledBack.current]);
});

test('a bad change is rejected with its reason while the rest apply', async () => {
  const good = readingChange(tank.id);
  const results = await user.push(
    readingChange(tank.id, { value: 'high' }),
    { ...good, id: 'seven' },
    null,
    change('premium', {}),
    change('controllerLink', {}),
    { ...readingChange(tank.id), id: tank.id },
    readingChange(tank.id, { padding: 'x'.repeat(65 * 1024) }),
    good,
  );
  expect(results.map((result) => result.error?.message)).toEqual([
    'value: Enter a number',
    'id: Must be a UUID',
    expect.stringMatching(/^change: /),
    'type: Not a known record type',
    expect.stringContaining('its own routes'),
    expect.stringContaining('type tank'),
    expect.stringContaining('64 KB'),
    undefined,
  ]);
  expect((await user.pull()).changes).toEqual([tank, good]);
});

test('a delete syncs like any write, and a later write undoes it', async () => {
  const [reading, neighbour] = [readingChange(tank.id), readingChange(tank.id)];
  await user.push(reading, neighbour);
  await user.push(deletion(reading, 10));
  expect((await user.pull()).changes).toEqual([
    tank,
    neighbour,
    deletion(reading, 10),
  ]);
  const results = await user.push(
    edited(reading, {}, 5),
    edited(reading, {}, 20),
  );
  expect(statuses(results)).toEqual(['stale', 'applied']);
});

test('deleting a tank is final whatever the stamps', async () => {
  const other = tankChange('Frag');
  const [gone, kept] = [readingChange(tank.id), readingChange(other.id)];
  await user.push(other, gone, kept);
  const { cursor } = await user.pull();

  expect(statuses(await user.push(deletion(tank, -60_000)))).toEqual([
    'applied',
  ]);
  expect((await user.pull(cursor)).changes).toEqual([
    deletion(tank),
    deletion(gone),
  ]);
  const late = await user.push(
    edited(tank, {}, 60_000),
    edited(gone, {}, 60_000),
    readingChange(tank.id),
  );
  expect(late).toMatchObject(
    Array(3).fill({ status: 'stale', current: { deleted: true } }),
  );
  expect(live(await user.pull())).toEqual([other, kept]);
});

test('a record that went with its tank returns only by a later move', async () => {
  const [other, reading] = [tankChange('Frag'), readingChange(tank.id)];
  await user.push(other, reading, deletion(tank));
  const moved = (byMs) => edited(reading, { tankId: other.id }, byMs);
  expect(await user.push(moved(1))).toMatchObject([
    { status: 'stale', current: deletion(reading) },
  ]);
  await user.push(moved(2));
  expect((await user.pull()).changes).toEqual([
    other,
    deletion(tank),
    moved(2),
  ]);
});

test('a completion that names only its task goes with the tank', async () => {
  const task = change('task', {
    tankId: tank.id,
    title: 'Water change',
    category: 'Water change',
    scheduleType: 'weekly',
    anchorDate: '2026-03-09',
    nextDue: '2026-03-16',
    remind: false,
  });
  const completion = () =>
    change('taskCompletion', { taskId: task.id, doneAt: tank.updatedAt });
  await user.push(task, completion());
  await user.push(completion());
  expect(live(await user.pull())).toHaveLength(4);
  await user.push(deletion(tank));
  expect(statuses(await user.push(completion()))).toEqual(['stale']);
  expect(live(await user.pull())).toEqual([]);
});

test('a push gives the cursors on either side of it', async () => {
  const before = (await user.pull()).cursor;
  const { body } = await user.post('/sync/push', {
    changes: [readingChange(tank.id)],
  });
  expect(body.cursors).toEqual({ before, after: (await user.pull()).cursor });
  const swept = await user.post('/sync/push', { changes: [deletion(tank)] });
  expect(swept.body.cursors).toBeUndefined();
});

test('a long history comes in pages, each change once', async () => {
  const readings = manyReadings(tank.id, 5500);
  for (let at = 0; at < readings.length; at += 1000) {
    await user.push(readings.slice(at, at + 1000));
  }
  const { body } = await user.get('/sync/pull');
  expect(body.hasMore).toBe(true);
  expect(body.changes.length + body.remaining).toBe(5501);
  expect((await user.pull()).changes).toEqual([tank, ...readings]);
});

test('a history of many small pages comes whole too', async () => {
  const readings = Array.from({ length: 600 }, () =>
    readingChange(crypto.randomUUID()),
  );
  await user.push(readings);
  expect((await user.get('/sync/pull')).body.hasMore).toBe(true);
  expect((await user.pull()).changes).toEqual([tank, ...readings]);
});

test('both directions can be gzipped', async () => {
  const changes = manyReadings(tank.id, 50);
  const pushed = await user.post(
    '/sync/push',
    gzipSync(JSON.stringify({ changes })),
    { 'content-type': 'application/json', 'content-encoding': 'gzip' },
  );
  expect(pushed.body.results).toHaveLength(50);
  const pulled = await user.get('/sync/pull', { 'accept-encoding': 'gzip' });
  expect(pulled.headers.get('content-encoding')).toBe('gzip');
});

test('a stamp with an offset comes back in UTC', async () => {
  const updatedAt = '2026-03-09T20:00:00+02:00';
  await user.push({ ...readingChange(tank.id), updatedAt });
  expect((await user.pull()).changes[1].updatedAt).toBe(
    iso(Date.parse(updatedAt)),
  );
});

test('a cursor that the server never gave is refused', async () => {
  const { cursor } = await user.pull();
  expect((await user.get('/sync/pull?since=2026-01-01')).status).toBe(400);
  expect((await user.get(`/sync/pull?since=${cursor}0`)).status).toBe(410);
});
