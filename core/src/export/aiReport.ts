import { exactValue } from '../parameters/exactValue';
import {
  changeInUnit,
  displayUnit,
  type UnitSettings,
} from '../parameters/units';
import { verdictFigures, type Verdict } from '../verdict/verdict';
import { describeVerdict } from '../verdict/wording';
import type { History } from './history';
import { kindLabel } from './labels';
import { offsetTimeWriter } from './offsetTime';
import { readingSections, tidy, type ReportSection } from './readingSections';
import { recordTable, type Table, type Value } from './tables';

export interface Report {
  tank: { name: string; volumeLitres: number };
  exportedAt: string;
  timeZone: string;
  from: string | null;
  to: string | null;
  about: string[];
  sections: ReportSection[];
}

/** Of no use to a reader, or not for a third party's eyes. */
const WITHHELD = ['id', 'address', 'feeds', 'storagePath'];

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
  const shown = (canonical: number) => tidy(unit.fromCanonical(canonical));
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
      : tidy(changeInUnit(changePerWeek, middle, unit)),
    stability === null ? undefined : Math.round(stability),
    describeVerdict(verdict, unit),
  ];
}

function withoutWithheld({ fields, rows }: Table): Table {
  const isKept = (_: unknown, at: number) =>
    !WITHHELD.includes(fields[at] ?? '');
  return {
    fields: fields.filter(isKept),
    rows: rows.map((row) => row.filter(isKept)),
  };
}

/** A tank's history in the keeper's units, with what a reader needs to judge it. */
export function buildReport(
  history: History,
  verdicts: Verdict[],
  settings: UnitSettings,
  now: number,
): Report {
  const { tank, range, readings, records, timeZone } = history;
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
    tank: { name: tank.name, volumeLitres: tidy(tank.volumeLiters) },
    exportedAt: writeTime(new Date(now - (now % 1000)).toISOString()),
    timeZone,
    from: range.from ?? null,
    to: range.to ?? null,
    about: ABOUT,
    sections: [
      status,
      ...(readings
        ? readingSections(readings, history, settings, writeTime)
        : []),
      ...records.map(([kind, each]) => ({
        key: kind,
        title: kindLabel(kind),
        ...withoutWithheld(recordTable(kind, each, history)),
      })),
    ],
  };
}
