import { admitFormat } from '@reef/core/media/admission';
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

export function buildFile(): FileBuilder {
  const pieces: Blob[] = [];
  let type: string | undefined;
  return {
    append(bytes) {
      type ??= admitFormat('This file', bytes).mimeType;
      pieces.push(new Blob([bytes as Uint8Array<ArrayBuffer>]));
    },
    finish() {
      const blob = new Blob(pieces, { type });
      return wrap(blob, URL.createObjectURL(blob));
    },
    discard: () => void pieces.splice(0),
  };
}
