import { fromByteArray, toByteArray } from 'base64-js';
import { pieceRanges } from '@/lib/media/mediaFile';

/**
 * How a DOM component takes a file and gives one back. The phone's web view
 * can't open the app's files and is spoken to in JSON, so they travel as
 * base64. A browser takes the same road, which puts it under test.
 */
export interface FileBridge {
  size: number;
  readPiece: (start: number, end: number) => Promise<string>;
  writePiece: (index: number, base64: string) => Promise<void>;
  onWritten: () => Promise<void>;
  onFailed: (message: string) => Promise<void>;
}

export async function receiveFile({ size, readPiece }: FileBridge) {
  const pieces: Blob[] = [];
  for (const { start, end } of pieceRanges(size)) {
    const bytes = toByteArray(await readPiece(start, end));
    pieces.push(new Blob([bytes as Uint8Array<ArrayBuffer>]));
  }
  return new Blob(pieces);
}

export async function sendFile(
  file: Blob,
  bridge: FileBridge,
  signal: AbortSignal,
) {
  for (const { index, start, end } of pieceRanges(file.size)) {
    const bytes = new Uint8Array(await file.slice(start, end).arrayBuffer());
    signal.throwIfAborted();
    await bridge.writePiece(index, fromByteArray(bytes));
  }
  signal.throwIfAborted();
  await bridge.onWritten();
}

/** Takes the file, and hands back what `render` makes of it. Returns a way to stop. */
export function renderFile(
  bridge: FileBridge,
  render: (file: Blob, signal: AbortSignal) => Promise<Blob>,
) {
  const controller = new AbortController();
  const { signal } = controller;
  void receiveFile(bridge)
    .then((file) => render(file, signal))
    .then((result) => sendFile(result, bridge, signal))
    .catch(async (error: Error) => {
      if (!signal.aborted) await bridge.onFailed(error.message);
    });
  return () => controller.abort();
}
