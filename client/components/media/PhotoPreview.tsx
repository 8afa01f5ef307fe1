import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { oneTap } from '@/lib/feedback/oneTap';
import { PRESSABLE } from '@/lib/theme/tones';
import { Sheet } from '../Sheet';
import { MediaThumbnail } from './MediaThumbnail';
import { Picture } from './Picture';
import { WithOriginal } from './WithOriginal';

/** A thumbnail that opens as wide as a sheet, so that a long receipt can be read. */
export function PhotoPreview({
  mediaId,
  label,
}: {
  mediaId: string;
  label: string;
}) {
  const [isOpen, setIsOpen] = useState(false);
  const [aspectRatio, setAspectRatio] = useState(1);
  return (
    <>
      <Pressable
        role="button"
        aria-label={`View ${label.toLowerCase()}`}
        onPress={oneTap(() => setIsOpen(true))}
        className={`mr-1 ${PRESSABLE}`}
      >
        <MediaThumbnail
          mediaId={mediaId}
          label={label}
          className="h-20 w-24 rounded-xl"
        />
      </Pressable>
      <Sheet visible={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <WithOriginal mediaId={mediaId}>
          {(file) => (
            <View
              style={{ aspectRatio }}
              className="overflow-hidden rounded-2xl bg-line"
            >
              <Picture
                file={file}
                accessibilityLabel={label}
                onLoad={({ source }) =>
                  setAspectRatio(source.width / source.height)
                }
              />
            </View>
          )}
        </WithOriginal>
      </Sheet>
    </>
  );
}
