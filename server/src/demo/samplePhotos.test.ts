import { colourCorrector } from '@reef/core/colour/correct';
import { measureCast } from '@reef/core/colour/cast';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { signUpAt } from '../testing/client';
import { startTestServer } from '../testing/testServer';
import { SAMPLE_EMAIL } from './demo';

let server, keeper, changes;
beforeAll(async () => {
  server = await startTestServer({ demo: true });
  keeper = await signUpAt(() => server.url, {
    email: SAMPLE_EMAIL,
    route: '/auth/login',
  });
  ({ changes } = await keeper.pull());
});
afterAll(() => server.close());

const ofType = (type) =>
  changes
    .filter((change) => change.type === type)
    .map(({ id, data }) => ({ id, ...data }));

async function thumbnail(id) {
  const reply = await fetch(`${server.url}/media/${id}/thumbnail`, {
    headers: { authorization: `Bearer ${keeper.session.accessToken}` },
  });
  return sharp(Buffer.from(await reply.arrayBuffer()));
}

test('the PAR map and each living animal have a picture', async () => {
  const ids = [
    ...ofType('parMap').map(({ mediaId }) => mediaId),
    ...ofType('livestock')
      .filter(({ status }) => status === 'alive')
      .map(({ coverMediaId }) => coverMediaId),
  ];
  expect(new Set(ids).size).toBe(11);
  for (const id of ids) {
    expect((await (await thumbnail(id)).metadata()).width).toBe(640);
  }
});

test('the newest photo of the tank is blue, and correction mends it', async () => {
  const [photo] = ofType('media')
    .filter(({ livestockId }) => !livestockId)
    .sort((a, b) => b.createdAt.localeCompare(a.createdAt));
  const pixels = new Uint8ClampedArray(
    await (await thumbnail(photo.id)).ensureAlpha().raw().toBuffer(),
  );
  const total = (channel) =>
    pixels.reduce(
      (sum, value, at) => (at % 4 === channel ? sum + value : sum),
      0,
    );
  expect(total(2) / total(0)).toBeGreaterThan(2.5);
  colourCorrector(measureCast([pixels]), 100)(pixels);
  expect(total(2) / total(0)).toBeLessThan(1.3);
});
