import { roundTo } from '../numbers/formatNumber';
import { exactValue } from '../parameters/exactValue';
import {
  changeInUnit,
  displayUnit,
  type UnitSettings,
} from '../parameters/units';
import type { Clock } from '../time/zoned';
import { alertsOf } from '../verdict/alerts';
import { describeAlert } from '../verdict/alertWording';
import { type AlertSetting, attentionOf } from '../verdict/attention';
import { describeVerdict, movingTrend } from '../verdict/trendWording';
import { verdictFigures, type Verdict } from '../verdict/verdict';
import { SOURCE_NAMES } from '../verdict/wording';
import type { History } from './history';
import { offsetTimeWriter } from './offsetTime';
import { readingSections, type ReportSection } from './readingSections';
import {
  recordSections,
  volumeOf,
  type ReportSettings,
} from './recordSections';
import { inUnit } from './reportFigures';
import { originName, type Value } from './tables';

export interface Report {
  tank: { name: string; volume: number; volumeUnit: string };
  exportedAt: string;
  timeZone: string;
  from: string | null;
  to: string | null;
  about: string[];
  sections: ReportSection[];
}

const ABOUT = [
  'Status is as of the export, whatever the dates chosen. Range compares the newest reading with the target; stale means that it is too old to rely on.',
  "Trend weighs up to 120 days of tests against the kit's scatter, and is the figure to rely on. Unknown means that the tests can't yet tell. Sudden means that the newest test is far from what the others predict, and awaits a retest.",
  'Drift is the least-squares change per week over the last 7 days alone, flagged when it exceeds 15% of the width of the target. Between weekly tests it is mostly scatter.',
  'Stability runs from 0 to 100 over 14 days: 90 and up is stable, 80 and up is fair.',
  'Manual tests, each controller and lab (ICP) results are separate series and are never pooled. Controller readings are summarised by day.',
];

function statusRow(
  verdict: Verdict,
  clock: Clock,
  settings: UnitSettings,
  writeTime: (instant: string) => string,
): Value[] {
  const { parameter, target, newest } = verdict;
  const unit = displayUnit(parameter, settings);
  const shown = (canonical: number) => inUnit(canonical, unit);
  const figures = verdictFigures(verdict);
  const since = movingTrend(verdict)?.line[0].time;
  const middle = (target.min + target.max) / 2;
  const weekly = (change: number | null) =>
    change === null
      ? undefined
      : roundTo(changeInUnit(change, middle, unit), unit.decimals + 1);
  return [
    parameter.label,
    unit.id,
    shown(target.min),
    shown(target.max),
    shown(exactValue(newest)),
    writeTime(newest.takenAt),
    figures.range,
    figures.stale,
    figures.trend,
    weekly(figures.trendPerWeek),
    since && writeTime(new Date(since).toISOString()),
    figures.sudden,
    figures.drift,
    weekly(figures.changePerWeek),
    figures.stability === null ? undefined : Math.round(figures.stability),
    describeVerdict(verdict, unit, clock),
  ];
}

/** The status follows the newest reading, and a warning may come from any series. */
const warningSection = (
  verdicts: Verdict[],
  clock: Clock,
  { names }: History,
  settings: UnitSettings,
  writeTime: (instant: string) => string,
): ReportSection => ({
  key: 'warnings',
  title: 'Warnings, most urgent first',
  fields: ['parameter', 'source', 'latestAt', 'warning'],
  rows: alertsOf(verdicts).map((alert) => {
    const { parameter } = alert.verdict;
    const { newest } = alert.series;
    const unit = displayUnit(parameter, settings);
    const { title, detail } = describeAlert(alert, unit, clock);
    return [
      parameter.label,
      originName(newest, names) ?? SOURCE_NAMES[newest.source],
      writeTime(newest.takenAt),
      `${title}. ${detail}`,
    ];
  }),
});

/** A tank's history in the keeper's units, with what a reader needs to judge it. */
export function buildReport(
  history: History,
  verdicts: Verdict[],
  settings: ReportSettings,
  now: number,
  alertSettings: readonly AlertSetting[] = [],
): Report {
  const { tank, range, readings, timeZone } = history;
  const writeTime = offsetTimeWriter(timeZone);
  const clock = { now, timeZone };
  // A warning that the keeper has seen is still news to the reader.
  const { tracked } = attentionOf(verdicts, alertSettings, now);
  const status: ReportSection = {
    key: 'status',
    title: 'Status and targets',
    fields: [
      'parameter',
      'unit',
      'targetMin',
      'targetMax',
      'latest',
      'latestAt',
      'range',
      'stale',
      'trend',
      'trendPerWeek',
      'trendSince',
      'sudden',
      'drift',
      'changePerWeek',
      'stability',
      'verdict',
    ],
    rows: verdicts.map((verdict) =>
      statusRow(verdict, clock, settings, writeTime),
    ),
  };
  return {
    tank: { name: tank.name, ...volumeOf(tank.volumeLiters, settings) },
    exportedAt: writeTime(new Date(now - (now % 1000)).toISOString()),
    timeZone,
    from: range.from ?? null,
    to: range.to ?? null,
    about: ABOUT,
    sections: [
      status,
      warningSection(tracked, clock, history, settings, writeTime),
      ...(readings
        ? readingSections(readings, history, settings, writeTime)
        : []),
      ...recordSections(history, settings),
    ],
  };
}
