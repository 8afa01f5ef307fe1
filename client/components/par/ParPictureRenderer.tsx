'use dom';

import type { ParPoint } from '@reef/core/par/interpolate';
import type { DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent } from 'react';
import { receiveFile, sendFile, type FileBridge } from '@/lib/canvas/bridge';
import { renderParPicture } from '@/lib/canvas/parPicture';

interface Props extends FileBridge {
  points: ParPoint[];
  caption: string;
  dom?: DOMProps;
}

/** Shows nothing: once mounted, it draws the picture and hands it back. */
export default function ParPictureRenderer(props: Props) {
  const render = useEffectEvent(async (signal: AbortSignal) => {
    try {
      const photo = await receiveFile(props);
      const picture = await renderParPicture(
        photo,
        props.points,
        props.caption,
      );
      await sendFile(picture, props, signal);
    } catch (error) {
      if (!signal.aborted) await props.onFailed((error as Error).message);
    }
  });

  useEffect(() => {
    const controller = new AbortController();
    void render(controller.signal);
    return () => controller.abort();
  }, []);

  return null;
}
