import { isWithin } from '../../parameters/targets';
import { DAY } from '../../time/zoned';
import { type Sample, WEEK } from '../../verdict/sample';
import { noiseOf } from '../../verdict/trend/noise';
import { dailyRiseLimit } from '../guidedDose';
import { consumptionOf, ODD_SURPRISE } from './consumption';
import { type AdviceQuestion, gatherEvidence, type NoAdvice } from './evidence';

export interface Advice {
  outcome: 'raise' | 'lower' | 'keep';
  mlPerDay: number;
  /** The full change is more than one step may be. */
  limited: boolean;
  /** When a test will show whether it worked. */
  retestAt: number;
  working: {
    first: Sample;
    last: Sample;
    count: number;
    /** The level now, with the kit's scatter smoothed out. */
    level: number;
    usePerDay: number;
    /** What the present doses add in a day. */
    risePerDay: number;
    /** The dose that would hold the level where it is. */
    holdingMl: number;
    /** The middle of the range, which the advice makes for. */
    aim: number;
  };
}

export const LARGEST_CHANGE = 0.2;
const DAYS_TO_AIM = 17;
/**
 * The dose stays while the level, this far ahead, is near the middle. Too much
 * is the worse error, so less of the range's width is allowed above it.
 */
const LOOK_AHEAD = { days: 12, shareAbove: 0.3, shareBelow: 0.33 };
/** A raise that could cross the range in 50 days needs a test it can trust. */
const BOLD = { widthsPerDay: 0.02, surprise: 1.6 };
/** A raise that could cross it before the next test always needs a second one. */
const DRASTIC_WIDTHS_PER_DAY = 0.1;
const RETEST_WITHIN = 3 * DAY;

/** To about a fiftieth, which a pump or a syringe can follow. */
function roundedToward(ml: number, present: number) {
  const step = 10 ** Math.floor(Math.log10(Math.max(ml, present) / 50));
  const round = ml > present ? Math.floor : Math.ceil;
  const rounded = Number(
    (round(Number((ml / step).toFixed(6))) * step).toPrecision(6),
  );
  return ml > present ? Math.max(present, rounded) : Math.min(present, rounded);
}

/**
 * `widthsPerDay` is how fast the change alone would move the level. A cut waits
 * only on a wild test, as the level goes on climbing meanwhile.
 */
function needsRetest(
  samples: Sample[],
  surprise: number,
  widthsPerDay: number,
) {
  if (surprise > ODD_SURPRISE) return true;
  if (samples.at(-1)!.time - samples.at(-2)!.time < RETEST_WITHIN) return false;
  return (
    widthsPerDay > DRASTIC_WIDTHS_PER_DAY ||
    (widthsPerDay > BOLD.widthsPerDay && surprise > BOLD.surprise)
  );
}

/** The daily dose that holds the level and brings it toward mid-range. */
export function adviseDose(question: AdviceQuestion): Advice | NoAdvice {
  const evidence = gatherEvidence(question);
  if ('outcome' in evidence) return evidence;
  const { series, parameter, target, mlPerDay, now } = question;
  const { samples, riseWithin, risePerMl, risePerDay } = evidence;
  const [first, last] = [samples[0]!, samples.at(-1)!];
  const noise = noiseOf(samples, parameter, target, series.isDaily);
  const use = consumptionOf(samples, riseWithin, noise);

  const movePerMl = use.strength * risePerMl;
  const movePerDay = use.strength * (risePerDay - use.perDay);
  const level = Math.max(
    parameter.possible.min,
    use.level + (movePerDay * (now - last.time)) / DAY,
  );
  const width = target.max - target.min;
  const aim = target.min + width / 2;
  const holdingMl = mlPerDay - movePerDay / movePerMl;
  // Below the middle, a dose allows for a week of the corals' growth.
  const growth = level < aim ? use.growth : 0;
  const wanted =
    holdingMl +
    (use.perDay * growth) / risePerMl +
    (aim - level) / DAYS_TO_AIM / movePerMl;
  const most =
    mlPerDay > 0
      ? mlPerDay * (1 + LARGEST_CHANGE)
      : dailyRiseLimit(parameter.key, target) / risePerMl;
  const allowed = Math.min(
    most,
    Math.max(mlPerDay * (1 - LARGEST_CHANGE), wanted),
  );

  const shareAhead = (level + movePerDay * LOOK_AHEAD.days - aim) / width;
  const isNeeded =
    (shareAhead > LOOK_AHEAD.shareAbove ||
      -shareAhead > LOOK_AHEAD.shareBelow) &&
    (Math.abs(wanted - mlPerDay) * risePerMl > use.error ||
      !isWithin(level, target));
  const advised =
    isNeeded && allowed > 0 ? roundedToward(allowed, mlPerDay) : mlPerDay;

  const widthsPerDay = ((advised - mlPerDay) * risePerMl) / width;
  if (needsRetest(samples, use.surprise, widthsPerDay))
    return { outcome: 'wait', reason: 'sudden' };

  return {
    outcome:
      advised === mlPerDay ? 'keep' : advised > mlPerDay ? 'raise' : 'lower',
    mlPerDay: advised,
    limited: advised !== mlPerDay && allowed !== wanted,
    retestAt: now + WEEK,
    working: {
      first,
      last,
      count: samples.length,
      level,
      usePerDay: use.perDay,
      risePerDay,
      holdingMl: Math.max(0, holdingMl),
      aim,
    },
  };
}
