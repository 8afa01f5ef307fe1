import { useIsFocused } from '@react-navigation/native';
import type { MediaKind } from '@reef/core/media/formats';
import { useState } from 'react';
import type { MediaFile } from '@/lib/media/mediaFile';
import { Notice } from '../Notice';
import { Picture } from './Picture';
import { Stage } from './Stage';
import { VideoPlayer } from './VideoPlayer';

interface FullViewProps {
  file: MediaFile;
  kind: MediaKind;
  label: string;
}

export function FullView({ file, kind, label }: FullViewProps) {
  const [aspect, setAspect] = useState<number>();
  const [isUnplayable, setIsUnplayable] = useState(false);
  // A video stops when another screen covers it.
  const isFocused = useIsFocused();
  if (isUnplayable) {
    return (
      <Notice
        tone="warn"
        title="This video can't be played here"
        message="This device has no decoder for it, or the file is damaged. Open it on the phone that filmed it, or share it to a video player."
      />
    );
  }
  return (
    <Stage aspect={aspect} reserved={280}>
      {kind === 'video' ? (
        isFocused && (
          <VideoPlayer
            uri={file.uri}
            onUnplayable={() => setIsUnplayable(true)}
          />
        )
      ) : (
        <Picture
          file={file}
          contentFit="contain"
          accessibilityLabel={label}
          onLoad={({ source }) => setAspect(source.width / source.height)}
        />
      )}
    </Stage>
  );
}
