import { roomToRedate } from '@reef/core/dosing/rates';
import { describeRate } from '@reef/core/dosing/wording';
import { pastInstant } from '@reef/core/records/notAhead';
import { momentText } from '@reef/core/time/dateText';
import * as z from 'zod';
import { useSupplies } from '@/hooks/dosing';
import { useZodForm } from '@/hooks/forms';
import { useWrite } from '@/hooks/records';
import type { Supplies } from '@/lib/dosing/supplies';
import type { Write } from '@/lib/store/recordStore';
import { Button } from '../Button';
import { DateTimeField } from '../form/DateFields';
import { Sheet } from '../Sheet';

type Rates = Supplies['rates'];

const saving = (data: Rates[number]): Write => {
  const { id, from, to, ...rate } = data;
  return { kind: 'doseRate', id, data: rate };
};

const deleting = ({ id }: Rates[number]): Write => ({
  kind: 'doseRate',
  id,
  deleted: true,
});

interface OpenRateProps {
  rate: Rates[number];
  rates: Rates;
  onClose: () => void;
}

function OpenRate({ rate, rates, onClose }: OpenRateProps) {
  const write = useWrite();
  const { after, before, alike } = roomToRedate(rate, rates);
  const startsAt = pastInstant
    .refine((time) => Date.parse(time) > after, {
      error: () => `Choose a time after the change of ${momentText(after)}`,
    })
    .refine((time) => Date.parse(time) < before, {
      error: () => `Choose a time before the change of ${momentText(before)}`,
    });
  const form = useZodForm(z.object({ startsAt }), { startsAt: rate.startsAt });
  const change = (writes: Write[], gone: Rates, done: string) =>
    write.mutate(
      {
        writes: [...writes, ...gone.map(deleting)],
        undo: [...new Set([rate, ...gone])].map(saving),
        done,
      },
      { onSuccess: onClose },
    );
  const save = form.handleSubmit(({ startsAt }) => {
    const covered = alike.filter(({ from }) => from >= Date.parse(startsAt));
    change([saving({ ...rate, startsAt })], covered, 'Date saved');
  });
  return (
    <Sheet
      visible
      title={describeRate(rate)}
      onClose={onClose}
      footer={
        <>
          <Button label="Save date" busy={write.isPending} onPress={save} />
          {before < Infinity && (
            <Button
              variant="danger"
              label="Delete this rate"
              onPress={() => change([], [rate], 'Rate deleted')}
            />
          )}
        </>
      }
    >
      <DateTimeField
        control={form.control}
        name="startsAt"
        label="From"
        hint="When the tank began to get this, if that wasn't when you saved it"
      />
    </Sheet>
  );
}

export function RateSheet({
  rateId,
  onClose,
}: {
  rateId?: string;
  onClose: () => void;
}) {
  const rates = useSupplies().data?.rates ?? [];
  const rate = rates.find(({ id }) => id === rateId);
  return rate && <OpenRate rate={rate} rates={rates} onClose={onClose} />;
}
