import type { MediaKind } from '@reef/core/media/formats';
import type { RecordStore } from '../store/recordStore';
import { PIECE_BYTES, pieceRanges, type MediaFile } from './mediaFile';
import { buildFile } from './scratchFiles';

export const VARIANTS = ['original', 'thumbnail'] as const;

export type Variant = (typeof VARIANTS)[number];

/** What this device holds of one media item, in its encrypted store. */
export interface Holding {
  sizes: Partial<Record<Variant, number>>;
  usedAt: number;
  /** Picked in a form that isn't saved yet, so it has no record. */
  staged?: MediaKind;
  /** For the record that a staged file will get. */
  takenAt?: string;
  /** The server doesn't have it yet, so this may be the only copy. */
  waiting?: boolean;
  /** Why the server turned it away. It is not sent again until asked. */
  refusal?: string;
}

export type Holdings = Record<string, Holding>;

const INDEX_KEY = 'media/holdings';

const pieceKey = (id: string, variant: Variant, index: number) =>
  `media/${id}/${variant}/${index}`;

export const readHoldings = async (store: RecordStore) =>
  (await store.getLocal<Holdings>(INDEX_KEY)) ?? {};

export async function openHeld(
  store: RecordStore,
  id: string,
  variant: Variant,
): Promise<MediaFile | undefined> {
  // A thumbnail is one piece, and a grid must not read the whole index for each.
  const size =
    variant === 'thumbnail'
      ? PIECE_BYTES
      : (await readHoldings(store))[id]?.sizes[variant];
  if (!size) return undefined;
  const builder = buildFile();
  for (const { index } of pieceRanges(size)) {
    const piece = await store.getBytes(pieceKey(id, variant, index));
    // A download that was cut off, or one that was just evicted.
    if (!piece) return void builder.discard();
    builder.append(piece);
  }
  return builder.finish();
}

function editorOf(store: RecordStore, holdings: Holdings) {
  const save = () => store.setLocal(INDEX_KEY, holdings);

  async function amend(id: string, change: Partial<Holding>) {
    const holding = holdings[id];
    if (!holding) return;
    holdings[id] = { ...holding, ...change };
    await save();
  }

  return {
    holdings: holdings as Readonly<Holdings>,
    amend,

    /** The index comes first, so a crash leaves no piece unaccounted for. */
    async hold(id: string, variant: Variant, file: MediaFile) {
      const { sizes } = (holdings[id] ??= { sizes: {}, usedAt: 0 });
      await amend(id, {
        sizes: { ...sizes, [variant]: file.size },
        usedAt: Date.now(),
      });
      for (const { index, start, end } of pieceRanges(file.size)) {
        const piece = await file.read(start, end);
        await store.setBytes(pieceKey(id, variant, index), piece);
      }
    },

    async drop(id: string, variants: readonly Variant[] = VARIANTS) {
      const sizes = holdings[id]?.sizes ?? {};
      for (const variant of variants) {
        for (const { index } of pieceRanges(sizes[variant] ?? 0)) {
          await store.setBytes(pieceKey(id, variant, index), undefined);
        }
        delete sizes[variant];
      }
      if (Object.keys(sizes).length === 0) delete holdings[id];
      await save();
    },
  };
}

export type HoldingsEditor = ReturnType<typeof editorOf>;

/** One editor at a time, across tabs too. */
export const editHoldings = <T>(
  store: RecordStore,
  work: (editor: HoldingsEditor) => Promise<T>,
) =>
  store.lock('media-holdings', async () =>
    work(editorOf(store, await readHoldings(store))),
  );
