import type { Verdict } from '@reef/core/verdict/verdict';
import { driftLabel } from '@reef/core/verdict/wording';
import Activity from 'lucide-react-native/icons/activity';
import Clock from 'lucide-react-native/icons/clock';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MoveRight from 'lucide-react-native/icons/move-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';

export const DRIFT_ICONS = {
  rising: TrendingUp,
  falling: TrendingDown,
  steady: MoveRight,
};

export function driftLook(verdict: Verdict) {
  const { drift, stale } = verdict;
  const worrying = drift && drift.direction !== 'steady' && !drift.harmless;
  return {
    label: driftLabel(verdict),
    icon: drift ? DRIFT_ICONS[drift.direction] : stale ? Clock : Ellipsis,
    tone: worrying ? 'warn' : 'muted',
  } as const;
}

export function stabilityLook({ stability, range }: Verdict) {
  if (!stability) return undefined;
  const { score, grade, provisional } = stability;
  // Out of range outranks a good score, so then it is never shown in green.
  const praised = grade === 'steady' && range === 'in' && !provisional;
  return {
    label: `Stability ${Math.round(score)}${provisional ? ' so far' : ''}`,
    icon: Activity,
    tone: praised
      ? 'good'
      : grade === 'unsteady' && !provisional
        ? 'warn'
        : 'muted',
  } as const;
}
