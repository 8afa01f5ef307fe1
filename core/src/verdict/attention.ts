import { exactValue } from '../parameters/exactValue';
import { MOST_SEEN, type SeenResult } from '../records/alertSetting';
import type { RecordData } from '../records/kinds';
import { DAY } from '../time/zoned';
import { type Alert, alertsOf, type Finding, findingsOf } from './alerts';
import { SLACK } from './sample';
import { seriesName } from './series';
import type { JudgedReading, Verdict } from './verdict';

/** How long a test can be overdue, while others are logged, before it counts as dropped. */
const DROPPED_AFTER_DAYS = 60;
const FORGOTTEN_AFTER_DAYS = 365;

export type AlertSetting = Omit<RecordData<'alertSetting'>, 'tankId'>;

/** A tank's verdicts, sorted by what they ask of the keeper. */
export interface Attention {
  /** What the keeper follows. */
  tracked: Verdict[];
  /** Set to not tracked, or plainly no longer tested. These raise nothing. */
  resting: Verdict[];
  /** From tests and controllers, most urgent first. */
  alerts: Alert[];
  /** Lab results that are out of range. */
  lab: Alert[];
  /** Alerts of either sort that are quiet until the next result. */
  seen: Alert[];
  /** What is tested by hand and has not been lately. */
  overdue: Verdict[];
}

const settingOf = (paramKey: string, settings: readonly AlertSetting[]) =>
  settings.find((setting) => setting.paramKey === paramKey);

/** `settings` are those of one tank. */
export const isTracked = (
  paramKey: string,
  settings: readonly AlertSetting[],
) => settingOf(paramKey, settings)?.tracked !== false;

const timeOf = ({ takenAt }: { takenAt: string }) => Date.parse(takenAt);

const handTestOf = ({ series }: Verdict) =>
  series.find(({ newest }) => newest.source === 'manual')?.newest;

/** The newest test by hand, of any parameter. */
export const lastTestOf = (verdicts: readonly Verdict[]) =>
  verdicts
    .flatMap((verdict) => handTestOf(verdict) ?? [])
    .sort((a, b) => timeOf(b) - timeOf(a))[0];

/** A keeper who has stopped testing altogether has dropped nothing, and is reminded. */
function isDropped(verdict: Verdict, all: readonly Verdict[], now: number) {
  const { stale, newest, parameter, range, headline } = verdict;
  if (!stale || !headline) return false;
  const dueAt = timeOf(newest) + parameter.staleDays * DAY;
  // Ammonia and nitrite are tested until they are gone, and then no more.
  const isDone = parameter.ceilingOnly && range === 'in';
  const lastTest = lastTestOf(all);
  return (
    (!!lastTest &&
      timeOf(lastTest) > dueAt + (isDone ? 0 : DROPPED_AFTER_DAYS * DAY)) ||
    (now - timeOf(newest) > FORGOTTEN_AFTER_DAYS * DAY &&
      all.some((other) => !other.stale))
  );
}

const isSameSeries = (a: SeenResult, b: SeenResult | JudgedReading) =>
  seriesName(a) === seriesName(b);

function isSeen(
  { verdict: { parameter }, series: { newest, range } }: Finding,
  settings: readonly AlertSetting[],
) {
  const seen = settingOf(parameter.key, settings)?.seen?.find((result) =>
    isSameSeries(result, newest),
  );
  if (seen?.range !== range) return false;
  const moved = Math.abs(exactValue(newest) - seen.value);
  const since = timeOf(newest) - timeOf(seen);
  // A probe reports all day, so its next result is tomorrow's, or a real move.
  return newest.source === 'controller'
    ? since >= 0 && since < DAY && moved <= parameter.noiseFloor + SLACK
    : since === 0 && moved <= SLACK;
}

/** `verdicts` and `settings` are those of one tank. */
export function attentionOf(
  verdicts: readonly Verdict[],
  settings: readonly AlertSetting[],
  now: number,
): Attention {
  const tracked = verdicts.filter(
    (verdict) =>
      isTracked(verdict.parameter.key, settings) &&
      !isDropped(verdict, verdicts, now),
  );
  const all = alertsOf(tracked);
  const seen = all.filter((alert) =>
    findingsOf(alert).every((finding) => isSeen(finding, settings)),
  );
  const unseen = all.filter((alert) => !seen.includes(alert));
  return {
    tracked,
    resting: verdicts.filter((verdict) => !tracked.includes(verdict)),
    alerts: unseen.filter(({ kind }) => kind !== 'lab'),
    lab: unseen.filter(({ kind }) => kind === 'lab'),
    seen,
    overdue: tracked.filter((verdict) => verdict.stale && handTestOf(verdict)),
  };
}

/** The settings that change when alerts are marked as seen, or brought back. */
export function markSeen(
  alerts: readonly Alert[],
  isNowSeen: boolean,
  settings: readonly AlertSetting[],
) {
  const changed = new Map<string, AlertSetting>();
  for (const { verdict, series } of alerts.flatMap(findingsOf)) {
    const paramKey = verdict.parameter.key;
    const { source, controllerId, takenAt } = series.newest;
    const before = changed.get(paramKey) ?? settingOf(paramKey, settings);
    const result: SeenResult = {
      source,
      controllerId,
      takenAt,
      value: exactValue(series.newest),
      range: series.range,
    };
    const others = before?.seen?.filter((each) => !isSameSeries(each, result));
    const seen = [...(others ?? []), ...(isNowSeen ? [result] : [])];
    changed.set(paramKey, {
      ...before,
      paramKey,
      seen: seen.slice(-MOST_SEEN),
    });
  }
  return [...changed.values()];
}
