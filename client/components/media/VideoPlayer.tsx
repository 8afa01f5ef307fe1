import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';

export interface VideoPlayerProps {
  uri: string;
  onUnplayable: () => void;
}

export function VideoPlayer({ uri, onUnplayable }: VideoPlayerProps) {
  const player = useVideoPlayer(uri);
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onUnplayable();
  });
  // With no decoder for the picture, Android plays the sound and reports no error.
  useEventListener(player, 'sourceLoad', ({ availableVideoTracks: tracks }) => {
    if (tracks[0]?.isSupported === false) onUnplayable();
  });
  return (
    <VideoView
      nativeControls
      fullscreenOptions={{ enable: true }}
      player={player}
      style={{ width: '100%', height: '100%', backgroundColor: 'black' }}
    />
  );
}
