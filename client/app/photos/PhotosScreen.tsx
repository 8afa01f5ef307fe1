import Images from 'lucide-react-native/icons/images';
import Plus from 'lucide-react-native/icons/plus';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Loaded, Spinner } from '@/components/Loaded';
import { MediaPickerSheet } from '@/components/media/MediaPickerSheet';
import { MediaTile } from '@/components/media/MediaTile';
import { TileList } from '@/components/media/TileList';
import { Screen } from '@/components/Screen';
import { useAlbum } from '@/hooks/media/useAlbum';
import { useAlbumPicker } from '@/hooks/media/useAlbumPicker';
import { useParams } from '@/hooks/navigation';

export function PhotosScreen() {
  const { tankId } = useParams<'Photos'>();
  const album = useAlbum(tankId);
  const picker = useAlbumPicker({ tankId });
  const add = {
    label: 'Add photo or video',
    icon: Plus,
    onPress: picker.choose,
  };
  return (
    <Screen
      ownScroll
      title="Photos"
      actions={!!album.data?.length && <IconButton onHeader {...add} />}
    >
      {picker.busy && <Spinner />}
      <Loaded query={album}>
        {(items) => (
          <TileList
            items={items}
            columns={[3, 5]}
            tile={(media) => <MediaTile media={media} />}
            empty={
              <EmptyState
                icon={Images}
                title="No photos yet"
                message="Keep photos and videos of the tank here. Open one to correct its blue light."
                action={add}
              />
            }
          />
        )}
      </Loaded>
      <MediaPickerSheet picker={picker} />
    </Screen>
  );
}
