import Pipette from 'lucide-react-native/icons/pipette';
import { usePlanProgress, useSupplies } from '@/hooks/dosing';
import { useGo } from '@/hooks/navigation';
import { useRecords } from '@/hooks/records';
import { Section } from '../Section';
import { SectionLink } from '../SectionLink';
import { BottleCard } from './BottleCard';
import { DoseList } from './DoseList';
import { PlanList } from './PlanList';

const RECENT_DOSES = 3;

interface TankProps {
  tankId: string;
}

export function DosingLink({ tankId }: TankProps) {
  const go = useGo();
  return (
    <SectionLink
      title="Dosing"
      icon={Pipette}
      tone="violet"
      onPress={() => go.to('Dosing', { tankId })}
    />
  );
}

export function DueDosesPanel({ tankId }: TankProps) {
  const progressOf = usePlanProgress(tankId);
  const due = useSupplies().data?.plans.filter(
    ({ plan }) => plan.tankId === tankId && progressOf(plan)?.due,
  );
  if (!due?.length) return null;
  return (
    <Section title="Doses due">
      <PlanList tankId={tankId} items={due} />
    </Section>
  );
}

export function LowBottlesPanel({ tankId }: TankProps) {
  const { plans = [], bottles = [] } = useSupplies().data ?? {};
  const dosedHere = plans.filter(
    ({ plan }) => plan.active && plan.tankId === tankId,
  );
  const low = bottles.filter(
    (item) =>
      item.low &&
      dosedHere.some(({ product }) => product.id === item.product.id),
  );
  if (low.length === 0) return null;
  return (
    <Section title="Low bottles">
      {low.map((item) => (
        <BottleCard key={item.bottle.id} item={item} />
      ))}
    </Section>
  );
}

export function RecentDosesPanel({ tankId }: TankProps) {
  const doses = useRecords('doseLog', { tankId, limit: RECENT_DOSES }).data;
  if (!doses?.length) return null;
  return (
    <Section title="Recent doses" testID="dashboard-doses">
      <DoseList doses={doses} />
    </Section>
  );
}
