import { dateText } from '@reef/core/time/dateText';
import Share from 'lucide-react-native/icons/share';
import { lazy, useEffect, useState } from 'react';
import { useAction } from '@/hooks/store';
import { useTank } from '@/hooks/tanks';
import { openMedia } from '@/lib/media/cache';
import type { MediaFile } from '@/lib/media/mediaFile';
import type { Saved } from '@/lib/store/recordStore';
import { Button } from '../Button';
import { RenderAndShare } from '../media/RenderAndShare';

const ParPictureRenderer = lazy(() => import('./ParPictureRenderer'));

export function ShareParMap({ map }: { map: Saved<'parMap'> }) {
  const tankName = useTank(map.tankId)?.name ?? '';
  const date = dateText(map.createdAt);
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
        <RenderAndShare
          title={`${tankName} PAR map ${date}`}
          source={photo}
          onDone={() => setPhoto(undefined)}
        >
          {(bridge) => (
            <ParPictureRenderer
              {...bridge}
              points={map.points}
              caption={`${tankName} · ${date}`}
            />
          )}
        </RenderAndShare>
      )}
    </>
  );
}
