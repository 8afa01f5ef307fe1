import type { MediaKind } from '@reef/core/media/formats';
import { lazy, Suspense, useState } from 'react';
import type { MediaFile } from '@/lib/media/mediaFile';
import { Picture } from './Picture';
import { Stage } from './Stage';

const VideoPlayer = lazy(() => import('./VideoPlayer'));

interface FullViewProps {
  file: MediaFile;
  kind: MediaKind;
  label: string;
}

export function FullView({ file, kind, label }: FullViewProps) {
  const [aspect, setAspect] = useState<number>();
  return (
    <Stage aspect={aspect} reserved={280}>
      {kind === 'video' ? (
        <Suspense>
          <VideoPlayer uri={file.uri} />
        </Suspense>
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
