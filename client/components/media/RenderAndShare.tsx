import { type ReactNode, Suspense } from 'react';
import { View } from 'react-native';
import { useFileBridge } from '@/hooks/media';
import { useAction } from '@/hooks/store';
import type { FileBridge } from '@/lib/canvas/bridge';
import { toast } from '@/lib/feedback/toast';
import type { MediaFile } from '@/lib/media/mediaFile';
import { shareRendered } from '@/lib/media/shareMedia';

interface RenderAndShareProps {
  title: string;
  source: MediaFile;
  onDone: () => void;
  /** The DOM component that makes the file. */
  children: (bridge: FileBridge) => ReactNode;
}

/** Out of sight, makes a file from `source` and shares it. */
export function RenderAndShare({
  title,
  source,
  onDone,
  children,
}: RenderAndShareProps) {
  const share = useAction((file: MediaFile) => shareRendered(title, file));
  const bridge = useFileBridge(source, {
    onResult: (file) => share.mutate(file, { onSettled: onDone }),
    onFailed(message) {
      toast.error(message);
      onDone();
    },
  });
  return (
    <View
      aria-hidden
      pointerEvents="none"
      className="absolute h-px w-px opacity-0"
    >
      <Suspense>{children(bridge)}</Suspense>
    </View>
  );
}
