import {
  BlobSource,
  BufferTarget,
  Conversion,
  Input,
  MATROSKA,
  MkvOutputFormat,
  MovOutputFormat,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  WEBM,
  WebMOutputFormat,
  type ConversionVideoOptions,
  type InputFormat,
  type InputTrack,
  type OutputFormat,
} from 'mediabunny';

const WRITERS = new Map<InputFormat, new () => OutputFormat>([
  [MP4, Mp4OutputFormat],
  [QTFF, MovOutputFormat],
  [WEBM, WebMOutputFormat],
  [MATROSKA, MkvOutputFormat],
]);

const CODEC_NAMES: Record<string, string> = {
  avc: 'H.264',
  hevc: 'HEVC (H.265)',
};

export async function codecName(track: InputTrack) {
  const codec = String(
    (await track.getCodec()) ?? (await track.getInternalCodecId()),
  );
  return CODEC_NAMES[codec] ?? codec.toUpperCase();
}

export const videoInput = (file: Blob) =>
  new Input({ source: new BlobSource(file), formats: [...WRITERS.keys()] });

interface CopyOptions {
  format: OutputFormat;
  /** Without these the picture's packets are copied, as the sound's always are. */
  video?: ConversionVideoOptions;
  onProgress?: (share: number) => void;
  signal: AbortSignal;
}

/**
 * A new file with the picture and the sound and nothing else. Cameras keep
 * their position in tags and in further tracks, and neither is carried over.
 */
export async function copyVideo(
  input: Input,
  { format, video, onProgress, signal }: CopyOptions,
) {
  const target = new BufferTarget();
  const conversion = await Conversion.init({
    input,
    output: new Output({ format, target }),
    tracks: 'primary',
    tags: {},
    copy: { shiftTolerance: Infinity },
    showWarnings: false,
    video,
  });
  const lost = conversion.discardedTracks[0]?.track;
  if (lost) {
    throw new Error(
      `This device can't write this video's ${await codecName(lost)} ${lost.isAudioTrack() ? 'sound' : 'picture'}.`,
    );
  }

  signal.throwIfAborted();
  signal.addEventListener('abort', () => void conversion.cancel());
  conversion.onProgress = onProgress;
  await conversion.execute();
  return new Blob([target.buffer!]);
}

export async function bareVideo(file: Blob, signal: AbortSignal) {
  try {
    const input = videoInput(file);
    const Writer = WRITERS.get(await input.getFormat())!;
    return await copyVideo(input, { format: new Writer(), signal });
  } catch (cause) {
    throw new Error(
      `Not shared, because its location couldn't be removed. ${(cause as Error).message}`,
      { cause },
    );
  }
}
