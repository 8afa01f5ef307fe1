import type { MediaKind } from '@reef/core/media/formats';
import Share from 'lucide-react-native/icons/share';
import { lazy, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useAction } from '@/hooks/store';
import { useColours } from '@/hooks/theme';
import type { MediaFile } from '@/lib/media/mediaFile';
import { sharePhoto } from '@/lib/media/shareMedia';
import { IconButton } from '../IconButton';
import { RenderAndShare } from './RenderAndShare';

const BareVideoRenderer = lazy(async () => ({
  default: (await import('./videoTools')).BareVideoRenderer,
}));

interface ShareMediaButtonProps {
  title: string;
  kind: MediaKind;
  file: MediaFile;
}

/** For a header. It shares a copy that holds no location. */
export function ShareMediaButton({ title, kind, file }: ShareMediaButtonProps) {
  const colours = useColours();
  const photo = useAction(() => sharePhoto(title, file));
  const [copyingVideo, setCopyingVideo] = useState(false);
  if (!photo.isPending && !copyingVideo) {
    return (
      <IconButton
        onHeader
        icon={Share}
        label={`Share ${kind}`}
        onPress={kind === 'photo' ? photo.mutate : () => setCopyingVideo(true)}
      />
    );
  }
  return (
    <View className="h-11 w-11 justify-center">
      <ActivityIndicator
        aria-label="Preparing to share"
        color={colours['on-header']}
      />
      {copyingVideo && (
        <RenderAndShare
          title={title}
          source={file}
          onDone={() => setCopyingVideo(false)}
        >
          {(bridge) => <BareVideoRenderer {...bridge} />}
        </RenderAndShare>
      )}
    </View>
  );
}
