import type { Feed } from '@reef/core/controllers/contract';
import { sensorUnit } from '@reef/core/controllers/sensorUnit';
import { isPossible, isUsual } from '@reef/core/parameters/believable';
import type { Parameter } from '@reef/core/parameters/catalogue';
import { storedValue } from '@reef/core/parameters/exactValue';
import { rangeOf, type Target } from '@reef/core/parameters/targets';
import { canonicalUnitOf, findUnit } from '@reef/core/parameters/units';
import type { Unit } from '@reef/core/parameters/units';
import { remember } from '@reef/core/remember';
import { HOUR } from '@reef/core/time/zoned';
import type { Sample } from './providers/provider';

interface Sifting {
  parameter: Parameter;
  target: Target;
  feed: Feed;
  /** Samples up to this time were dealt with before, or are too old. */
  since: number;
  now: number;
  intervalMs: number;
  listsChanges: boolean;
  /** The last credible value before `since`, as the sensor sent it. */
  lastValue?: number;
}

type Level = Sample & { canonical: number };

/** A failed probe sends 0, which is a true value only for the likes of nitrate. */
const isCredible = (value: number, parameter: Parameter, unit: Unit) =>
  value === 0 || unit.toCanonical(value) === 0
    ? isUsual(value, parameter, unit)
    : isPossible(value, parameter, unit);

/** An interval's last sample, after its lowest and highest if out of range. */
function standingFor(interval: Level[], target: Target) {
  const last = interval.at(-1)!;
  let [lowest, highest] = [last, last];
  for (const sample of interval) {
    if (sample.canonical < lowest.canonical) lowest = sample;
    if (sample.canonical > highest.canonical) highest = sample;
  }
  return interval.filter(
    (sample) =>
      sample === last ||
      (sample === lowest && rangeOf(sample.canonical, target) === 'low') ||
      (sample === highest && rangeOf(sample.canonical, target) === 'high'),
  );
}

/** The newest sample and the first after a gap each end an interval too. */
function thin(sorted: Level[], { since, intervalMs, target }: Sifting) {
  const kept: Level[] = [];
  let [previous, start] = [since, 0];
  for (const [at, { time }] of sorted.entries()) {
    const endsGap = at === 0 && time - since > 2 * intervalMs;
    const isSpaced =
      time - previous >= intervalMs &&
      sorted.at(-1)!.time - time >= intervalMs / 2;
    if (endsGap || isSpaced || at === sorted.length - 1) {
      kept.push(...standingFor(sorted.slice(start, at + 1), target));
      [previous, start] = [time, at + 1];
    }
  }
  return kept;
}

/** Turns what a sensor sent into the values worth storing, oldest first. */
export function sift(samples: Sample[], sifting: Sifting) {
  const { parameter, feed, since, now, listsChanges } = sifting;
  const chosenUnit =
    findUnit(parameter, feed.unit) ?? canonicalUnitOf(parameter);
  const unitOf = remember(
    (label: string) => sensorUnit(parameter, label) ?? chosenUnit,
  );
  // A sample from a clock that runs ahead waits for a later refresh.
  const all = samples
    .filter(({ time }) => time <= now)
    .sort((a, b) => a.time - b.time)
    .filter(({ time, value }, at, sorted) => {
      const next = sorted[at + 1];
      return time !== next?.time || value !== next.value;
    });
  const credible = all.filter(({ value, unit }) =>
    isCredible(value, parameter, unitOf(unit)),
  );
  const isFresh = ({ time }: Sample) => time > since;
  const measured = credible
    .filter(({ time }, at) => time !== credible[at + 1]?.time)
    .filter(({ value }, at, list) => {
      const before = list[at - 1]?.value ?? sifting.lastValue;
      return !listsChanges || value !== before;
    })
    .filter(isFresh)
    .map((sample) => ({
      ...sample,
      canonical: unitOf(sample.unit).toCanonical(sample.value),
    }));
  const [newest, lastCredible] = [all.at(-1), credible.at(-1)];

  return {
    values: thin(measured, sifting).map(({ time, value, unit }) => ({
      time,
      ...storedValue(value, parameter, unitOf(unit)),
    })),
    skipped: all.filter(isFresh).length - credible.filter(isFresh).length,
    seenUntil: Math.max(since, newest?.time ?? since),
    lastValue: lastCredible?.value ?? sifting.lastValue,
    /** A glitch passes; this probe has sent nothing credible for an hour. */
    hasFailed:
      newest !== lastCredible && now - (lastCredible?.time ?? 0) > HOUR,
  };
}
