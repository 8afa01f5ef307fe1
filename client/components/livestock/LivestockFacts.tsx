import { formatMoney } from '@reef/core/money/amounts';
import { dateText } from '@reef/core/time/dateText';
import { useDefaultCurrency } from '@/hooks/expenses';
import type { Saved } from '@/lib/store/recordStore';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Fact } from '../Fact';
import { Grid } from '../Grid';
import { Icon } from '../Icon';
import { Pill } from '../Pill';
import { SyncBadge } from '../SyncBadge';
import { KIND_LOOKS, STATUS_LOOKS } from './looks';

export function LivestockFacts({ animal }: { animal: Saved<'livestock'> }) {
  const usualCurrency = useDefaultCurrency();
  const { acquiredAt, price, currency = usualCurrency } = animal;
  const { icon, tone, label } = KIND_LOOKS[animal.kind];
  const facts = {
    Zone: animal.zone,
    Acquired: acquiredAt && dateText(acquiredAt),
    Source: animal.source,
    Price: price === undefined ? '' : formatMoney({ amount: price, currency }),
    ...(animal.leftAt && {
      [`${STATUS_LOOKS[animal.status].label} on`]: dateText(animal.leftAt),
    }),
  };
  const strip = (
    <>
      <Icon icon={icon} colour={tone} />
      <AppText variant="strong" className="flex-1">
        {animal.species || label}
      </AppText>
      <Pill raised {...STATUS_LOOKS[animal.status]} />
    </>
  );
  return (
    <Card strip={{ tone, content: strip }}>
      <Grid columns={[2, 2]}>
        {Object.entries(facts).map(([name, value]) => (
          <Fact key={name} label={name} value={value || '–'} />
        ))}
      </Grid>
      <SyncBadge state={animal.sync} />
    </Card>
  );
}
