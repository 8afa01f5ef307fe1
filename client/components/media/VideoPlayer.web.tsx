import type { VideoPlayerProps } from './VideoPlayer';

export function VideoPlayer({ uri, onUnplayable }: VideoPlayerProps) {
  return (
    <video
      controls
      playsInline
      // The browser's own download would carry the location.
      controlsList="nodownload"
      src={uri}
      onError={onUnplayable}
      // With no decoder for the picture, a browser plays the sound and reports no error.
      onLoadedMetadata={({ currentTarget }) => {
        if (currentTarget.videoWidth === 0) onUnplayable();
      }}
      style={{ width: '100%', height: '100%', backgroundColor: 'black' }}
    />
  );
}
