import * as z from 'zod';
import { refusalMessage } from '../parameters/believable';
import type { Catalogue } from '../parameters/catalogue';
import type { Parameter } from '../parameters/parameter';
import { isWithin } from '../parameters/targets';
import type { Unit } from '../parameters/unit';
import {
  bottleSchema,
  doseLogSchema,
  dosePlanSchema,
  productSchema,
  strengthLabelSchema,
} from '../records/dosing';
import { finiteNumber, positiveNumber } from '../records/fields';
import type { RecordData } from '../records/kinds';
import { pastInstant } from '../records/notAhead';
import type { BottleLevel } from './bottles';
import { isSameStrength, labelStrength, type StrengthLabel } from './strength';

/** Stands for the product that is being described in the same form. */
export const NEW_PRODUCT = '00000000-0000-0000-0000-000000000000';

export interface ProductChoice {
  productId: string;
  newProduct?: RecordData<'product'>;
}

/** A label whose three figures are all blank is no label. */
const typedLabel = z.preprocess((label?: Partial<StrengthLabel>) => {
  const figures = [label?.ml, label?.volume, label?.rise];
  return figures.some((figure) => figure != null) ? label : undefined;
}, strengthLabelSchema.optional());

/** The strength follows from the label. */
export const productFormSchema = (catalogue: Catalogue) =>
  productSchema
    .extend({ strengthLabel: typedLabel })
    .transform((product): RecordData<'product'> => {
      const { paramKey, strengthLabel, effectPerMlPer100L: before } = product;
      const strength =
        paramKey && strengthLabel
          ? labelStrength(strengthLabel, catalogue.get(paramKey))
          : undefined;
      return {
        ...product,
        effectPerMlPer100L: isSameStrength(strength, before)
          ? before
          : strength,
      };
    });

/** Checks the new product's fields only while they are on screen. */
const withProductChoice =
  <T extends ProductChoice>(
    schemaWith: (choice: {
      newProduct: z.ZodOptional<ReturnType<typeof productFormSchema>>;
    }) => z.ZodType<T>,
  ) =>
  (catalogue: Catalogue) =>
    z.preprocess(
      (values: ProductChoice) => ({
        ...values,
        newProduct:
          values.productId === NEW_PRODUCT
            ? (values.newProduct ?? {})
            : undefined,
      }),
      schemaWith({ newProduct: productFormSchema(catalogue).optional() }),
    );

export const planFormSchema = withProductChoice((choice) =>
  dosePlanSchema.extend(choice),
);

export const doseFormSchema = withProductChoice((choice) =>
  doseLogSchema.extend({ ...choice, dosedAt: pastInstant }),
);

/** A blank level means a full bottle. */
export const bottleFormSchema = withProductChoice((choice) =>
  bottleSchema
    .extend({
      ...choice,
      remainingMl: bottleSchema.shape.remainingMl.optional(),
    })
    .transform((bottle) => ({
      ...bottle,
      remainingMl: bottle.remainingMl ?? bottle.capacityMl,
    }))
    .refine((bottle) => bottle.remainingMl <= bottle.capacityMl, {
      path: ['remainingMl'],
      error: "Can't be more than the bottle holds",
    }),
);

/**
 * Dates the level of a bottle that is being saved. `untouched` is its level when
 * none was typed, which is set afresh if the stored one no longer fits the bottle.
 */
export function withLevel<B extends RecordData<'bottle'>>(
  bottle: B,
  untouched: BottleLevel | undefined,
  now: number,
): B {
  const stillFits =
    bottle.productId === untouched?.bottle.productId &&
    bottle.remainingMl <= bottle.capacityMl;
  if (stillFits) return bottle;
  const { remainingMl } = untouched ?? bottle;
  return { ...bottle, remainingMl, levelSetAt: new Date(now).toISOString() };
}

/** The calculator's fields, with levels that the parameter can really have. */
export function doseQuestionSchema(parameter: Parameter, unit: Unit) {
  const level = finiteNumber.refine(
    (value) => isWithin(value, parameter.possible),
    refusalMessage(parameter, unit),
  );
  return z.object({
    current: level,
    target: level,
    volumeLiters: positiveNumber,
    strengthLabel: strengthLabelSchema,
  });
}

export type DoseFigures = z.output<ReturnType<typeof doseQuestionSchema>>;
