import { type DoseFigures, doseQuestionSchema } from '@reef/core/dosing/forms';
import { strengthFor } from '@reef/core/dosing/strength';
import type { Parameter } from '@reef/core/parameters/catalogue';
import { exactValue } from '@reef/core/parameters/exactValue';
import { formatRange, withUnit } from '@reef/core/parameters/format';
import { volumeUnit } from '@reef/core/parameters/volume';
import type { RecordData } from '@reef/core/records/kinds';
import { momentText } from '@reef/core/time/dateText';
import type { Verdict } from '@reef/core/verdict/verdict';
import { useEffect } from 'react';
import { type FieldPath, useWatch } from 'react-hook-form';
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
import { StrengthFields, useTypedLabel } from './StrengthFields';

interface DoseCalculatorProps {
  tankId: string;
  productId: string;
  parameter: Parameter;
  product?: RecordData<'product'>;
  plannedMlPerDay: number;
  latest?: Pick<Verdict, 'newest' | 'stale'>;
}

export function DoseCalculator({
  product,
  latest,
  ...subject
}: DoseCalculatorProps) {
  const { tankId, parameter } = subject;
  const unit = useUnit(parameter);
  const settings = useSettings();
  const band = useTargets(tankId)(parameter);
  const labelFor = useTypedLabel();
  const measured = latest && exactValue(latest.newest);
  const schema = doseQuestionSchema(parameter, unit);
  const { control, trigger, subscribe } = useZodForm(schema, {
    current: measured,
    target: parameter.ceilingOnly ? undefined : (band.min + band.max) / 2,
    volumeLiters: useTank(tankId)?.volumeLiters,
    strengthLabel: labelFor(
      parameter,
      product && {
        ...product,
        effectPerMlPer100L: strengthFor(product, parameter.key),
      },
    ),
  });
  const figures = schema.safeParse(useWatch({ control })).data;

  // There is no button to press, so the fields are checked as they change.
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name }) => void trigger(name as FieldPath<DoseFigures>),
      }),
    [subscribe, trigger],
  );

  // A known strength goes last, so that the dose shows without scrolling past it.
  const isLabelled = !!product && !!strengthFor(product, parameter.key);
  const strengthGroup = (
    <FormGroup title="Strength">
      <StrengthFields control={control} parameter={parameter} />
    </FormGroup>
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
      </FormGroup>
      {!isLabelled && strengthGroup}
      <DoseResult
        {...subject}
        figures={figures}
        // A level that is typed over the reading is taken to be today's.
        measuredAt={
          figures?.current === measured ? latest?.newest.takenAt : undefined
        }
      />
      {isLabelled && strengthGroup}
    </>
  );
}
