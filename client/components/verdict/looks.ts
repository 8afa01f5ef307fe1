import { type Alert, alertsOf, isUrgent } from '@reef/core/verdict/alerts';
import {
  describeDrift,
  movingTrend,
  trendLabel,
} from '@reef/core/verdict/trendWording';
import type { Unit } from '@reef/core/parameters/units';
import type { SeriesVerdict, Verdict } from '@reef/core/verdict/verdict';
import {
  capitalised,
  describeStability,
  standingOf,
} from '@reef/core/verdict/wording';
import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MoveRight from 'lucide-react-native/icons/move-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Zap from 'lucide-react-native/icons/zap';
import type { Tone } from '@/lib/theme/tones';

/** Status is always a word and an icon as well as a colour. */
export interface Look {
  label: string;
  icon: LucideIcon;
  tone: Tone;
}

export const RANGE_LOOKS = {
  low: { label: 'Low', tone: 'bad', icon: ArrowDown },
  in: { label: 'In range', tone: 'good', icon: Check },
  high: { label: 'High', tone: 'bad', icon: ArrowUp },
} as const;

const TREND_ICONS = {
  rising: TrendingUp,
  falling: TrendingDown,
  level: MoveRight,
  unknown: Ellipsis,
};

const isWorrying = ({ trend, sudden }: SeriesVerdict) =>
  trend?.outlook === 'leaving' ||
  trend?.outlook === 'worsening' ||
  sudden?.state === 'unconfirmed';

function courseIcon({ trend, sudden }: SeriesVerdict) {
  if (sudden?.state === 'unconfirmed') return Zap;
  return trend ? TREND_ICONS[trend.direction] : Clock;
}

/** The range of the newest reading. It is green only when no series has an alert. */
export function rangeLook(verdict: Verdict): Look {
  const { range, stale, marginal } = verdict;
  const { icon, tone } = RANGE_LOOKS[range];
  const label = capitalised(standingOf(verdict));
  if (range !== 'in')
    return { label, icon, tone: stale || marginal ? 'warn' : tone };
  if (stale) return { label, icon, tone: 'muted' };
  const [alert] = alertsOf([verdict]);
  if (!alert) return { label, icon, tone };
  const warning = { icon: TriangleAlert, tone: 'warn' } as const;
  if (alert.series.range !== 'in')
    return { ...warning, label: 'Sources differ' };
  return {
    ...warning,
    label: alert.kind === 'trend' ? 'In range for now' : 'In range; retest',
  };
}

export const trendLook = (verdict: Verdict, unit: Unit): Look => ({
  label: trendLabel(verdict, unit),
  icon: verdict.headline ? courseIcon(verdict) : Ellipsis,
  tone: isWorrying(verdict) && alertsOf([verdict])[0] ? 'warn' : 'muted',
});

/** The 7-day figure, when it is past its threshold. */
export function driftLook(verdict: Verdict, unit: Unit): Look | undefined {
  const { drift } = verdict;
  if (!drift || drift.direction === 'steady') return undefined;
  const isCalm =
    drift.withinScatter ||
    drift.harmless ||
    movingTrend(verdict)?.outlook === 'recovering' ||
    verdict.sudden?.state === 'reverted';
  return {
    label: `7-day drift ${describeDrift(verdict, unit)}`,
    icon: CalendarRange,
    tone: isCalm ? 'muted' : 'warn',
  };
}

export function stabilityLook(verdict: Verdict): Look | undefined {
  const { stability } = verdict;
  if (!stability) return undefined;
  const grade = stability.provisional ? undefined : stability.grade;
  // Any warning outranks a good score, so then it is never shown in green.
  const praised = grade === 'steady' && rangeLook(verdict).tone === 'good';
  return {
    // "Stability 97, stable" would say it twice.
    label: `Stability ${grade === 'steady' ? Math.round(stability.score) : describeStability(verdict)}`,
    icon: Activity,
    tone: praised ? 'good' : grade === 'unsteady' ? 'warn' : 'muted',
  };
}

export function alertLook(alert: Alert): Omit<Look, 'label'> {
  const { kind, series } = alert;
  return {
    icon:
      kind === 'trend' || kind === 'sudden'
        ? courseIcon(series)
        : RANGE_LOOKS[series.range].icon,
    tone: isUrgent(alert) ? 'bad' : 'warn',
  };
}
