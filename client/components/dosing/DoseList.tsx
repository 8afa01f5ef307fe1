import { formatMl } from '@reef/core/dosing/amounts';
import { momentText } from '@reef/core/time/dateText';
import { useGo } from '@/hooks/navigation';
import { useRecords } from '@/hooks/records';
import type { Saved } from '@/lib/store/recordStore';
import { ListCard } from '../Card';
import { ListRow } from '../ListRow';
import { SyncBadge } from '../SyncBadge';

export function DoseList({ doses }: { doses: Saved<'doseLog'>[] }) {
  const go = useGo();
  const products = useRecords('product').data;
  if (!products) return null;
  return (
    <ListCard>
      {doses.map(({ id, tankId, productId, ml, dosedAt, sync }) => (
        <ListRow
          key={id}
          title={
            products.find((each) => each.id === productId)?.name ??
            'Deleted product'
          }
          detail={momentText(dosedAt)}
          value={formatMl(ml)}
          badges={<SyncBadge state={sync} />}
          onPress={() => go.to('DoseForm', { tankId, doseId: id })}
        />
      ))}
    </ListCard>
  );
}
