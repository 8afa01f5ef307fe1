import { LIMITS } from '@reef/core/limits';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { grantPremium } from '../premium/purchases';
import { startTestServer } from '../testing/testServer';
import { createQueue } from './queue';
import { scanReceipt } from './scanner';
import { renderReceipt, TILL_RECEIPT } from './testing/renderReceipt';

let server;
let keeper;
beforeAll(async () => {
  server = await startTestServer();
  keeper = await server.signUp();
  await grantPremium(server.context, keeper.account);
});
afterAll(() => server.close());

function scan(bytes) {
  const form = new FormData();
  form.append('photo', new Blob([bytes]), 'receipt.jpg');
  return keeper.post('/receipts/parse', form);
}

it('reads a tilted, shadowed photo that a phone stored on its side', async () => {
  const upright = await renderReceipt(TILL_RECEIPT, { tilt: -12, shadow: 0.6 });
  const photo = await sharp(upright)
    .rotate(-90)
    .withMetadata({ orientation: 6 })
    .toBuffer();
  expect((await scan(photo)).body).toEqual({
    vendor: 'Blue Lagoon Aquatics',
    date: '2026-03-04',
    amount: 211.31,
    currency: 'USD',
    category: 'equipment',
  });
});

it.each([
  ['a note', () => renderReceipt(['Feed the fish']), 'No total or date'],
  ['text', () => 'TOTAL 9.00', "isn't a photo"],
  ['a drawing', () => '<svg width="9" height="9"/>', "isn't a photo"],
  [
    'half a photo',
    async () => (await renderReceipt(TILL_RECEIPT)).subarray(0, 9000),
    "isn't a photo",
  ],
])('answers %s with 422', async (_what, make, why) => {
  const { status, body } = await scan(await make());
  expect(status).toBe(422);
  expect(body.error.message).toContain(why);
});

it('refuses a photo over the limit, and a request with none', async () => {
  const large = await scan(Buffer.alloc(LIMITS.photoBytes + 1));
  expect(large.status).toBe(413);
  expect(large.body.error.message).toContain('25 MB');
  expect((await keeper.post('/receipts/parse', {})).status).toBe(400);
});

it('answers a free account with 402 before the body', async () => {
  const free = await server.signUp();
  expect((await free.post('/receipts/parse', 'junk')).status).toBe(402);
});

it('gives up at the time limit', async () => {
  const photo = await renderReceipt(TILL_RECEIPT);
  await expect(scanReceipt(photo, '2026-06-01', 1)).rejects.toMatchObject({
    status: 422,
    message: expect.stringContaining("wasn't read within"),
  });
});

it('takes scans in turn, refuses when full, and outlives a failure', async () => {
  const inTurn = createQueue(2);
  const started = [];
  let fail;
  const first = inTurn(() => new Promise((_, reject) => (fail = reject)));
  const second = inTurn(async () => started.push('second'));
  await expect(inTurn(async () => {})).rejects.toMatchObject({ status: 503 });
  expect(started).toEqual([]);

  fail(new Error('Broken'));
  await expect(first).rejects.toThrow('Broken');
  await second;
  expect(await inTurn(async () => started)).toEqual(['second']);
});
