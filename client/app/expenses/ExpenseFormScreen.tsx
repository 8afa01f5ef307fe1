import { EXPENSE_CATEGORY_NAMES } from '@reef/core/money/categories';
import { exactAmount } from '@reef/core/money/exactAmount';
import { expenseSchema } from '@reef/core/records/expenses';
import { pastDate } from '@reef/core/records/notAhead';
import { localDate } from '@reef/core/time/zoned';
import { PriceFields } from '@/components/expenses/PriceFields';
import { ChipField, SelectField } from '@/components/form/ChoiceFields';
import { DateField } from '@/components/form/DateFields';
import { FormGroup } from '@/components/form/FormGroup';
import { optionsOf } from '@/components/form/optionsOf';
import { RecordForm } from '@/components/form/RecordForm';
import { TextField } from '@/components/form/TextField';
import { LoadingScreen } from '@/components/LoadingScreen';
import { PhotoField } from '@/components/media/PhotoField';
import { useClock } from '@/hooks/clock';
import { useDefaultCurrency } from '@/hooks/expenses';
import { useGo, useParams } from '@/hooks/navigation';
import { useForgetScan, useReceiptOnOpening } from '@/hooks/receipts';
import { useTanks } from '@/hooks/tanks';
import { mediaWrites } from '@/lib/media/adding';

const formSchema = expenseSchema
  .extend({ date: pastDate })
  .superRefine(exactAmount('amount'));

export function ExpenseFormScreen() {
  const params = useParams<'ExpenseForm'>();
  const go = useGo();
  const { now, timeZone } = useClock();
  const usualCurrency = useDefaultCurrency();
  const tanks = useTanks().data ?? [];
  const forgetScan = useForgetScan();
  const receipt = useReceiptOnOpening(params.receiptMediaId);
  if (!receipt.data) return <LoadingScreen title="Expense" query={receipt} />;

  const { scan, expenseId = params.expenseId } = receipt.data;
  const { mediaId: receiptMediaId, draft = {} } = scan ?? {};
  return (
    <RecordForm
      kind="expense"
      id={expenseId}
      noun="expense"
      schema={formSchema}
      draftName={receiptMediaId}
      defaults={{
        ...draft,
        tankId: params.tankId,
        receiptMediaId,
        // Today must not pass for a date that was read from a receipt.
        date: receiptMediaId ? draft.date : localDate(now, timeZone),
        currency: draft.currency ?? usualCurrency,
      }}
      onSaved={() => {
        if (scan) forgetScan.mutate(scan.mediaId);
        go.back();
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
