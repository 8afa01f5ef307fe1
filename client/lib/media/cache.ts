import { downloadOriginal, downloadThumbnail } from '../api/media';
import type { RecordStore } from '../store/recordStore';
import {
  editHoldings,
  openHeld,
  VARIANTS,
  type HoldingsEditor,
  type Variant,
} from './holdings';

/** For files that the server has too. Waiting ones are never evicted. */
const CACHE_BYTES = 500 * 1024 * 1024;

const DOWNLOADS = { original: downloadOriginal, thumbnail: downloadThumbnail };

/** From the device if it is there, else from the server. Release it after. */
export async function openMedia(
  store: RecordStore,
  id: string,
  variant: Variant,
  signal?: AbortSignal,
) {
  const held = await openHeld(store, id, variant);
  const file = held ?? (await DOWNLOADS[variant](id, signal));
  if (!file || (held && variant === 'thumbnail')) return file;
  // A full device can't cache it, but can still show it.
  await editHoldings(store, async (editor) => {
    if (held) return editor.amend(id, { usedAt: Date.now() });
    await editor.hold(id, variant, file);
    await trimCache(editor);
  }).catch(() => undefined);
  return file;
}

/** Drops the least recently used originals first, then thumbnails. */
export async function trimCache(
  { holdings, drop }: HoldingsEditor,
  limit = CACHE_BYTES,
) {
  const cached = Object.entries(holdings)
    .filter(([, { waiting, staged }]) => !waiting && !staged)
    .sort(([, a], [, b]) => a.usedAt - b.usedAt);
  const files = VARIANTS.flatMap((variant) =>
    cached.map(([id, { sizes }]) => ({ id, variant, size: sizes[variant] })),
  );
  let excess = files.reduce((sum, { size = 0 }) => sum + size, -limit);
  for (const { id, variant, size } of files) {
    if (excess <= 0) return;
    if (!size) continue;
    await drop(id, [variant]);
    excess -= size;
  }
}
