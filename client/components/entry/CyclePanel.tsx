import { CYCLE_STAGES } from '@reef/core/parameters/cycle';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useGo } from '@/hooks/navigation';
import { useCycleStage } from '@/hooks/tests';
import { Notice } from '../Notice';

/** Says how far a cycling tank has come. Other tanks have no such panel. */
export function CyclePanel({ tankId }: { tankId: string }) {
  const go = useGo();
  const stage = useCycleStage(tankId);
  if (!stage) return null;
  const { title, advice } = CYCLE_STAGES[stage];
  return stage === 'finished' ? (
    <Notice
      tone="good"
      title={title}
      message={advice}
      action={{
        label: 'Set kind',
        onPress: () => go.to('TankForm', { tankId }),
      }}
    />
  ) : (
    <Notice icon={Hourglass} title={title} message={advice} />
  );
}
