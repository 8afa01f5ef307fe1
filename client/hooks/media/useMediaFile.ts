import { useQuery } from '@tanstack/react-query';
import { openMedia } from '@/lib/media/cache';
import type { Variant } from '@/lib/media/holdings';
import { useStore } from '../store';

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
