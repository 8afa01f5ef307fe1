import * as z from 'zod';
import { refusalMessage } from '../parameters/believable';
import type { Parameter } from '../parameters/parameter';
import { isWithin } from '../parameters/targets';
import type { Unit } from '../parameters/unit';
import {
  bottleSchema,
  doseLogSchema,
  dosePlanSchema,
  productSchema,
} from '../records/dosing';
import { finiteNumber, positiveNumber } from '../records/fields';
import type { RecordData } from '../records/kinds';
import { pastInstant } from '../records/notAhead';

/** Stands for the product that is being described in the same form. */
export const NEW_PRODUCT = '00000000-0000-0000-0000-000000000000';

export interface ProductChoice {
  productId: string;
  newProduct?: RecordData<'product'>;
}

/** Checks the new product's fields only while they are on screen. */
const withProductChoice = <T extends ProductChoice>(schema: z.ZodType<T>) =>
  z.preprocess(
    (values: ProductChoice) => ({
      ...values,
      newProduct:
        values.productId === NEW_PRODUCT
          ? (values.newProduct ?? {})
          : undefined,
    }),
    schema,
  );

const newProduct = productSchema.optional();

export const planFormSchema = withProductChoice(
  dosePlanSchema.extend({ newProduct }),
);

export const doseFormSchema = withProductChoice(
  doseLogSchema.extend({ newProduct, dosedAt: pastInstant }),
);

/** A blank level means a full bottle. */
export const bottleFormSchema = withProductChoice(
  bottleSchema
    .extend({
      newProduct,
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
    effectPerMlPer100L: z
      .number("Enter the product's strength")
      .positive('Must be more than 0'),
  });
}

export type DoseFigures = z.output<ReturnType<typeof doseQuestionSchema>>;
