import type { ReactNode } from 'react';
import { useMediaFile } from '@/hooks/media';
import { describeError, errorStatus } from '@/lib/api/errors';
import type { MediaFile } from '@/lib/media/mediaFile';
import { Spinner } from '../Loaded';
import { Notice } from '../Notice';

interface WithOriginalProps {
  mediaId: string;
  children: (file: MediaFile) => ReactNode;
}

export function WithOriginal({ mediaId, children }: WithOriginalProps) {
  const { data: file, error, refetch } = useMediaFile(mediaId, 'original');
  if (file) return children(file);
  if (!error) return <Spinner />;
  return (
    <Notice
      tone="warn"
      title="The file isn't on this device yet"
      message={
        errorStatus(error) === 404
          ? 'Open the app on the device that added it, so that it can upload.'
          : describeError(error)
      }
      action={{ label: 'Try again', onPress: () => void refetch() }}
    />
  );
}
