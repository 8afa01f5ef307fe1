import { type Alert, findingsOf, isUrgent } from '@reef/core/verdict/alerts';
import type { Attention } from '@reef/core/verdict/attention';
import { counted } from '@reef/core/verdict/wording';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Cpu from 'lucide-react-native/icons/cpu';
import Eye from 'lucide-react-native/icons/eye';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Microscope from 'lucide-react-native/icons/microscope';
import TrendingUpDown from 'lucide-react-native/icons/trending-up-down';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { Look } from './looks';

const parametersOf = (alerts: readonly Alert[]) =>
  new Set(alerts.flatMap(findingsOf).map(({ verdict }) => verdict)).size;

function alertStanding(alerts: readonly Alert[]): Look | undefined {
  const live = alerts.filter(({ series }) => !series.stale);
  const count = parametersOf(live);
  if (count === 0) return undefined;
  if (live.every(({ kind }) => kind === 'trend'))
    return { label: `${count} drifting`, tone: 'warn', icon: TrendingUpDown };
  const allOut = live.every(({ series }) => series.range !== 'in');
  return {
    label: allOut
      ? `${count} out of range`
      : `${count} ${count === 1 ? 'needs' : 'need'} attention`,
    tone: live.some(isUrgent) ? 'bad' : 'warn',
    icon: TriangleAlert,
  };
}

/** The worst that can be said of a tank, in a few words. */
export function tankStanding(
  { tracked, resting, alerts, lab, seen, overdue }: Attention,
  hasFailingController: boolean,
): Look {
  const alerting = alertStanding(alerts);
  if (alerting) return alerting;
  if (hasFailingController)
    return { label: 'Check the controller', tone: 'warn', icon: Cpu };
  if (tracked.length === 0) {
    const label = resting.length > 0 ? 'Nothing tracked' : 'No tests yet';
    return { label, tone: 'primary', icon: FlaskConical };
  }
  if (alerts[0] || overdue[0] || tracked.every(({ stale }) => stale))
    return { label: 'Time to test', tone: 'warn', icon: Clock };
  if (lab[0])
    return { label: 'Check lab results', tone: 'warn', icon: Microscope };
  if (seen[0]) {
    const label = `${counted(seen.length, 'alert')} seen`;
    return { label, tone: 'muted', icon: Eye };
  }
  return { label: 'All in range', tone: 'good', icon: CircleCheck };
}
