import { doseQuestionSchema } from '@reef/core/dosing/forms';
import type { Parameter } from '@reef/core/parameters/catalogue';
import { exactValue } from '@reef/core/parameters/exactValue';
import { formatRange, withUnit } from '@reef/core/parameters/format';
import { volumeUnit } from '@reef/core/parameters/volume';
import { momentText } from '@reef/core/time/dateText';
import type { Verdict } from '@reef/core/verdict/verdict';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTargets } from '@/hooks/parameters';
import { useZodForm } from '@/hooks/forms';
import { useSettings } from '@/hooks/settings';
import { useTank } from '@/hooks/tanks';
import { useUnit } from '@/hooks/verdicts';
import { FormGroup } from '../form/FormGroup';
import { NumberField } from '../form/NumberField';
import { Grid } from '../Grid';
import { Notice } from '../Notice';
import { DoseResult } from './DoseResult';
import { strengthField } from './strengthField';

interface DoseCalculatorProps {
  tankId: string;
  productId: string;
  parameter: Parameter;
  strength?: number;
  plannedMlPerDay: number;
  latest?: Pick<Verdict, 'newest' | 'stale'>;
}

export function DoseCalculator({
  strength,
  latest,
  ...subject
}: DoseCalculatorProps) {
  const { tankId, parameter } = subject;
  const unit = useUnit(parameter);
  const settings = useSettings();
  const band = useTargets(tankId)(parameter);
  const schema = doseQuestionSchema(parameter, unit);
  const { control, trigger, subscribe } = useZodForm(schema, {
    current: latest && exactValue(latest.newest),
    target: parameter.ceilingOnly ? undefined : (band.min + band.max) / 2,
    volumeLiters: useTank(tankId)?.volumeLiters,
    effectPerMlPer100L: strength,
  });
  const figures = schema.safeParse(useWatch({ control })).data;

  // There is no button to press, so the fields are checked as they change.
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: () => void trigger(),
      }),
    [subscribe, trigger],
  );

  return (
    <>
      {latest?.stale && (
        <Notice
          tone="warn"
          message="The latest reading is old. Test again before you dose."
        />
      )}
      <FormGroup title={parameter.label}>
        <Grid columns={[2, 2]}>
          <NumberField
            control={control}
            name="current"
            label="Current"
            unit={unit}
            hint={latest ? momentText(latest.newest.takenAt) : 'No reading yet'}
          />
          <NumberField
            control={control}
            name="target"
            label="Target"
            unit={unit}
            hint={withUnit(formatRange(band, unit), unit)}
          />
        </Grid>
        <NumberField
          control={control}
          name="volumeLiters"
          label="Tank volume"
          unit={volumeUnit(settings)}
        />
        <NumberField
          control={control}
          name="effectPerMlPer100L"
          {...strengthField(parameter)}
        />
      </FormGroup>
      <DoseResult {...subject} figures={figures} />
    </>
  );
}
