import { useQuery } from '@tanstack/react-query';
import { fromByteArray, toByteArray } from 'base64-js';
import { useEffect, useRef } from 'react';
import type { FileBridge } from '@/lib/canvas/bridge';
import { readAlbum } from '@/lib/media/album';
import { openMedia } from '@/lib/media/cache';
import type { Variant } from '@/lib/media/holdings';
import type { FileBuilder, MediaFile } from '@/lib/media/mediaFile';
import { buildFile } from '@/lib/media/scratchFiles';
import { useStore, useStoreQuery } from './store';

/** A tank's photos and videos, or one animal's. */
export const useAlbum = (tankId: string, livestockId?: string) =>
  useStoreQuery(['media'], ['album', tankId, livestockId], (store) =>
    readAlbum(store, tankId, livestockId),
  );

/** The device that took it may still be uploading. */
const LOOK_AGAIN_MS = 15_000;

const KEPT_OPEN_MS = { thumbnail: 60_000, original: 5_000 };

/** Null for a video that has no thumbnail. The file closes when unused. */
export function useMediaFile(mediaId: string, variant: Variant) {
  const store = useStore();
  return useQuery({
    queryKey: ['media', mediaId, variant],
    async queryFn({ client, signal }) {
      const file = await openMedia(store, mediaId, variant, signal);
      if (!file) return null;
      if (signal.aborted) {
        file.release();
        return null;
      }
      const stop = client.getQueryCache().subscribe(({ type, query }) => {
        if (type !== 'removed' || query.state.data !== file) return;
        file.release();
        stop();
      });
      return file;
    },
    staleTime: 'static',
    gcTime: KEPT_OPEN_MS[variant],
    refetchInterval: ({ state }) => !!state.error && LOOK_AGAIN_MS,
  });
}

interface Outcomes {
  /** Takes the result over, and must release it. */
  onResult: (file: MediaFile) => void;
  onFailed: (message: string) => void;
}

/** The app's end of the bridge to a DOM component. */
export function useFileBridge(
  source: MediaFile,
  { onResult, onFailed }: Outcomes,
): FileBridge {
  const result = useRef<FileBuilder>(undefined);
  useEffect(() => () => result.current?.discard(), []);

  return {
    size: source.size,
    readPiece: async (start, end) =>
      fromByteArray(await source.read(start, end)),
    async writePiece(index, base64) {
      if (index === 0) {
        result.current?.discard();
        result.current = buildFile();
      }
      result.current?.append(toByteArray(base64));
    },
    async onWritten() {
      const file = result.current?.finish();
      result.current = undefined;
      if (file) onResult(file);
    },
    onFailed: async (message) => onFailed(message),
  };
}
