import { dateText } from '@reef/core/time/dateText';
import Share from 'lucide-react-native/icons/share';
import { lazy, Suspense, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useFileBridge } from '@/hooks/media';
import { useAction } from '@/hooks/store';
import { useTank } from '@/hooks/tanks';
import { toast } from '@/lib/feedback/toast';
import { openMedia } from '@/lib/media/cache';
import type { MediaFile } from '@/lib/media/mediaFile';
import { shareMedia } from '@/lib/media/shareMedia';
import type { Saved } from '@/lib/store/recordStore';
import { Button } from '../Button';

const ParPictureRenderer = lazy(() => import('./ParPictureRenderer'));

interface DrawingProps {
  map: Saved<'parMap'>;
  photo: MediaFile;
  onDone: () => void;
}

function Drawing({ map, photo, onDone }: DrawingProps) {
  const tankName = useTank(map.tankId)?.name ?? '';
  const date = dateText(map.createdAt);
  const share = useAction((picture: MediaFile) =>
    shareMedia(`${tankName} PAR map ${date}`, picture).finally(picture.release),
  );
  const bridge = useFileBridge(photo, {
    onResult: (picture) => share.mutate(picture, { onSettled: onDone }),
    onFailed(message) {
      toast.error(message);
      onDone();
    },
  });
  return (
    <View
      aria-hidden
      pointerEvents="none"
      className="absolute h-px w-px opacity-0"
    >
      <Suspense>
        <ParPictureRenderer
          {...bridge}
          points={map.points}
          caption={`${tankName} · ${date}`}
        />
      </Suspense>
    </View>
  );
}

export function ShareParMap({ map }: { map: Saved<'parMap'> }) {
  const [photo, setPhoto] = useState<MediaFile>();
  const open = useAction(async (_: void, store) =>
    setPhoto(await openMedia(store, map.mediaId, 'original')),
  );
  useEffect(() => photo?.release, [photo]);
  return (
    <>
      <Button
        label="Share as a picture"
        icon={Share}
        busy={open.isPending || !!photo}
        disabled={map.points.length === 0}
        onPress={open.mutate}
      />
      {photo && (
        <Drawing map={map} photo={photo} onDone={() => setPhoto(undefined)} />
      )}
    </>
  );
}
