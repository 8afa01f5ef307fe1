import type { Feed } from '@reef/core/controllers/contract';
import { sensorUnit } from '@reef/core/controllers/sensorUnit';
import { isPossible, isUsual } from '@reef/core/parameters/believable';
import type { Parameter } from '@reef/core/parameters/catalogue';
import { storedValue } from '@reef/core/parameters/exactValue';
import { canonicalUnitOf, findUnit } from '@reef/core/parameters/units';
import type { Unit } from '@reef/core/parameters/units';
import type { Sample } from './providers/provider';

interface Sifting {
  parameter: Parameter;
  feed: Feed;
  /** Samples up to this time were dealt with before, or are too old. */
  since: number;
  now: number;
  intervalMs: number;
}

/** A failed probe sends 0, which is a true value only for the likes of nitrate. */
const isCredible = (value: number, parameter: Parameter, unit: Unit) =>
  value === 0 || unit.toCanonical(value) === 0
    ? isUsual(value, parameter, unit)
    : isPossible(value, parameter, unit);

/** About one sample per interval, with the newest and the first after a gap. */
function thin<T extends Sample>(sorted: T[], since: number, interval: number) {
  const newest = sorted.at(-1);
  if (!newest) return [];
  const kept: T[] = [];
  let previous = since;
  for (const sample of sorted.slice(0, -1)) {
    const endsGap = kept.length === 0 && sample.time - since > 2 * interval;
    const isSpaced =
      sample.time - previous >= interval &&
      newest.time - sample.time >= interval / 2;
    if (endsGap || isSpaced) {
      kept.push(sample);
      previous = sample.time;
    }
  }
  return [...kept, newest];
}

/** Turns what a sensor sent into the values worth storing, oldest first. */
export function sift(
  samples: Sample[],
  { parameter, feed, since, now, intervalMs }: Sifting,
) {
  const chosenUnit =
    findUnit(parameter, feed.unit) ?? canonicalUnitOf(parameter);
  // A sample from a clock that runs ahead waits for a later refresh.
  const fresh = samples
    .filter(({ time }) => time > since && time <= now)
    .sort((a, b) => a.time - b.time)
    .filter((sample, at, all) => {
      const next = all[at + 1];
      return sample.time !== next?.time || sample.value !== next.value;
    });
  const unitOf = (sample: Sample) =>
    sensorUnit(parameter, sample.unit) ?? chosenUnit;
  const credible = fresh.filter((sample) =>
    isCredible(sample.value, parameter, unitOf(sample)),
  );
  const onePerTime = new Map(credible.map((sample) => [sample.time, sample]));

  return {
    values: thin([...onePerTime.values()], since, intervalMs).map((sample) => ({
      time: sample.time,
      ...storedValue(sample.value, parameter, unitOf(sample)),
    })),
    skipped: fresh.length - credible.length,
    seenUntil: fresh.at(-1)?.time ?? since,
  };
}
