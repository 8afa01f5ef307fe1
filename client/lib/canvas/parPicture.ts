import { parText } from '@reef/core/par/entry';
import {
  cssColour,
  HEAT_OPACITY,
  HEAT_RAMP,
  heatBands,
  heatScale,
  legendTicks,
} from '@reef/core/par/heat';
import type { ParPoint } from '@reef/core/par/interpolate';
import palette from '@/lib/theme/palette.json';
import { newCanvas, toJpeg } from './drawing';

type Context = CanvasRenderingContext2D;

const WIDTH = 1600;
const MARGIN = 48;
const FOOTER = 250;
const COLOURS = palette.light;

const font = (size: number) => `700 ${size}px Figtree700, sans-serif`;

function gradient(
  context: Context,
  colours: string[],
  from: number,
  to: number,
) {
  const fill = context.createLinearGradient(from, 0, to, 0);
  colours.forEach((colour, index) =>
    fill.addColorStop(index / (colours.length - 1), colour),
  );
  return fill;
}

function drawHeat(context: Context, points: ParPoint[], height: number) {
  const grid = { bands: 160, stops: 80 };
  const heat = newCanvas(WIDTH, grid.bands);
  heatBands(points, WIDTH / height, grid).forEach((colours, band) => {
    heat.fillStyle = gradient(heat, colours, 0, WIDTH);
    heat.fillRect(0, band, WIDTH, 1);
  });
  context.globalAlpha = HEAT_OPACITY;
  context.drawImage(heat.canvas, 0, 0, WIDTH, height);
  context.globalAlpha = 1;
}

function drawReading(context: Context, point: ParPoint, height: number) {
  const [halfWidth, halfHeight] = [56, 28];
  const inside = (at: number, margin: number, length: number) =>
    Math.min(length - margin, Math.max(margin, at * length));
  const x = inside(point.x, halfWidth, WIDTH);
  const y = inside(point.y, halfHeight, height);
  context.fillStyle = COLOURS.card;
  context.beginPath();
  context.roundRect(
    x - halfWidth,
    y - halfHeight,
    2 * halfWidth,
    2 * halfHeight,
    halfHeight,
  );
  context.fill();
  context.fillStyle = COLOURS.ink;
  context.font = font(34);
  context.textAlign = 'center';
  context.fillText(parText(point.par), x, y + 2, 2 * halfWidth - 16);
}

function drawLegend(
  context: Context,
  points: ParPoint[],
  caption: string,
  top: number,
) {
  const span = WIDTH - 2 * MARGIN;
  context.fillStyle = gradient(
    context,
    HEAT_RAMP.map(cssColour),
    MARGIN,
    MARGIN + span,
  );
  context.fillRect(MARGIN, top + 116, span, 36);

  context.fillStyle = COLOURS['on-header'];
  context.font = font(42);
  context.textAlign = 'left';
  context.fillText(caption, MARGIN, top + 62, span - 400);
  context.font = font(32);
  context.textAlign = 'right';
  context.fillText('PAR, µmol/m²/s', MARGIN + span, top + 62);
  legendTicks(heatScale(points)).forEach((par, index, { length }) => {
    context.textAlign =
      index === 0 ? 'left' : index === length - 1 ? 'right' : 'center';
    context.fillText(
      String(par),
      MARGIN + (span * index) / (length - 1),
      top + 192,
    );
  });
}

/** The photo, its overlay, the readings and the legend as one JPEG. */
export async function renderParPicture(
  photo: Blob,
  points: ParPoint[],
  caption: string,
) {
  const image = await createImageBitmap(photo);
  const height = Math.ceil((WIDTH * image.height) / image.width);
  const context = newCanvas(WIDTH, height + FOOTER);
  context.fillStyle = COLOURS.header;
  context.fillRect(0, 0, WIDTH, height + FOOTER);
  context.drawImage(image, 0, 0, WIDTH, height);
  image.close();
  context.textBaseline = 'middle';
  drawHeat(context, points, height);
  points.forEach((point) => drawReading(context, point, height));
  drawLegend(context, points, caption, height);
  return toJpeg(context.canvas);
}
