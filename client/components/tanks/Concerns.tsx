import { alertsOf } from '@reef/core/verdict/alerts';
import { alertTitle } from '@reef/core/verdict/alertWording';
import type { Verdict } from '@reef/core/verdict/verdict';
import { AppText } from '../AppText';

const NAMED = 3;

/** Names a tank's alerts, as its card shows only three of its values. */
export function Concerns({ verdicts }: { verdicts: Verdict[] }) {
  const titles = [...new Set(alertsOf(verdicts).map(alertTitle))];
  if (titles.length === 0) return null;
  const more = titles.length > NAMED ? [`${titles.length - NAMED} more`] : [];
  return (
    <AppText testID="concerns" variant="label" colour="ink">
      {[...titles.slice(0, NAMED), ...more].join(' · ')}
    </AppText>
  );
}
