import Plus from 'lucide-react-native/icons/plus';
import { useAlbum } from '@/hooks/media';
import { useAlbumPicker } from '@/hooks/picking';
import type { Saved } from '@/lib/store/recordStore';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Loaded, Spinner } from '../Loaded';
import { MediaPickerSheet } from '../media/MediaPickerSheet';
import { MediaTile } from '../media/MediaTile';
import { PagedAlbum } from '../media/PagedAlbum';
import { Section } from '../Section';

export function LivestockPhotos({ animal }: { animal: Saved<'livestock'> }) {
  const { id: livestockId, tankId } = animal;
  const album = useAlbum(tankId, livestockId);
  const picker = useAlbumPicker({ tankId, livestockId });
  return (
    <Section
      title="Photos"
      action={{
        label: 'Add',
        name: 'Add photo or video',
        icon: Plus,
        onPress: picker.choose,
      }}
    >
      {picker.busy && <Spinner />}
      <Loaded query={album}>
        {(items) =>
          items.length > 0 ? (
            <PagedAlbum
              items={items}
              tile={(media) => <MediaTile key={media.id} media={media} />}
            />
          ) : (
            <Card>
              <AppText colour="muted">
                Add a photo now and then to follow its growth and colour.
              </AppText>
            </Card>
          )
        }
      </Loaded>
      <MediaPickerSheet picker={picker} />
    </Section>
  );
}
