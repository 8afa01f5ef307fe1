import {
  adviceWorking,
  describeCaution,
  describeStep,
  describeUse,
  type GivenAdvice,
} from '@reef/core/dosing/adviceWording';
import { exactValue } from '@reef/core/parameters/exactValue';
import { formatValue, withUnit } from '@reef/core/parameters/format';
import { volumeUnit } from '@reef/core/parameters/volume';
import type { Verdict } from '@reef/core/verdict/verdict';
import { useState } from 'react';
import { View } from 'react-native';
import { useUpdatePlan } from '@/hooks/advice';
import { useGo } from '@/hooks/navigation';
import { useSettings } from '@/hooks/settings';
import { useUnit } from '@/hooks/verdicts';
import { mainPlan } from '@/lib/dosing/changePlan';
import type { LoadedDosing } from '@/lib/dosing/rates';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Section } from '../Section';
import { Sheet } from '../Sheet';
import { RetestReminder } from './RetestReminder';

interface AdvisedDoseProps {
  tankId: string;
  verdict: Verdict;
  advice: GivenAdvice;
  dosing: LoadedDosing;
  volumeLiters: number;
}

export function AdvisedDose({
  tankId,
  verdict,
  advice,
  dosing,
  volumeLiters,
}: AdvisedDoseProps) {
  const { parameter, newest } = verdict;
  const { product, mlPerDay, outcome } = advice;
  const go = useGo();
  const unit = useUnit(parameter);
  const water = volumeUnit(useSettings());
  const update = useUpdatePlan();
  const [showsWorking, setShowsWorking] = useState(false);
  const plan = mainPlan(product.id, dosing.plans);
  const caution = describeCaution(advice);
  const isShort =
    advice.working.aim - exactValue(newest) >= parameter.noiseFloor / 2;
  const working = adviceWorking(
    advice,
    withUnit(formatValue(volumeLiters, water), water),
    unit,
  );
  const dosed = { tankId, productId: product.id };
  return (
    <>
      <View className="gap-1">
        <AppText>{describeUse(advice, unit)} </AppText>
        <AppText variant="heading">{describeStep(advice)}</AppText>
        {!!caution && <AppText variant="caption">{caution}</AppText>}
      </View>
      <View className="flex-row flex-wrap gap-2 web:empty:hidden">
        {outcome !== 'keep' && (
          <Button
            compact
            className="grow"
            label={plan ? 'Update plan' : 'Add plan'}
            busy={update.isPending}
            onPress={() =>
              plan
                ? update.mutate({ plan, name: product.name, mlPerDay })
                : go.to('PlanForm', { ...dosed, ml: String(mlPerDay) })
            }
          />
        )}
        {isShort && (
          <Button
            compact
            className="grow"
            variant="secondary"
            label="Correct once"
            onPress={() =>
              go.to('DoseCalculator', { ...dosed, paramKey: parameter.key })
            }
          />
        )}
      </View>
      <View className="-mx-3 -my-2 flex-row flex-wrap items-center justify-between">
        <RetestReminder
          tankId={tankId}
          parameter={parameter}
          time={advice.retestAt}
        />
        <Button
          compact
          variant="plain"
          label="Show working"
          onPress={() => setShowsWorking(true)}
        />
      </View>
      <Sheet
        title="How the dose is worked out"
        visible={showsWorking}
        onClose={() => setShowsWorking(false)}
      >
        {Object.entries(working).map(([title, texts]) => (
          <Section key={title} title={title}>
            <AppText className="px-1">
              {texts.filter(Boolean).join(' ')}
            </AppText>
          </Section>
        ))}
      </Sheet>
    </>
  );
}
