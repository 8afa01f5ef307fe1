import { DAY } from '@reef/core/time/zoned';
import { describeError, errorStatus } from '../api/errors';
import { uploadMedia } from '../api/media';
import type { RecordStore } from '../store/recordStore';
import {
  editHoldings,
  openHeld,
  readHoldings,
  type HoldingsEditor,
} from './holdings';
import { trimCache } from './cache';

/** Answers that sending the same file again would only repeat. */
const REFUSALS = [400, 409, 413, 415, 422];

const GONE = 410;

/** How long a form's draft keeps its photo. */
const STAGED_MS = 7 * DAY;

const RESTORES_SEEN_KEY = 'media/restoresSeen';

/** A server that was put back to an earlier state may have lost any file. */
async function resendAfterRestore(store: RecordStore, editor: HoldingsEditor) {
  const restores = await store.restoreCount();
  if (restores === ((await store.getLocal(RESTORES_SEEN_KEY)) ?? 0)) return;
  for (const [id, { sizes, staged }] of Object.entries(editor.holdings)) {
    if (sizes.original && !staged) await editor.amend(id, { waiting: true });
  }
  await store.setLocal(RESTORES_SEEN_KEY, restores);
}

/** Brings the held files in line with the media records. */
export const tidyHoldings = (store: RecordStore) =>
  editHoldings(store, async (editor) => {
    await resendAfterRestore(store, editor);
    const held = Object.entries(editor.holdings);
    if (held.length === 0) return;
    const records = await store.list('media');
    const saved = new Set(records.map(({ id }) => id));
    for (const [id, { staged, usedAt }] of held) {
      if (saved.has(id) && staged) {
        await editor.amend(id, { staged: undefined, waiting: true });
      } else if (
        !saved.has(id) &&
        (!staged || Date.now() - usedAt > STAGED_MS)
      ) {
        await editor.drop(id);
      }
    }
    await trimCache(editor);
  });

async function send(store: RecordStore, id: string, signal: AbortSignal) {
  const settle = (refusal?: string) =>
    editHoldings(store, ({ amend }) =>
      amend(id, { waiting: refusal !== undefined, refusal }),
    );
  const record = await store.get('media', id);
  // The record goes first: the server removes a file along with its record.
  if (record?.sync !== 'synced') return;
  const original = await openHeld(store, id, 'original');
  if (!original) return settle();
  const thumbnail =
    record.kind === 'video'
      ? await openHeld(store, id, 'thumbnail')
      : undefined;
  try {
    await uploadMedia(id, { original, thumbnail }, signal);
    await settle();
  } catch (error) {
    const status = errorStatus(error) ?? 0;
    if (REFUSALS.includes(status)) await settle(describeError(error));
    else if (status === GONE) await settle();
    else throw error;
  } finally {
    original.release();
    thumbnail?.release();
  }
}

/** Tries each waiting file once, and says whether none needs another try. */
export const sendWaiting = (
  store: RecordStore,
  signal: AbortSignal,
  onTried: () => void,
) =>
  store.lock('media-uploads', async () => {
    let clean = true;
    for (const [id, holding] of Object.entries(await readHoldings(store))) {
      if (!holding.waiting || holding.refusal || signal.aborted) continue;
      await send(store, id, signal).catch(() => (clean = false));
      onTried();
    }
    return clean;
  });
