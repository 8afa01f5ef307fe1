import { rateChanges } from '@reef/core/dosing/rates';
import { describeRate } from '@reef/core/dosing/wording';
import { momentText } from '@reef/core/time/dateText';
import { useState } from 'react';
import { useSupplies } from '@/hooks/dosing';
import { ListCard } from '../Card';
import { ListRow } from '../ListRow';
import { Section } from '../Section';
import { RateSheet } from './RateSheet';

/** A plan's rates, newest first. Each opens to correct its date. */
export function RateHistory({ planId }: { planId: string }) {
  const [openId, setOpenId] = useState<string>();
  const rates =
    useSupplies().data?.rates.filter((rate) => rate.planId === planId) ?? [];
  const changes = rateChanges(rates).reverse();
  if (changes.length === 0) return null;
  return (
    <Section title="Rates" testID="rates">
      <ListCard>
        {changes.map(({ rate }) => (
          <ListRow
            key={rate.id}
            title={describeRate(rate)}
            detail={`From ${momentText(rate.from)}`}
            onPress={() => setOpenId(rate.id)}
          />
        ))}
      </ListCard>
      <RateSheet rateId={openId} onClose={() => setOpenId(undefined)} />
    </Section>
  );
}
