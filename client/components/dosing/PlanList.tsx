import { formatMl } from '@reef/core/dosing/amounts';
import { splitMl } from '@reef/core/dosing/plans';
import { describePlan } from '@reef/core/dosing/wording';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Pause from 'lucide-react-native/icons/pause';
import Pipette from 'lucide-react-native/icons/pipette';
import { usePlanProgress } from '@/hooks/dosing';
import { useGo } from '@/hooks/navigation';
import type { PlanItem } from '@/lib/dosing/supplies';
import { Button } from '../Button';
import { ListCard } from '../Card';
import { ListRow } from '../ListRow';
import { Pill } from '../Pill';
import { SyncBadge } from '../SyncBadge';

export function PlanList({
  tankId,
  items,
}: {
  tankId: string;
  items: PlanItem[];
}) {
  const go = useGo();
  const progressOf = usePlanProgress(tankId);
  return (
    <ListCard>
      {items.map(({ plan, product }) => {
        const { loggedMl = 0, openTimes, due } = progressOf(plan) ?? {};
        const finished = openTimes?.length === 0;
        const label = plan.pumped ? 'Log extra' : 'Log dose';
        return (
          <ListRow
            key={plan.id}
            icon={Pipette}
            tone={plan.active ? 'violet' : 'muted'}
            title={product.name}
            detail={describePlan(plan)}
            badges={
              <>
                {!plan.active && <Pill label="Paused" icon={Pause} />}
                {due && <Pill label="Dose due" tone="warn" icon={Clock} />}
                {loggedMl > 0 && (
                  <Pill
                    label={`${formatMl(loggedMl)} today`}
                    {...(finished && { tone: 'good', icon: Check })}
                  />
                )}
                <SyncBadge state={plan.sync} />
              </>
            }
            onPress={() => go.to('PlanForm', { tankId, planId: plan.id })}
            action={
              <Button
                compact
                label={label}
                name={`${label}: ${product.name}`}
                variant={due ? 'primary' : 'secondary'}
                onPress={() =>
                  go.to('DoseForm', {
                    tankId,
                    productId: product.id,
                    ...(!plan.pumped && { ml: String(splitMl(plan)) }),
                  })
                }
              />
            }
          />
        );
      })}
    </ListCard>
  );
}
