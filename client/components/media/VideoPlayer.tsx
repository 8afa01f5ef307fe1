import { useIsFocused } from '@react-navigation/native';
import { useVideoPlayer, VideoView } from 'expo-video';

function Playing({ uri }: { uri: string }) {
  return (
    <VideoView
      nativeControls
      playsInline
      fullscreenOptions={{ enable: true }}
      player={useVideoPlayer(uri)}
      style={{ width: '100%', height: '100%', backgroundColor: 'black' }}
    />
  );
}

/** Stops when another screen covers it. */
export default function VideoPlayer({ uri }: { uri: string }) {
  return useIsFocused() && <Playing uri={uri} />;
}
