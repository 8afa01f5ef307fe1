'use dom';

import type { ParPoint } from '@reef/core/par/interpolate';
import type { DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent } from 'react';
import { renderFile, type FileBridge } from '@/lib/canvas/bridge';
import { renderParPicture } from '@/lib/canvas/parPicture';

interface Props extends FileBridge {
  points: ParPoint[];
  caption: string;
  dom?: DOMProps;
}

/** Shows nothing: once mounted, it draws the picture and hands it back. */
export default function ParPictureRenderer(props: Props) {
  const start = useEffectEvent(() =>
    renderFile(props, (photo) =>
      renderParPicture(photo, props.points, props.caption),
    ),
  );
  useEffect(() => start(), []);
  return null;
}
