import type { Advice } from '@reef/core/dosing/advice/advice';
import { describeWait } from '@reef/core/dosing/adviceWording';
import type { TankAdvice } from '@reef/core/dosing/tankAdvice';
import type { Parameter } from '@reef/core/parameters/catalogue';
import { View } from 'react-native';
import { useGo } from '@/hooks/navigation';
import { mainPlan } from '@/lib/dosing/changePlan';
import type { LoadedDosing } from '@/lib/dosing/rates';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { RetestReminder } from './RetestReminder';

interface AwaitedAdviceProps {
  tankId: string;
  parameter: Parameter;
  advice: Exclude<TankAdvice, Advice>;
  dosing: LoadedDosing;
}

/** Says what advice waits for, with the one step that supplies it. */
export function AwaitedAdvice({
  tankId,
  parameter,
  advice,
  dosing,
}: AwaitedAdviceProps) {
  const go = useGo();
  const productId = 'product' in advice ? advice.product.id : undefined;
  const planId = productId && mainPlan(productId, dosing.plans)?.id;
  const step = (label: string, onPress: () => void) => (
    <Button compact variant="secondary" label={label} onPress={onPress} />
  );
  const addPlan = step('Add plan', () =>
    go.to('PlanForm', {
      tankId,
      ...(productId ? { productId } : { paramKey: parameter.key }),
    }),
  );
  const logTest = step('Log a test', () =>
    go.to('LogTest', { tankId, paramKey: parameter.key }),
  );
  const openPlan = (label: string) =>
    !!planId && step(label, () => go.to('PlanForm', { tankId, planId }));
  const steps = {
    product: addPlan,
    plan: addPlan,
    strength: step('Add its strength', () =>
      go.to('ProductForm', { productId }),
    ),
    link: step('Open the product', () => go.to('ProductForm', { productId })),
    follows: step('See alkalinity', () =>
      go.to('ParameterDetail', { tankId, paramKey: 'alkalinity' }),
    ),
    stale: logTest,
    sudden: logTest,
    unrecorded: openPlan('Open the plan'),
    fewTests: openPlan('Dosing for longer? Set since when'),
    changed: 'retestAt' in advice && (
      <View className="-mx-3 -my-2 items-start">
        <RetestReminder
          tankId={tankId}
          parameter={parameter}
          time={advice.retestAt}
        />
      </View>
    ),
  };
  const awaited =
    advice.outcome === 'ask'
      ? advice.missing
      : advice.outcome === 'wait'
        ? advice.reason
        : advice.outcome;
  return (
    <>
      <AppText>{describeWait(advice, parameter.label)}</AppText>
      {steps[awaited]}
    </>
  );
}
