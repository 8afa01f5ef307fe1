import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useAlbum, useAlbumPicker } from '@/hooks/media';
import type { Saved } from '@/lib/store/recordStore';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Grid } from '../Grid';
import { Loaded, Spinner } from '../Loaded';
import { MediaPickerSheet } from '../media/MediaPickerSheet';
import { MediaTile } from '../media/MediaTile';
import { Section } from '../Section';

const PAGE = 12;

export function LivestockPhotos({ animal }: { animal: Saved<'livestock'> }) {
  const { id: livestockId, tankId } = animal;
  const album = useAlbum(tankId, livestockId);
  const picker = useAlbumPicker({ tankId, livestockId });
  const [count, setCount] = useState(PAGE);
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
              {items.slice(0, count).map((media) => (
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
      {(album.data?.length ?? 0) > count && (
        <Button
          variant="plain"
          label="Show earlier"
          onPress={() => setCount(count + PAGE)}
        />
      )}
      <MediaPickerSheet picker={picker} />
    </Section>
  );
}
