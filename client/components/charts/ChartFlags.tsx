import { groupBy } from '@reef/core/groupBy';
import type { EntryKind, JournalEntry } from '@reef/core/journal/entries';
import { Fragment, memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useColours } from '@/hooks/theme';
import type { Plot } from '@/lib/charts/plot';
import { SHAPES } from '@/lib/charts/shapes';
import type { LegendEntry } from './Legend';

const NOTE = { label: 'Note', shape: 'flag', tone: 'muted' } as const;
const DOSING = { label: 'Dosing', shape: 'flag', tone: 'violet' } as const;
const LIVESTOCK = { label: 'Livestock', shape: 'flag', tone: 'teal' } as const;

const LOOKS: Record<EntryKind, LegendEntry> = {
  note: NOTE,
  testNote: NOTE,
  doseChange: DOSING,
  extraDose: DOSING,
  // Too frequent for flags, which would hide the rest.
  waterChange: { label: 'Water change', shape: 'square', tone: 'blue' },
  arrival: LIVESTOCK,
  loss: LIVESTOCK,
};

/** How near a finger must come to a mark. */
const REACH = 16;

const lookOf = ({ kind }: JournalEntry) => LOOKS[kind];

const heightOf = ({ shape }: LegendEntry, plot: Plot) =>
  shape === 'flag' ? plot.top - 3 : plot.bottom - 5;

export const flagLegend = (flags: readonly JournalEntry[]) => [
  ...new Set(flags.map(lookOf)),
];

/** The entries marked at a spot: the nearest, and any that it hides. */
export function flagsAt(
  flags: readonly JournalEntry[],
  plot: Plot,
  x: number,
  y: number,
) {
  const distance = (flag: JournalEntry) =>
    Math.hypot(plot.x(flag.time) - x, heightOf(lookOf(flag), plot) - y);
  const nearest = Math.min(REACH, ...flags.map(distance));
  return flags.filter((flag) => distance(flag) < Math.min(REACH, nearest + 2));
}

/** The journal's entries: flags along the top, and water changes along the foot. */
export const ChartFlags = memo(function ChartFlags({
  plot,
  flags,
}: {
  plot: Plot;
  flags: readonly JournalEntry[];
}) {
  const colours = useColours();
  return (
    <Svg
      width={plot.width}
      height={plot.height}
      style={{ position: 'absolute' }}
    >
      {[...groupBy(flags, lookOf)].map(([look, own]) => {
        const xs = [
          ...new Set(own.map(({ time }) => Math.round(plot.x(time)))),
        ];
        const y = heightOf(look, plot);
        return (
          <Fragment key={look.label}>
            {look.shape === 'flag' && (
              <Path
                d={xs.map((x) => `M${x} ${y}V${plot.bottom}`).join('')}
                stroke={colours[look.tone]}
                strokeOpacity={0.3}
              />
            )}
            <Path
              testID={`${look.label} marks`}
              d={xs.map((x) => SHAPES[look.shape]([x, y])).join('')}
              fill={colours[look.tone]}
            />
          </Fragment>
        );
      })}
    </Svg>
  );
});
