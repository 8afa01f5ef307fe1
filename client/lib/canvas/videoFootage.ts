import { LIMITS } from '@reef/core/limits';
import type { MediaFormat } from '@reef/core/media/formats';
import {
  BlobSource,
  BufferTarget,
  CanvasSink,
  Conversion,
  Input,
  MATROSKA,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  Quality,
  WEBM,
  WebMOutputFormat,
  type InputTrack,
  type InputVideoTrack,
  type VideoSample,
} from 'mediabunny';
import { drawScaled, newCanvas, pixelsOf } from './drawing';
import { PREVIEW_PIXELS, type Footage, type Recolouring } from './footage';

const STILLS_AT = [0.1, 0.3, 0.5, 0.7, 0.9];

/** About 10 Mbit/s at 1080p. */
const BITS_PER_PIXEL_SECOND = 5;

/** Leaves room under the size limit for the sound and for overshoot. */
const PICTURE_BITS = 0.8 * LIMITS.videoBytes * 8;

const CODEC_NAMES: Record<string, string> = {
  avc: 'H.264',
  hevc: 'HEVC (H.265)',
};

async function codecName(track: InputTrack) {
  const codec = String(
    (await track.getCodec()) ?? (await track.getInternalCodecId()),
  );
  return CODEC_NAMES[codec] ?? codec.toUpperCase();
}

async function stillsOf(track: InputVideoTrack) {
  const start = Math.max(0, await track.getFirstTimestamp());
  const length = (await track.computeDuration()) - start;
  const frames = new CanvasSink(track, { poolSize: 1 }).canvasesAtTimestamps(
    STILLS_AT.map((share) => start + share * length),
  );
  const stills: ImageData[] = [];
  for await (const frame of frames) {
    if (frame) stills.push(pixelsOf(drawScaled(frame.canvas, PREVIEW_PIXELS)));
  }
  return stills;
}

/** Frames arrive already turned upright, and are stored that way. */
function framePainter(correct: Recolouring['correct']) {
  let context: CanvasRenderingContext2D | undefined;
  return (frame: VideoSample) => {
    context ??= newCanvas(frame.displayWidth, frame.displayHeight);
    frame.draw(context, 0, 0);
    const pixels = pixelsOf(context);
    correct(pixels.data);
    context.putImageData(pixels, 0, 0);
    return context.canvas;
  };
}

async function recolour(
  input: Input,
  track: InputVideoTrack,
  { correct, onProgress, signal }: Recolouring,
) {
  const target = new BufferTarget();
  const format =
    (await input.getFormat()) === WEBM
      ? new WebMOutputFormat()
      : new Mp4OutputFormat();
  const area =
    (await track.getDisplayWidth()) * (await track.getDisplayHeight());
  const bitrate = Math.ceil(
    Math.min(
      area * BITS_PER_PIXEL_SECOND,
      PICTURE_BITS / (await track.computeDuration()),
    ),
  );
  // With no audio options the sound's packets are copied, not coded again.
  const conversion = await Conversion.init({
    input,
    output: new Output({ format, target }),
    tracks: 'primary',
    showWarnings: false,
    video: {
      quality: new Quality({ bitrate }),
      process: framePainter(correct),
    },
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

export async function openVideo(
  file: Blob,
  format: MediaFormat,
): Promise<Footage> {
  const input = new Input({
    source: new BlobSource(file),
    formats: [MP4, QTFF, WEBM, MATROSKA],
  });
  const unreadable = () =>
    new Error(`This ${format.label} file holds no video that can be read.`);
  const track = await input.getPrimaryVideoTrack().catch(() => null);
  if (!track) throw unreadable();
  if (!(await track.canDecode())) {
    throw new Error(
      `This device can't decode ${await codecName(track)} video. Try it on the phone that filmed it.`,
    );
  }
  const stills = await stillsOf(track).catch(() => []);
  if (stills.length === 0) throw unreadable();
  return { stills, recolour: (options) => recolour(input, track, options) };
}
