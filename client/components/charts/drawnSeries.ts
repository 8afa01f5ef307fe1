import type { ChartSeries } from '@/lib/charts/loadSeries';
import type { SeriesKey } from '@/lib/store/recordStore';
import type { Tone } from '@/lib/theme/tones';

export interface DrawnSeries extends ChartSeries {
  name: string;
  tone: Tone;
}

const CONTROLLER_TONES: Tone[] = ['teal', 'blue', 'muted'];
const BACK_TO_FRONT = ['controller', 'manual', 'icp'];

/** Gives each series its name and colour, with tests drawn over probes. */
export const dressSeries = (
  series: readonly ChartSeries[],
  nameOf: (key: SeriesKey) => string,
): DrawnSeries[] =>
  [...series]
    .sort(
      (a, b) =>
        BACK_TO_FRONT.indexOf(a.key.source) -
        BACK_TO_FRONT.indexOf(b.key.source),
    )
    .map((each, index) => ({
      ...each,
      name: nameOf(each.key),
      tone: (
        {
          manual: 'primary',
          icp: 'violet',
          controller: CONTROLLER_TONES[index % CONTROLLER_TONES.length]!,
        } as const
      )[each.key.source],
    }));
