import type { Verdict } from '@reef/core/verdict/verdict';
import Pipette from 'lucide-react-native/icons/pipette';
import { useDoseAdvice } from '@/hooks/advice';
import { useIsPremium } from '@/hooks/premium';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { AdviceHint } from './AdviceHint';
import { AdvisedDose } from './AdvisedDose';
import { AwaitedAdvice } from './AwaitedAdvice';

interface DoseAdviceCardProps {
  tankId: string;
  verdict: Verdict;
}

/** Goes under a verdict. It draws nothing where dosing has nothing to say. */
export function DoseAdviceCard({ tankId, verdict }: DoseAdviceCardProps) {
  const found = useDoseAdvice(tankId, verdict);
  const isPremium = useIsPremium();
  if (!found) return null;
  const { advice, ...facts } = found;
  const isChange = advice.outcome === 'raise' || advice.outcome === 'lower';
  if (!isPremium) return isChange && <AdviceHint />;

  const tone = isChange ? 'violet' : 'muted';
  const heading = (
    <>
      <Icon icon={Pipette} colour={tone} size={18} />
      <AppText variant="strong" level={2}>
        Dose advice
      </AppText>
    </>
  );
  return (
    <Card testID="dose-advice" strip={{ tone, content: heading }}>
      {'working' in advice ? (
        <AdvisedDose
          {...facts}
          tankId={tankId}
          verdict={verdict}
          advice={advice}
        />
      ) : (
        <AwaitedAdvice
          {...facts}
          tankId={tankId}
          parameter={verdict.parameter}
          advice={advice}
        />
      )}
    </Card>
  );
}
