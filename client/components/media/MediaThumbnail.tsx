import CloudOff from 'lucide-react-native/icons/cloud-off';
import Film from 'lucide-react-native/icons/film';
import { View } from 'react-native';
import { useMediaFile } from '@/hooks/media';
import { Icon } from '../Icon';
import { Picture } from './Picture';

interface MediaThumbnailProps {
  mediaId: string;
  /** Gives it its size and corners. */
  className?: string;
  /** Leave it out where the text beside it says enough. */
  label?: string;
}

export function MediaThumbnail({
  mediaId,
  className = 'h-14 w-14 rounded-xl',
  label = '',
}: MediaThumbnailProps) {
  const { data: file, errorUpdateCount } = useMediaFile(mediaId, 'thumbnail');
  const standIn = file === null ? Film : errorUpdateCount > 0 && CloudOff;
  return (
    <View
      className={`items-center justify-center overflow-hidden bg-line ${className}`}
    >
      {file ? (
        <Picture file={file} accessibilityLabel={label} />
      ) : (
        standIn && <Icon icon={standIn} />
      )}
    </View>
  );
}
