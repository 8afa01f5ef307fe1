import { toast } from '@/lib/feedback/toast';
import { addMedia, type MediaDetails } from '@/lib/media/adding';
import { useMediaPicker } from './useMediaPicker';

/** Saves each photo or video as soon as it is picked. */
export const useAlbumPicker = (details: MediaDetails) =>
  useMediaPicker({
    videos: true,
    async onPicked(picked, store) {
      await addMedia(store, picked, details);
      toast.success(picked.kind === 'video' ? 'Video added' : 'Photo added');
    },
  });
