import { fromByteArray, toByteArray } from 'base64-js';
import { useEffect, useRef } from 'react';
import type { FileBridge } from '@/lib/canvas/bridge';
import type { FileBuilder, MediaFile } from '@/lib/media/mediaFile';
import { buildFile } from '@/lib/media/scratchFiles';

interface Outcomes {
  /** Takes the result over, and must release it. */
  onResult: (file: MediaFile) => void;
  onFailed: (message: string) => void;
}

/** The app's end of the bridge to a DOM component. */
export function useFileBridge(
  source: MediaFile,
  { onResult, onFailed }: Outcomes,
): FileBridge {
  const result = useRef<FileBuilder>(undefined);
  useEffect(() => () => result.current?.discard(), []);

  return {
    size: source.size,
    readPiece: async (start, end) =>
      fromByteArray(await source.read(start, end)),
    async writePiece(index, base64) {
      if (index === 0) {
        result.current?.discard();
        result.current = buildFile();
      }
      result.current?.append(toByteArray(base64));
    },
    async onWritten() {
      const file = result.current?.finish();
      result.current = undefined;
      if (file) onResult(file);
    },
    onFailed: async (message) => onFailed(message),
  };
}
