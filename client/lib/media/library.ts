import { storagePathOf } from '@reef/core/media/admission';
import type { RecordData } from '@reef/core/records/kinds';
import { downloadOriginal, downloadThumbnail } from '../api/media';
import { newId } from '../store/newId';
import type { RecordStore, Write } from '../store/recordStore';
import {
  editHoldings,
  openHeld,
  VARIANTS,
  type HoldingsEditor,
  type Variant,
} from './holdings';
import type { PickedMedia } from './prepare';

/** For files that the server has too. Waiting ones are never evicted. */
export const CACHE_BYTES = 500 * 1024 * 1024;

export type MediaDetails = Pick<
  RecordData<'media'>,
  'tankId' | 'livestockId' | 'correctionStrength'
>;

/**
 * Stores a file and queues it. `alongside` gives the records that refer to
 * it, which are saved with its own record or not at all.
 */
export const addMedia = (
  store: RecordStore,
  picked: PickedMedia,
  details: MediaDetails,
  alongside: (mediaId: string) => Write[] = () => [],
) =>
  editHoldings(store, async ({ hold, amend, drop }) => {
    const id = newId();
    const data = {
      ...details,
      kind: picked.kind,
      storagePath: storagePathOf(id),
      corrected: details.correctionStrength !== undefined,
      createdAt: new Date().toISOString(),
    };
    try {
      for (const variant of VARIANTS) {
        const file = picked[variant];
        if (file) await hold(id, variant, file);
      }
      await amend(id, { waiting: true });
      await store.write([{ kind: 'media', id, data }, ...alongside(id)]);
    } catch (error) {
      await drop(id);
      throw error;
    }
    return id;
  });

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
    .filter(([, { waiting }]) => !waiting)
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
