import { formatMl, roundMl } from '@reef/core/dosing/amounts';
import type { DoseFigures } from '@reef/core/dosing/forms';
import { dailyRiseLimit, guidedDose } from '@reef/core/dosing/guidedDose';
import { formatNumber } from '@reef/core/numbers/formatNumber';
import type { Parameter } from '@reef/core/parameters/catalogue';
import { withUnit } from '@reef/core/parameters/format';
import { changeInUnit } from '@reef/core/parameters/units';
import { View } from 'react-native';
import { useTargets } from '@/hooks/parameters';
import { useGo } from '@/hooks/navigation';
import { useUnit } from '@/hooks/verdicts';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Notice } from '../Notice';

interface DoseResultProps {
  tankId: string;
  productId: string;
  parameter: Parameter;
  plannedMlPerDay: number;
  /** Undefined until every field can be read. */
  figures?: DoseFigures;
}

export function DoseResult({
  tankId,
  productId,
  parameter,
  plannedMlPerDay,
  figures,
}: DoseResultProps) {
  const go = useGo();
  const unit = useUnit(parameter);
  const dailyLimit = dailyRiseLimit(
    parameter.key,
    useTargets(tankId)(parameter),
  );
  const answer =
    figures && guidedDose({ ...figures, plannedMlPerDay, dailyLimit });
  if (answer?.outcome === 'notNeeded') {
    return (
      <Notice
        tone="good"
        title="No dose needed"
        message="The level is already at or above the target."
      />
    );
  }
  if (!figures || answer?.outcome !== 'dose') {
    return <Notice message="Fill in all four figures to see the dose." />;
  }

  const { ml, overPlan, spread } = answer;
  const rise = (change: number) =>
    withUnit(
      formatNumber(
        changeInUnit(change, figures.current, unit),
        unit.decimals + 2,
      ),
      unit,
    );
  const todayMl = roundMl(spread?.mlPerDay ?? ml);
  return (
    <Card testID="dose-result">
      <View aria-live="polite">
        <AppText variant="caption">
          To raise it by {rise(figures.target - figures.current)}
        </AppText>
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <AppText variant="hero">{formatMl(ml)}</AppText>
          {spread && (
            <AppText variant="heading" colour="warn">
              over {spread.days} days
            </AppText>
          )}
        </View>
      </View>
      {spread && (
        <Notice
          tone="warn"
          title="Too much for one day"
          message={`Keep the rise within ${rise(spread.dailyLimit)} a day: dose ${formatMl(spread.mlPerDay)} a day for ${spread.days} days, and test between doses.`}
        />
      )}
      {overPlan && (
        <Notice
          tone="warn"
          title="Raise the level gradually"
          message={`This is more than three times your plan of ${formatMl(plannedMlPerDay)} a day.`}
        />
      )}
      <Button
        label={`Log ${formatMl(todayMl)}`}
        onPress={() =>
          go.replace('DoseForm', { tankId, productId, ml: String(todayMl) })
        }
      />
    </Card>
  );
}
