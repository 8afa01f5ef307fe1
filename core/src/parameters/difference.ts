import { formatNumber } from '../numbers/formatNumber';
import { exactValue, type Measured } from './exactValue';
import { formatReading } from './format';
import type { Unit } from './unit';

const shownFigure = (reading: Measured, unit: Unit) =>
  reading.belowDetection
    ? formatNumber(unit.fromCanonical(exactValue(reading)), 0)
    : formatReading(reading, unit);

const decimalsIn = (text: string) => text.split('.')[1]?.length ?? 0;

/** The difference of the two figures as they are shown: "+0.3", "−15" or "0". */
export function formatDifference(from: Measured, to: Measured, unit: Unit) {
  const figures = [shownFigure(from, unit), shownFigure(to, unit)] as const;
  const change = Number(figures[1]) - Number(figures[0]);
  const size = formatNumber(
    Math.abs(change),
    Math.max(...figures.map(decimalsIn)),
  );
  return change === 0 ? size : `${change > 0 ? '+' : '−'}${size}`;
}
