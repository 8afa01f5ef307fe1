import { isServiceDue, type ServiceItem } from '@reef/core/equipment/service';
import { dateText } from '@reef/core/time/dateText';
import { localDate } from '@reef/core/time/zoned';
import Wrench from 'lucide-react-native/icons/wrench';
import { useClock } from '@/hooks/clock';
import { useGo } from '@/hooks/navigation';
import { useWrite } from '@/hooks/records';
import type { Saved } from '@/lib/store/recordStore';
import { Button } from '../Button';
import { ListCard } from '../Card';
import { ListRow } from '../ListRow';
import { DuePill } from '../maintenance/DuePill';
import { SyncBadge } from '../SyncBadge';

type Item = ServiceItem<Saved<'equipment'>>;

function EquipmentRow({ item }: { item: Item }) {
  const { equipment, service } = item;
  const { id, tankId, name, brand, purchasedAt, lastServiceAt } = equipment;
  const go = useGo();
  const write = useWrite();
  const { timeZone } = useClock();
  const facts = [
    brand,
    purchasedAt && `Bought ${dateText(purchasedAt)}`,
    lastServiceAt && `Serviced ${dateText(lastServiceAt)}`,
  ];
  const markServiced = () => {
    const data = {
      ...equipment,
      lastServiceAt: localDate(Date.now(), timeZone),
    };
    write.mutate({
      writes: [{ kind: 'equipment', id, data }],
      done: 'Marked as serviced today',
      undo: [{ kind: 'equipment', id, data: equipment }],
    });
  };
  return (
    <ListRow
      icon={Wrench}
      title={name}
      detail={facts.filter(Boolean).join('\n')}
      badges={
        <>
          {service && <DuePill daysAway={service.daysAway} />}
          <SyncBadge state={equipment.sync} />
        </>
      }
      onPress={() => go.to('EquipmentForm', { tankId, equipmentId: id })}
      action={
        service && (
          <Button
            compact
            label="Serviced"
            name={`Serviced: ${name}`}
            variant={isServiceDue(item) ? 'primary' : 'secondary'}
            onPress={markServiced}
          />
        )
      }
    />
  );
}

export function EquipmentList({ items }: { items: Item[] }) {
  return (
    <ListCard>
      {items.map((item) => (
        <EquipmentRow key={item.equipment.id} item={item} />
      ))}
    </ListCard>
  );
}
