import { formatMl, roundMl } from '@reef/core/dosing/amounts';
import type { DoseFigures } from '@reef/core/dosing/forms';
import { dailyRiseLimit, guidedDose } from '@reef/core/dosing/guidedDose';
import { riseSince } from '@reef/core/dosing/intake';
import { labelStrength } from '@reef/core/dosing/strength';
import { describeOutsize, describeRise } from '@reef/core/dosing/wording';
import type { Parameter } from '@reef/core/parameters/catalogue';
import { isWithin } from '@reef/core/parameters/targets';
import { View } from 'react-native';
import { useDosing } from '@/hooks/dosing';
import { useGo } from '@/hooks/navigation';
import { useTargets } from '@/hooks/parameters';
import { useUnit } from '@/hooks/verdicts';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Spinner } from '../Loaded';
import { Notice } from '../Notice';

interface DoseResultProps {
  tankId: string;
  productId: string;
  parameter: Parameter;
  plannedMlPerDay: number;
  /** Undefined until every field can be read. */
  figures?: DoseFigures;
  /** When the current level was measured, unless it was typed just now. */
  measuredAt?: string;
}

export function DoseResult({
  tankId,
  productId,
  parameter,
  plannedMlPerDay,
  figures,
  measuredAt,
}: DoseResultProps) {
  const go = useGo();
  const unit = useUnit(parameter);
  const band = useTargets(tankId)(parameter);
  const from = measuredAt ? Date.parse(measuredAt) : undefined;
  const dosing = useDosing(tankId, from).data;
  const strength = figures && labelStrength(figures.strengthLabel, parameter);
  if (!figures || !strength) {
    return <Notice message="Fill in all the figures to see the dose." />;
  }
  if (from && !dosing) return <Spinner />;

  const { current, target, volumeLiters } = figures;
  const rise = (change: number) => describeRise(change, current, unit);
  const dosedSince =
    from && dosing
      ? riseSince(dosing, from, {
          paramKey: parameter.key,
          volumeLiters,
          productId,
          strength,
        })
      : 0;
  const counted = `What you have dosed since that test adds about ${rise(dosedSince)}.`;
  const answer = guidedDose({
    ...figures,
    dosedSince,
    plannedMlPerDay,
    effectPerMlPer100L: strength,
    dailyLimit: dailyRiseLimit(parameter.key, band),
  });
  if (answer.outcome !== 'dose') {
    return (
      <Notice
        tone="good"
        title="No dose needed"
        message={
          current < target
            ? `${counted} Test again before you dose more.`
            : 'The level is already at or above the target.'
        }
      />
    );
  }

  const { ml, overPlan, spread } = answer;
  const outsize = describeOutsize(ml, volumeLiters);
  const todayMl = roundMl(spread?.mlPerDay ?? ml);
  const warnings = {
    'Check the strength':
      outsize && `${outsize} A figure or a unit may be mistyped.`,
    'Check the target':
      !isWithin(target, band) && "It is outside this tank's range.",
    'Too much for one day':
      spread &&
      `Keep the rise within ${rise(spread.dailyLimit)} a day: dose ${formatMl(spread.mlPerDay)} a day for ${spread.days} days, and test between doses.`,
    'Raise the level gradually':
      overPlan &&
      `This is more than three times your plan of ${formatMl(plannedMlPerDay)} a day.`,
  };
  return (
    <Card testID="dose-result">
      <View aria-live="polite">
        <AppText variant="caption">To raise it by {rise(answer.rise)}</AppText>
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <AppText variant="hero">{formatMl(ml)}</AppText>
          {spread && (
            <AppText variant="heading" colour="warn">
              over {spread.days} days
            </AppText>
          )}
        </View>
        {dosedSince > 0 && <AppText variant="caption">{counted}</AppText>}
      </View>
      {Object.entries(warnings).map(
        ([title, message]) =>
          !!message && (
            <Notice key={title} tone="warn" title={title} message={message} />
          ),
      )}
      <Button
        label={`Log ${formatMl(todayMl)}`}
        onPress={() =>
          go.replace('DoseForm', {
            tankId,
            productId,
            ml: String(todayMl),
            extra: 'yes',
          })
        }
      />
    </Card>
  );
}
