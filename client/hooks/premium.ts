import type { PremiumFeature } from '@reef/core/premium/features';
import { openUpgrade } from '@/lib/premium/upgrade';
import { useSession } from '@/lib/session/session';

export const useIsPremium = () =>
  useSession((session) => session.user?.premium ?? false);

function gate(feature: PremiumFeature, action: () => void) {
  if (useSession.getState().user?.premium) action();
  else openUpgrade({ feature, resume: action });
}

/** Runs an action at once with Premium, and otherwise after the purchase. */
export const usePremiumGate = () => gate;
