import Images from 'lucide-react-native/icons/images';
import { Spinner } from '@/components/Loaded';
import { MediaPickerSheet } from '@/components/media/MediaPickerSheet';
import { MediaTile } from '@/components/media/MediaTile';
import { TileScreen } from '@/components/media/TileScreen';
import { useAlbum } from '@/hooks/media';
import { useAlbumPicker } from '@/hooks/picking';
import { useParams } from '@/hooks/navigation';

export function PhotosScreen() {
  const { tankId } = useParams<'Photos'>();
  const picker = useAlbumPicker({ tankId });
  return (
    <TileScreen
      title="Photos"
      query={useAlbum(tankId)}
      columns={[3, 5]}
      tile={(media) => <MediaTile media={media} />}
      add={{ label: 'Add photo or video', onPress: picker.choose }}
      empty={{
        icon: Images,
        title: 'No photos yet',
        message:
          'Keep photos and videos of the tank here. Open one to correct its blue light.',
      }}
    >
      {picker.busy && <Spinner />}
      <MediaPickerSheet picker={picker} />
    </TileScreen>
  );
}
