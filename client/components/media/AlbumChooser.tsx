import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { Pressable } from 'react-native';
import { useAlbum } from '@/hooks/media';
import { oneTap } from '@/lib/feedback/oneTap';
import { mediaDate, mediaTitle } from '@/lib/media/wording';
import { PRESSABLE } from '@/lib/theme/tones';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { MediaThumbnail } from './MediaThumbnail';
import { PagedAlbum } from './PagedAlbum';

export interface AlbumScope {
  tankId: string;
  livestockId?: string;
}

/** Another animal's photos are left out, as they are deleted along with it. */
export function AlbumChooser({
  tankId,
  livestockId,
  onChoose,
}: AlbumScope & { onChoose: (mediaId: string) => void }) {
  const [isOpen, setIsOpen] = useState(false);
  const photos = (useAlbum(tankId).data ?? []).filter(
    (media) =>
      media.kind === 'photo' &&
      (!media.livestockId || media.livestockId === livestockId),
  );
  if (photos.length === 0) return null;
  return (
    <>
      <Button
        compact
        variant="secondary"
        icon={Images}
        label="From Photos"
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title="Choose from Photos"
        onClose={() => setIsOpen(false)}
      >
        <PagedAlbum
          items={photos}
          tile={(media) => (
            <Pressable
              key={media.id}
              role="button"
              aria-label={`Use ${mediaTitle(media).toLowerCase()}, ${mediaDate(media) ?? 'undated'}`}
              className={PRESSABLE}
              onPress={oneTap(() => {
                setIsOpen(false);
                onChoose(media.id);
              })}
            >
              <MediaThumbnail
                mediaId={media.id}
                className="aspect-square rounded-2xl"
              />
            </Pressable>
          )}
        />
      </Sheet>
    </>
  );
}
