'use dom';

import type { DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent } from 'react';
import { renderFile, type FileBridge } from '@/lib/canvas/bridge';
import { bareVideo } from '@/lib/canvas/videoCopy';

/** Shows nothing: once mounted, it hands the video back without its metadata. */
export default function BareVideoRenderer(
  props: FileBridge & { dom?: DOMProps },
) {
  const start = useEffectEvent(() => renderFile(props, bareVideo));
  useEffect(() => start(), []);
  return null;
}
