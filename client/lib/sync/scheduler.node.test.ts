import { create } from 'axios';
import { gunzipSync } from 'node:zlib';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { fakeAdapter } from '../api/testing/fakeAdapter';
import { createStore } from '../store/createStore';
import { createMemoryStorage } from '../store/testing/memoryStorage';
import { asChange, START, tank } from '../store/testing/writes';
import { startSync } from './scheduler';
import { setPendingUploads, syncNow, useSyncStatus } from './status';

const wakeUps = vi.hoisted(() => new Set());
vi.mock('./wakeUps', () => ({
  onWakeUp(listener) {
    wakeUps.add(listener);
    return () => wakeUps.delete(listener);
  },
}));

const status = useSyncStatus.getState;
let store, stop, calls, outage;

function answer({ url, data }) {
  calls.push(Date.now());
  const failure = outage?.[url] ?? outage?.answer;
  if (outage && (failure || outage.isTotal)) return failure;
  if (url === '/sync/pull')
    return [200, { changes: [], cursor: 'c', hasMore: false }];
  const { changes } = JSON.parse(
    typeof data === 'string' ? data : gunzipSync(data),
  );
  if (changes.some((change) => change.data.name === 'Bad')) {
    return [400, { error: { code: 'bad', message: 'Unreadable' } }];
  }
  return [
    200,
    {
      results: changes.map(({ id }) => ({ id, status: 'applied' })),
      cursors: { before: 'c', after: 'c' },
    },
  ];
}

beforeEach(async () => {
  vi.useFakeTimers();
  [store, calls, outage] = [createStore(createMemoryStorage()), [], undefined];
  stop = startSync(
    store,
    create({ adapter: fakeAdapter(answer) }),
    async () => {},
  );
  await syncNow();
  calls.length = 0;
});
afterEach(() => {
  stop();
  vi.useRealTimers();
});

test('a write is pending at once and sent within a second', async () => {
  await store.write([tank()]);
  await vi.advanceTimersByTimeAsync(0);
  expect(status().pending).toBe(1);
  await vi.advanceTimersByTimeAsync(1_000);
  expect(status()).toMatchObject({ pending: 0, online: true, syncing: false });
});

test('it pulls at least twice in 30 s, and not after it is stopped', async () => {
  await vi.advanceTimersByTimeAsync(30_000);
  expect(calls).toHaveLength(2);
  stop();
  await vi.advanceTimersByTimeAsync(60_000);
  expect(calls).toHaveLength(2);
});

test('offline, it backs off up to 30 s and sends as soon as it wakes', async () => {
  outage = { isTotal: true };
  await store.write([tank()]);
  await vi.advanceTimersByTimeAsync(200_000);
  const gaps = calls.slice(1).map((at, index) => at - calls[index]);
  expect(gaps[0]).toBeLessThanOrEqual(1_000);
  expect(gaps.at(-1)).toBeGreaterThan(20_000);
  expect(Math.max(...gaps)).toBeLessThanOrEqual(30_000);
  expect(status()).toMatchObject({ pending: 1, online: false });

  outage = undefined;
  wakeUps.forEach((wake) => wake());
  await vi.advanceTimersByTimeAsync(0);
  expect(status()).toMatchObject({ pending: 0, online: true });
});

test.each([
  [[500, { error: { message: 'Disk full' } }], 'Disk full'],
  [
    [200, '<html>Hotel Wi-Fi</html>'],
    'The answer did not come from your server.',
  ],
])('the answer %j leaves the write pending', async (answer, problem) => {
  outage = { answer };
  await store.write([tank()]);
  await syncNow();
  expect(status()).toMatchObject({ pending: 1, failed: 0, problem });
});

test('one record that spoils a whole push fails alone', async () => {
  await store.write(['A', 'B', 'Bad', 'C', 'D'].map((name) => tank(name)));
  await syncNow();
  expect(status()).toMatchObject({ pending: 0, failed: 1 });
  expect(await store.failures()).toMatchObject([
    { change: { data: { name: 'Bad' } }, error: { message: 'Unreadable' } },
  ]);
});

test('waiting uploads count as pending', async () => {
  setPendingUploads(2);
  await syncNow();
  expect(status().pending).toBe(2);
});

const stalePush = (cursors?) => ({
  '/sync/push': [
    200,
    { results: [{ id: '', status: 'stale', current: rival }], cursors },
  ],
});
const page = (changes) => ({
  '/sync/pull': [200, { changes, cursor: 'c', hasMore: true }],
});
const edited = tank();
const rival = asChange(tank('Theirs', edited.id), START);

test.each(
  Object.entries({
    'an empty page with more to come': page([]),
    'the same page again': page([rival]),
    'stale, for ever': stalePush({ before: 'c', after: 'c' }),
    'answers without cursors': stalePush(),
    'pull first, for ever': {
      '/sync/push': [409, { error: { code: 'pull_first' } }],
    },
    'restored, for ever': { answer: [410, {}] },
  }),
)(
  'it backs off from %s, and says that something is wrong',
  async (_, answers) => {
    outage = answers;
    await store.write([edited]);
    await vi.advanceTimersByTimeAsync(60_000);
    calls.length = 0;
    await vi.advanceTimersByTimeAsync(60_000);
    // At most three rounds, of five pulls and four pushes.
    expect(calls.length).toBeLessThanOrEqual(27);
    expect(status()).toMatchObject({ pending: 1, problem: expect.any(String) });
  },
);
