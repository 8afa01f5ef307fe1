import type { Identified } from '../records/kinds';
import { DAY } from '../time/zoned';
import { type Catalogue, inCatalogueOrder } from './catalogue';
import { exactValue } from './exactValue';
import { type LabLine, labLine } from './labReports';
import type { Parameter } from './parameter';
import { rangeOf, type Target } from './targets';

type Reading = Identified<'reading'>;

export const LAB_NEWS = {
  left: 'Now out of range',
  worse: 'Further out of range',
  closer: 'Closer to range',
  back: 'Back in range',
  nearingMax: 'Rising toward its limit',
  nearingMin: 'Falling toward its limit',
} as const;

/** One parameter through several reports. `reading` is its newest result. */
export interface LabCourse<R = Reading> extends LabLine<R> {
  /** One for each report, newest first; undefined where it was not measured. */
  results: (R | undefined)[];
  previous?: R;
  /** How far it has run in one direction, in widths of its target. */
  movement: number;
  news?: keyof typeof LAB_NEWS;
}

/** Less than this share of a target's width may be the lab's own scatter. */
const SCATTER = 0.25;

/** `values` are newest first. */
function runOf([newest = 0, ...earlier]: number[]) {
  let start = newest;
  const way = Math.sign(newest - (earlier[0] ?? newest));
  for (const value of earlier) {
    if (way === 0 || Math.sign(start - value) !== way) break;
    start = value;
  }
  return newest - start;
}

function newsOf(values: number[], parameter: Parameter, target: Target) {
  const [now, before] = values;
  if (now === undefined || before === undefined || parameter.isUnknown)
    return undefined;
  const [range, was] = [rangeOf(now, target), rangeOf(before, target)];
  if (range !== was) return range === 'in' ? 'back' : 'left';

  const step = now - before;
  const least = SCATTER * (target.max - target.min);
  if (range !== 'in') {
    if (Math.abs(step) < least) return undefined;
    return step > 0 === (range === 'high') ? 'worse' : 'closer';
  }
  // One step is often scatter, unless it crosses most of the range.
  const run = Math.abs(runOf(values));
  const isSustained = run > Math.abs(step) && Math.abs(step) >= least;
  if (!isSustained && Math.abs(step) < 3 * least) return undefined;
  const next = rangeOf(now + step, target);
  if (next === 'high') return 'nearingMax';
  return next === 'low' && target.min > 0 ? 'nearingMin' : undefined;
}

/**
 * Every parameter in the reports, which come newest first. The biggest movers
 * lead; one that the newest report lacks has not moved.
 */
export function labCourses<R extends Reading>(
  reports: R[][],
  catalogue: Catalogue,
  targetOf: (parameter: Parameter) => Target,
): LabCourse<R>[] {
  const keys = inCatalogueOrder(reports.flat(), catalogue).map(
    ({ paramKey }) => paramKey,
  );
  return [...new Set(keys)]
    .map((key): LabCourse<R> => {
      const parameter = catalogue.get(key);
      const target = targetOf(parameter);
      const results = reports.map((report) =>
        report.find(({ paramKey }) => paramKey === key),
      );
      const measured = results.filter((result) => result !== undefined);
      const values = results[0] ? measured.map(exactValue) : [];
      return {
        ...labLine(measured[0]!, parameter, target),
        results,
        previous: results[0] && measured[1],
        movement: Math.abs(runOf(values)) / (target.max - target.min),
        news: newsOf(values, parameter, target),
      };
    })
    .sort((a, b) => b.movement - a.movement);
}

export const isHeadingOut = ({ news }: LabCourse) =>
  news === 'nearingMax' || news === 'nearingMin';

/** Tests this near to a sample are of the same water. */
export const SAME_DAYS = 3 * DAY;

/** In noise floors: a kit's scatter alone seldom takes it this far. */
const DISAGREES_FROM = 1.5;

export interface Disagreement<R = Reading> {
  parameter: Parameter;
  lab: R;
  /** The test nearest in time to the sample. */
  kit: R;
}

/** Where every test around a sample lies well to one side of the lab's result. */
export function kitDisagreements<R extends Reading>(
  results: R[],
  tests: R[],
  catalogue: Catalogue,
): Disagreement<R>[] {
  return inCatalogueOrder(results, catalogue).flatMap((lab) => {
    const parameter = catalogue.get(lab.paramKey);
    const gap = ({ takenAt }: R) =>
      Math.abs(Date.parse(takenAt) - Date.parse(lab.takenAt));
    const near = tests
      .filter(
        (test) => test.paramKey === lab.paramKey && gap(test) <= SAME_DAYS,
      )
      .sort((a, b) => gap(a) - gap(b));
    // A kit's error grows with the reading, above the usual range.
    const allowed =
      DISAGREES_FROM *
      (parameter.noiseFloor || SCATTER * (parameter.max - parameter.min)) *
      Math.max(1, lab.value / parameter.max);
    const errors = near.map((test) => exactValue(test) - exactValue(lab));
    const isApart =
      errors.every((error) => error > allowed) ||
      errors.every((error) => error < -allowed);
    return near[0] && isApart && !parameter.isUnknown
      ? { parameter, lab, kit: near[0] }
      : [];
  });
}
