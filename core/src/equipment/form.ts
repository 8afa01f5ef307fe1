import { equipmentSchema } from '../records/equipment';
import { pastDate } from '../records/notAhead';

export const equipmentFormSchema = equipmentSchema
  .extend({
    purchasedAt: pastDate.optional(),
    lastServiceAt: pastDate.optional(),
  })
  .refine(
    ({ purchasedAt, lastServiceAt }) =>
      !purchasedAt || !lastServiceAt || purchasedAt <= lastServiceAt,
    { path: ['lastServiceAt'], error: "Can't be before the purchase date" },
  );
