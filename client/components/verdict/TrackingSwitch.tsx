import { isTracked } from '@reef/core/verdict/attention';
import type { Verdict } from '@reef/core/verdict/verdict';
import { useAlertSettings, useSetTracked } from '@/hooks/alerts';
import { Card } from '../Card';
import { Toggle } from '../Toggle';

interface TrackingSwitchProps {
  tankId: string;
  verdict: Verdict;
  isResting: boolean;
}

export function TrackingSwitch({
  tankId,
  verdict: { parameter },
  isResting,
}: TrackingSwitchProps) {
  const tracked = isTracked(parameter.key, useAlertSettings(tankId));
  const setTracked = useSetTracked(tankId);
  const whileTracked = isResting
    ? 'You have stopped testing it, so it raises no alerts until its next test.'
    : 'It shows on the dashboard and raises alerts, in summaries too.';
  return (
    <Card>
      <Toggle
        label="Track in this tank"
        detail={
          tracked
            ? whileTracked
            : 'Its readings are kept, but it raises no alerts and is never overdue.'
        }
        value={tracked}
        onChange={(value) => setTracked(parameter, value)}
      />
    </Card>
  );
}
