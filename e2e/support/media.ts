import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, type Page } from '@playwright/test';
import {
  ALL_FORMATS,
  BufferSource,
  EncodedPacketSink,
  Input,
} from 'mediabunny';
import sharp from 'sharp';
import type { Keeper } from './keeper';
import type { Server } from './server';

/** Four greys, left to right, under light that is 42% red and 66% green. */
const CHART_GREYS = [80, 130, 180, 230];

/** 400 by 200 as stored, and tagged to be shown a quarter turn clockwise. */
export async function blueChart({ turned = false } = {}) {
  const pixels = CHART_GREYS.flatMap((grey) => [
    grey * 0.42,
    grey * 0.66,
    grey,
  ]);
  const buffer = await sharp(Uint8Array.from(pixels), {
    raw: { width: 4, height: 1, channels: 3 },
  })
    .resize(400, 200, { kernel: 'nearest', fit: 'fill' })
    .withMetadata({ orientation: turned ? 6 : 1 })
    .jpeg({ quality: 95 })
    .toBuffer();
  return { name: 'chart.jpg', mimeType: 'image/jpeg', buffer };
}

export const videoFixture = async (name: string) => ({
  name,
  mimeType: 'video/mp4',
  buffer: await readFile(new URL(`../fixtures/media/${name}`, import.meta.url)),
});

export async function chooseFile(page: Page, button: string, file) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: button, exact: true }).click();
  await (await chooser).setFiles(file);
}

/** Waits for the upload. */
export async function download(server: Server, keeper: Keeper, id: string) {
  const get = () =>
    fetch(`${server.url}/media/${id}`, {
      headers: { authorization: `Bearer ${keeper.token}` },
    });
  await expect.poll(async () => (await get()).status).toBe(200);
  return Buffer.from(await (await get()).arrayBuffer());
}

/** Adds a file as another device would have. */
export async function seedMedia(server: Server, keeper: Keeper, file, fields) {
  const body = new FormData();
  body.append('file', new Blob([file.buffer]), file.name);
  const reply = await fetch(`${server.url}/media`, {
    method: 'POST',
    headers: { authorization: `Bearer ${keeper.token}` },
    body,
  });
  const kind = file.mimeType.startsWith('video') ? 'video' : 'photo';
  return keeper.add('media', {
    ...(await reply.json()),
    kind,
    corrected: false,
    ...fields,
  });
}

export async function filesOnDisk(server: Server, keeper: Keeper) {
  const { id } = await keeper.api('GET', '/account');
  return readdir(join(server.dataDir, 'media', id)).catch(() => []);
}

/** Waits until the server holds this many records of a kind. */
export async function storedWhen(keeper: Keeper, kind: string, count: number) {
  await expect.poll(() => keeper.stored(kind)).toHaveLength(count);
  return keeper.stored(kind);
}

export async function colourAt(image: Buffer, left: number, top: number) {
  const pixel = sharp(image).extract({ left, top, width: 1, height: 1 });
  return [...(await pixel.removeAlpha().raw().toBuffer())];
}

export const tint = (colour: number[]) =>
  Math.max(...colour) - Math.min(...colour);

export async function trackOf(video: Buffer, type: 'audio' | 'video') {
  const input = new Input({
    source: new BufferSource(video),
    formats: ALL_FORMATS,
  });
  return (await input.getTracks()).find((each) => each.type === type);
}

export async function packetsOf(video: Buffer, type: 'audio' | 'video') {
  const packets = [];
  const track = await trackOf(video, type);
  for await (const packet of new EncodedPacketSink(track).packets()) {
    packets.push(Buffer.from(packet.data).toString('hex'));
  }
  return packets;
}
