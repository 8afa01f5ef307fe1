import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Play from 'lucide-react-native/icons/play';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { Pressable, View } from 'react-native';
import { useGo } from '@/hooks/navigation';
import { oneTap } from '@/lib/feedback/oneTap';
import { useWaitingUploads } from '@/lib/media/uploadRunner';
import { mediaDate, mediaTitle } from '@/lib/media/wording';
import type { Saved } from '@/lib/store/recordStore';
import { PRESSABLE } from '@/lib/theme/tones';
import { IconCircle } from '../Icon';
import { Pill } from '../Pill';
import { MediaThumbnail } from './MediaThumbnail';

const UPLOAD_PILLS = {
  waiting: { label: 'Pending', tone: 'warn', icon: CloudUpload },
  refused: { label: 'Not sent', tone: 'bad', icon: CloudAlert },
} as const;

export function MediaTile({ media }: { media: Saved<'media'> }) {
  const go = useGo();
  const upload = useWaitingUploads((waiting) => waiting[media.id]);
  const pill = upload && UPLOAD_PILLS[upload.refusal ? 'refused' : 'waiting'];
  return (
    <Pressable
      role="button"
      aria-label={[mediaTitle(media), mediaDate(media), pill?.label]
        .filter(Boolean)
        .join(', ')}
      onPress={oneTap(() => go.to('MediaViewer', { mediaId: media.id }))}
      className={PRESSABLE}
    >
      <MediaThumbnail
        mediaId={media.id}
        className="aspect-square rounded-2xl"
      />
      <View className="absolute inset-0 justify-between p-1.5">
        <View>{pill && <Pill {...pill} />}</View>
        <View className="flex-row gap-1">
          {media.kind === 'video' && <IconCircle icon={Play} size={28} />}
          {media.corrected && (
            <IconCircle icon={WandSparkles} tone="accent" size={28} />
          )}
        </View>
      </View>
    </Pressable>
  );
}
