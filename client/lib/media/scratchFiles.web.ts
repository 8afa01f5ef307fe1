import type { MediaFormat } from '@reef/core/media/formats';
import type { FileBuilder, MediaFile, PickedAsset } from './mediaFile';

const wrap = (blob: Blob, uri: string): MediaFile => ({
  uri,
  size: blob.size,
  read: async (start, end) =>
    new Uint8Array(await blob.slice(start, end).arrayBuffer()),
  asFormPart: () => blob,
  release: () => URL.revokeObjectURL(uri),
});

export async function adoptAsset({ uri, file }: PickedAsset) {
  if (!file) throw new Error('The browser gave no file.');
  return wrap(file, uri);
}

export function buildFile(format: MediaFormat): FileBuilder {
  let pieces: Blob[] = [];
  return {
    append: (bytes) =>
      void pieces.push(new Blob([bytes as Uint8Array<ArrayBuffer>])),
    finish() {
      const blob = new Blob(pieces, { type: format.mimeType });
      return wrap(blob, URL.createObjectURL(blob));
    },
    discard() {
      pieces = [];
    },
  };
}
