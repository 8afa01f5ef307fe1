'use dom';

import type { DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { receiveFile, sendFile, type FileBridge } from '@/lib/canvas/bridge';
import { openCorrection, type Correction } from '@/lib/canvas/correction';

interface Props extends FileBridge {
  strength: number;
  /** The share of the width, from the left, that shows the original. */
  beforeShare: number;
  /** Turning this on renders the copy, and turning it off cancels. */
  saving: boolean;
  onReady: (aspect: number) => Promise<void>;
  onProgress: (percent: number) => Promise<void>;
  dom?: DOMProps;
}

/** Part of the page in a browser, and a web view on the phone. */
export default function CorrectionCanvas(props: Props) {
  const { strength, beforeShare, saving } = props;
  const canvas = useRef<HTMLCanvasElement>(null);
  const [correction, setCorrection] = useState<Correction>();

  const open = useEffectEvent(() =>
    receiveFile(props)
      .then(openCorrection)
      .then((opened) => {
        setCorrection(opened);
        return props.onReady(opened.aspect);
      })
      .catch((error: Error) => props.onFailed(error.message)),
  );

  const save = useEffectEvent(async (from: Correction, signal: AbortSignal) => {
    let told = 0;
    const onProgress = (share: number) => {
      const percent = Math.floor(share * 100);
      if (percent > told) void props.onProgress((told = percent));
    };
    try {
      const copy = await from.render(strength, { signal, onProgress });
      await sendFile(copy, props, signal);
    } catch (error) {
      if (!signal.aborted) await props.onFailed((error as Error).message);
    }
  });

  useEffect(() => void open(), []);

  useEffect(() => {
    if (canvas.current)
      correction?.paint(canvas.current, strength, beforeShare);
  }, [correction, strength, beforeShare]);

  useEffect(() => {
    if (!saving || !correction) return;
    const controller = new AbortController();
    void save(correction, controller.signal);
    return () => controller.abort();
  }, [saving, correction]);

  return (
    <canvas
      ref={canvas}
      role="img"
      aria-label="Preview of the correction"
      style={{
        position: 'absolute',
        inset: 0,
        width: '100%',
        height: '100%',
        objectFit: 'contain',
      }}
    />
  );
}
