/** Files cross storage, the network and the web view in pieces of this size. */
export const PIECE_BYTES = 2 * 1024 * 1024;

/** A photo or video in the clear, for as long as it is in use. */
export interface MediaFile {
  uri: string;
  size: number;
  /** `end` is not included. */
  read(start: number, end: number): Promise<Uint8Array>;
  /** What this platform's FormData takes for a file. */
  asFormPart(): Blob;
  release(): void;
}

export interface FileBuilder {
  append(bytes: Uint8Array): void;
  finish(): MediaFile;
  discard(): void;
}

/** What the image and document pickers have in common. */
export interface PickedAsset {
  uri: string;
  file?: Blob;
}

export const pieceRanges = (size: number) =>
  Array.from({ length: Math.ceil(size / PIECE_BYTES) }, (_, index) => ({
    index,
    start: index * PIECE_BYTES,
    end: Math.min(size, (index + 1) * PIECE_BYTES),
  }));

export const readAll = (file: MediaFile) => file.read(0, file.size);
