import type { ImportedReading } from '@reef/core/import/plan';
import { dateText } from '@reef/core/time/dateText';
import { counted } from '@reef/core/verdict/wording';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useMemo } from 'react';
import type { Placed } from '@/lib/transfer/newReadings';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Fact } from '../Fact';
import { Grid } from '../Grid';
import { Icon } from '../Icon';

interface ImportSummaryProps {
  fresh: Placed[];
  duplicates: ImportedReading[];
  leftOut: number;
}

const day = (placed: Placed | undefined) =>
  placed ? dateText(placed.reading.takenAt) : '–';

function labsOf(fresh: Placed[]) {
  const labs = new Set<string>();
  for (const { reading } of fresh) {
    if (reading.origin?.source === 'icp') labs.add(reading.origin.name);
  }
  return [...labs].join(', ');
}

export function ImportSummary({
  fresh,
  duplicates,
  leftOut,
}: ImportSummaryProps) {
  const labs = useMemo(() => labsOf(fresh), [fresh]);
  const hasNews = fresh.length > 0;
  const tone = hasNews ? 'good' : 'primary';
  const content = (
    <>
      <Icon icon={hasNews ? CircleCheck : Info} colour={tone} />
      <AppText variant="strong" colour={tone} className="flex-1">
        {hasNews ? counted(fresh.length, 'new reading') : 'No new readings'}
      </AppText>
    </>
  );
  return (
    <Card testID="import-summary" strip={{ tone, content }}>
      <Grid columns={[2, 4]}>
        {hasNews && <Fact label="From" value={day(fresh[0])} />}
        {hasNews && <Fact label="To" value={day(fresh.at(-1))} />}
        <Fact
          label="Already in the tank"
          value={duplicates.length.toLocaleString('en')}
        />
        <Fact label="Left out" value={leftOut.toLocaleString('en')} />
      </Grid>
      {!!labs && <Fact label="Saved as lab results from" value={labs} />}
    </Card>
  );
}
