import { EXPENSE_CATEGORY_NAMES } from '@reef/core/money/categories';
import { exactAmount } from '@reef/core/money/exactAmount';
import { expenseSchema } from '@reef/core/records/expenses';
import { pastDate } from '@reef/core/records/notAhead';
import { localDate } from '@reef/core/time/zoned';
import * as z from 'zod';
import { PriceFields } from '@/components/expenses/PriceFields';
import { ChipField, SelectField } from '@/components/form/ChoiceFields';
import { DateField } from '@/components/form/DateFields';
import { FormGroup } from '@/components/form/FormGroup';
import { optionsOf } from '@/components/form/optionsOf';
import { RecordForm } from '@/components/form/RecordForm';
import { TextField } from '@/components/form/TextField';
import { PhotoField } from '@/components/media/PhotoField';
import { useClock } from '@/hooks/clock';
import { useDefaultCurrency } from '@/hooks/expenses/useDefaultCurrency';
import { useParams } from '@/hooks/navigation';
import { useTanks } from '@/hooks/tanks';
import { mediaWrites } from '@/lib/media/adding';

const formSchema = expenseSchema
  .extend({ date: pastDate })
  .superRefine(exactAmount('amount'));

/** A draft travels in the address, so whatever doesn't fit is left blank. */
const draftSchema = z.object({
  vendor: expenseSchema.shape.vendor.catch(undefined),
  date: expenseSchema.shape.date.optional().catch(undefined),
  amount: z.coerce.number().optional().catch(undefined),
  currency: expenseSchema.shape.currency.optional().catch(undefined),
  category: expenseSchema.shape.category.optional().catch(undefined),
  receiptMediaId: expenseSchema.shape.receiptMediaId.catch(undefined),
});

export function ExpenseFormScreen() {
  const { tankId, expenseId, ...rest } = useParams<'ExpenseForm'>();
  const { now, timeZone } = useClock();
  const usualCurrency = useDefaultCurrency();
  const tanks = useTanks().data ?? [];
  const draft = draftSchema.parse(rest);

  return (
    <RecordForm
      kind="expense"
      id={expenseId}
      noun="expense"
      schema={formSchema}
      draftName={draft.receiptMediaId}
      defaults={{
        ...draft,
        tankId,
        // Today must not pass for a date that was read from a receipt.
        date: draft.receiptMediaId ? draft.date : localDate(now, timeZone),
        currency: draft.currency ?? usualCurrency,
      }}
      alsoWrite={(expense, id, store) =>
        mediaWrites(store, expense.receiptMediaId, {
          tankId: expense.tankId,
          expenseId: id,
        })
      }
    >
      {({ control }) => (
        <FormGroup title="Expense">
          <PriceFields control={control} name="amount" label="Amount" />
          <ChipField
            control={control}
            name="category"
            label="Category"
            options={optionsOf(EXPENSE_CATEGORY_NAMES)}
          />
          <TextField control={control} name="vendor" label="Vendor" />
          <DateField control={control} name="date" label="Date" />
          <SelectField
            control={control}
            name="tankId"
            label="Tank"
            options={[
              ...tanks.map(({ id, name }) => ({ value: id, label: name })),
              { value: undefined, label: 'No tank' },
            ]}
          />
          <PhotoField control={control} name="receiptMediaId" label="Receipt" />
        </FormGroup>
      )}
    </RecordForm>
  );
}
