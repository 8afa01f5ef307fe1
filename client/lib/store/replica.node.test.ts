import { beforeEach, expect, test } from 'vitest';
import { createStampClock } from './clock';
import { createStore } from './createStore';
import { createMemoryStorage } from './testing/memoryStorage';
import { asChange, iso, reading, removal, START, tank } from './testing/writes';

const display = tank();
const renamed = (name) => tank(name, display.id);
const REFUSED = {
  status: 'rejected',
  error: { code: 'no', message: 'Refused' },
};
let store;

const receive = (...changes) =>
  store.replica.applyPage({ changes, cursor: 'c', hasMore: false });

async function queue() {
  const changes = [];
  for await (const some of store.replica.pending()) changes.push(...some);
  return changes;
}

const answer = (sent, result) =>
  store.replica.acknowledge(
    sent,
    sent.map(({ id }) => ({ id, ...result })),
    'c',
  );

const shown = () => store.get('tank', display.id);

beforeEach(async () => {
  store = createStore(
    createMemoryStorage(),
    createStampClock(
      () => START,
      () => 0,
    ),
  );
  await receive(asChange(display, START - 1_000));
});

test("a stamp follows the server's clock, and never goes back", async () => {
  await store.replica.noteClockOffset(5_000, 10);
  await store.write([renamed('One')]);
  expect(await queue()).toMatchObject([{ updatedAt: iso(START + 5_000) }]);
  await store.replica.noteClockOffset(-60_000, 10);
  await store.write([renamed('Two')]);
  expect(await queue()).toMatchObject([{ updatedAt: iso(START + 5_001) }]);
});

test('an edit made while its forerunner is on the way stays queued', async () => {
  await store.write([renamed('One')]);
  const sent = await queue();
  await store.write([renamed('Two')]);
  await answer(sent, { status: 'applied' });
  expect(await shown()).toMatchObject({ name: 'Two', sync: 'pending' });
});

test('only a later version from the server replaces a queued one', async () => {
  await store.write([renamed('Mine')]);
  await receive(asChange(renamed('Earlier'), START - 1));
  expect(await shown()).toMatchObject({ name: 'Mine', sync: 'pending' });
  await receive(asChange(renamed('Later'), START + 1));
  expect(await shown()).toMatchObject({ name: 'Later', sync: 'synced' });
});

test('a failed record waits until it is retried or edited', async () => {
  await store.write([renamed('Mine')]);
  await answer(await queue(), REFUSED);
  expect(await queue()).toEqual([]);
  await store.retry([display.id]);
  expect(await queue()).toHaveLength(1);

  await answer(await queue(), REFUSED);
  await store.write([renamed('Fixed')]);
  expect(await store.replica.counts()).toEqual({ pending: 1, failed: 0 });
});

test("discarding brings back the server's newest version, or nothing", async () => {
  await store.write([renamed('Mine'), reading(display.id)]);
  await answer(await queue(), REFUSED);
  await receive(asChange(renamed('Theirs'), START - 1));
  await store.discard();
  expect(await shown()).toMatchObject({ name: 'Theirs', sync: 'synced' });
  expect(await store.seriesHeads(display.id)).toEqual([]);
});

test('discarding spares a record that was fixed meanwhile', async () => {
  await store.write([renamed('Mine')]);
  await store.discard([display.id]);
  expect(await shown()).toMatchObject({ name: 'Mine' });
});

test("a tank's deletion beats later stamps and late arrivals", async () => {
  await store.write([renamed('Mine'), reading(display.id)]);
  await receive(asChange(removal(display), START - 500));
  await receive(
    asChange(reading(display.id), START + 1),
    asChange(renamed('Back'), START + 1),
  );
  expect(await shown()).toBeUndefined();
  expect(await store.readings({ tankId: display.id })).toEqual([]);
  expect(await queue()).toEqual([]);
});

test('a record whose move into a deleted tank was never sent stays where it was', async () => {
  const frag = tank('Frag');
  const kept = reading(display.id);
  await receive(asChange(frag, START - 1), asChange(kept, START - 1));
  await store.write([{ ...kept, data: { ...kept.data, tankId: frag.id } }]);
  await receive(asChange(removal(frag), START));
  expect(await store.get('reading', kept.id)).toMatchObject({
    tankId: display.id,
  });
});
