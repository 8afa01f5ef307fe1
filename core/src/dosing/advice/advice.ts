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
    daysToAim: number;
  };
}

export const LARGEST_CHANGE = 0.2;
const DAYS_TO_AIM = 18;
/** The dose stays while the level, this far ahead, is near the middle. */
const LOOK_AHEAD = { days: 11, shareOfWidth: 0.29 };
/** A dose is set for the use that growing corals will have by then. */
const GROWTH_WEEKS = 1.5;
/** A change that could cross the range in a month needs a test it can trust. */
const BOLD = { widthsPerDay: 0.043, surprise: 2, retestWithin: 3 * DAY };

/** To about a fiftieth, which a pump or a syringe can follow. */
function roundedToward(ml: number, present: number) {
  const step = 10 ** Math.floor(Math.log10(Math.max(ml, present) / 50));
  const round = ml > present ? Math.floor : Math.ceil;
  const rounded = Number(
    (round(Number((ml / step).toFixed(6))) * step).toPrecision(6),
  );
  return ml > present ? Math.max(present, rounded) : Math.min(present, rounded);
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
  const wanted =
    holdingMl +
    (use.perDay * use.growth * GROWTH_WEEKS) / risePerMl +
    (aim - level) / DAYS_TO_AIM / movePerMl;
  const most =
    mlPerDay > 0
      ? mlPerDay * (1 + LARGEST_CHANGE)
      : dailyRiseLimit(parameter.key, target) / risePerMl;
  const allowed = Math.min(
    most,
    Math.max(mlPerDay * (1 - LARGEST_CHANGE), wanted),
  );

  const isNeeded =
    Math.abs(level + movePerDay * LOOK_AHEAD.days - aim) >
      LOOK_AHEAD.shareOfWidth * width &&
    (Math.abs(wanted - mlPerDay) * risePerMl > use.error ||
      !isWithin(level, target));
  const advised =
    isNeeded && allowed > 0 ? roundedToward(allowed, mlPerDay) : mlPerDay;

  const isBold =
    Math.abs(advised - mlPerDay) * risePerMl > BOLD.widthsPerDay * width &&
    last.time - samples.at(-2)!.time >= BOLD.retestWithin;
  if (use.surprise > (isBold ? BOLD.surprise : ODD_SURPRISE))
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
      daysToAim: DAYS_TO_AIM,
    },
  };
}
