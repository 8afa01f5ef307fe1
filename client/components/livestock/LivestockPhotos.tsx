import Plus from 'lucide-react-native/icons/plus';
import { useAlbum } from '@/hooks/media/useAlbum';
import { useAlbumPicker } from '@/hooks/media/useAlbumPicker';
import type { Saved } from '@/lib/store/recordStore';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Grid } from '../Grid';
import { Loaded, Spinner } from '../Loaded';
import { MediaPickerSheet } from '../media/MediaPickerSheet';
import { MediaTile } from '../media/MediaTile';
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
            <Grid columns={[3, 3]}>
              {items.map((media) => (
                <MediaTile key={media.id} media={media} />
              ))}
            </Grid>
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
