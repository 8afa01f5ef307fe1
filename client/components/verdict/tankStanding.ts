import { type Alert, alertsOf, overdueOf } from '@reef/core/verdict/alerts';
import type { Verdict } from '@reef/core/verdict/verdict';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import TrendingUpDown from 'lucide-react-native/icons/trending-up-down';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

/** The worst that can be said of a tank, in a few words. */
export function tankStanding(verdicts: readonly Verdict[]) {
  const alerts = alertsOf(verdicts);
  const count = (kind: Alert['kind']) =>
    new Set(
      alerts
        .filter((alert) => alert.kind === kind)
        .map(({ verdict }) => verdict),
    ).size;

  if (verdicts.length === 0)
    return {
      label: 'No tests yet',
      tone: 'primary',
      icon: FlaskConical,
    } as const;
  if (count('outOfRange'))
    return {
      label: `${count('outOfRange')} out of range`,
      tone: 'bad',
      icon: TriangleAlert,
    } as const;
  if (count('drift'))
    return {
      label: `${count('drift')} drifting`,
      tone: 'warn',
      icon: TrendingUpDown,
    } as const;
  if (
    count('wasOutOfRange') ||
    overdueOf(verdicts).length ||
    verdicts.every(({ stale }) => stale)
  ) {
    return { label: 'Time to test', tone: 'warn', icon: Clock } as const;
  }
  if (count('possibleDrift'))
    return {
      label: 'Possible drift',
      tone: 'warn',
      icon: TrendingUpDown,
    } as const;
  return { label: 'All in range', tone: 'good', icon: CircleCheck } as const;
}
