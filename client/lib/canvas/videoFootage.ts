import { LIMITS } from '@reef/core/limits';
import type { MediaFormat } from '@reef/core/media/formats';
import {
  CanvasSink,
  Mp4OutputFormat,
  Quality,
  WEBM,
  WebMOutputFormat,
  type Input,
  type InputVideoTrack,
  type VideoSample,
} from 'mediabunny';
import { drawScaled, newCanvas, pixelsOf } from './drawing';
import { PREVIEW_PIXELS, type Footage, type Recolouring } from './footage';
import { codecName, copyVideo, videoInput } from './videoCopy';

const STILLS_AT = [0.1, 0.3, 0.5, 0.7, 0.9];

/** About 10 Mbit/s at 1080p. */
const BITS_PER_PIXEL_SECOND = 5;

/** Leaves room under the size limit for the sound and for overshoot. */
const PICTURE_BITS = 0.8 * LIMITS.videoBytes * 8;

/** H.264, which every device plays and is tried first, takes no odd side. */
const even = (side: number) => side + (side % 2);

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
function framePainter(
  width: number,
  height: number,
  correct: Recolouring['correct'],
) {
  const context = newCanvas(width, height);
  return (frame: VideoSample) => {
    frame.draw(context, 0, 0, width, height);
    const pixels = pixelsOf(context);
    correct(pixels.data);
    context.putImageData(pixels, 0, 0);
    return context.canvas;
  };
}

async function recolour(
  input: Input,
  track: InputVideoTrack,
  { correct, ...progress }: Recolouring,
) {
  const width = even(await track.getDisplayWidth());
  const height = even(await track.getDisplayHeight());
  const bitrate = Math.ceil(
    Math.min(
      width * height * BITS_PER_PIXEL_SECOND,
      PICTURE_BITS / (await track.computeDuration()),
    ),
  );
  return copyVideo(input, {
    ...progress,
    format:
      (await input.getFormat()) === WEBM
        ? new WebMOutputFormat()
        : new Mp4OutputFormat(),
    video: {
      quality: new Quality({ bitrate }),
      process: framePainter(width, height, correct),
      processedWidth: width,
      processedHeight: height,
    },
  });
}

export async function openVideo(
  file: Blob,
  format: MediaFormat,
): Promise<Footage> {
  const input = videoInput(file);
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
