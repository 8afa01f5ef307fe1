import { admitFormat } from '@reef/core/media/admission';
import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { FileBuilder, MediaFile, PickedAsset } from './mediaFile';

let folder: Directory | undefined;

/** Starts empty on each launch, in case the last run was killed mid-use. */
function scratchFolder() {
  if (!folder) {
    folder = new Directory(Paths.cache, 'media-in-use');
    if (folder.exists) folder.delete();
    folder.create();
  }
  return folder;
}

const scratchFile = (extension: string) =>
  new File(scratchFolder(), randomUUID() + extension);

const wrap = (file: File): MediaFile => ({
  uri: file.uri,
  size: file.size,
  async read(start, end) {
    const handle = file.open(FileMode.ReadOnly);
    try {
      handle.offset = start;
      return handle.readBytes(end - start);
    } finally {
      handle.close();
    }
  },
  // React Native's FormData streams a file from this description of it.
  asFormPart: () =>
    ({
      uri: file.uri,
      name: file.name,
      type: 'application/octet-stream',
    }) as unknown as Blob,
  release() {
    if (file.exists) file.delete();
  },
});

/** A picker's copy in our cache is taken over; any other file is left alone. */
export async function adoptAsset({ uri }: PickedAsset): Promise<MediaFile> {
  const source = new File(uri);
  const target = scratchFile(source.extension);
  if (source.uri.startsWith(Paths.cache.uri)) await source.move(target);
  else await source.copy(target);
  return wrap(target);
}

export function buildFile(): FileBuilder {
  let file: File | undefined;
  const started = (head: Uint8Array) => {
    // The phone's players choose a decoder by the extension.
    const { extension } = admitFormat('This file', head);
    const created = scratchFile(`.${extension}`);
    created.create();
    return created;
  };
  return {
    append: (bytes) => (file ??= started(bytes)).write(bytes, { append: true }),
    finish: () => wrap(file ?? started(new Uint8Array())),
    discard: () => file?.delete(),
  };
}
