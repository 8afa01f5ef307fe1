import { roundTo } from '../numbers/formatNumber';
import { exactValue } from '../parameters/exactValue';
import {
  changeInUnit,
  displayUnit,
  type UnitSettings,
} from '../parameters/units';
import { alertsOf } from '../verdict/alerts';
import { describeAlert } from '../verdict/alertWording';
import { verdictFigures, type Verdict } from '../verdict/verdict';
import { describeVerdict, SOURCE_NAMES } from '../verdict/wording';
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
  'Drift is the least-squares change per week, flagged when it exceeds 15% of the width of the target. Unknown means too few tests.',
  'Stability runs from 0 to 100 over 14 days: 90 and up is steady, 80 and up is fair.',
  'Manual tests, each controller and lab (ICP) results are separate series and are never pooled. Controller readings are summarised by day.',
];

function statusRow(
  verdict: Verdict,
  settings: UnitSettings,
  writeTime: (instant: string) => string,
): Value[] {
  const { parameter, target, newest } = verdict;
  const unit = displayUnit(parameter, settings);
  const shown = (canonical: number) => inUnit(canonical, unit);
  const { range, stale, drift, changePerWeek, stability } =
    verdictFigures(verdict);
  const middle = (target.min + target.max) / 2;
  return [
    parameter.label,
    unit.id,
    shown(target.min),
    shown(target.max),
    shown(exactValue(newest)),
    writeTime(newest.takenAt),
    range,
    stale,
    drift,
    changePerWeek === null
      ? undefined
      : roundTo(changeInUnit(changePerWeek, middle, unit), unit.decimals + 1),
    stability === null ? undefined : Math.round(stability),
    describeVerdict(verdict, unit),
  ];
}

/** The status follows the newest reading, and a warning may come from any series. */
const warningSection = (
  verdicts: Verdict[],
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
    const { title, detail } = describeAlert(alert, unit);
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
): Report {
  const { tank, range, readings, timeZone } = history;
  const writeTime = offsetTimeWriter(timeZone);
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
      'drift',
      'changePerWeek',
      'stability',
      'verdict',
    ],
    rows: verdicts.map((verdict) => statusRow(verdict, settings, writeTime)),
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
      warningSection(verdicts, history, settings, writeTime),
      ...(readings
        ? readingSections(readings, history, settings, writeTime)
        : []),
      ...recordSections(history, settings),
    ],
  };
}
