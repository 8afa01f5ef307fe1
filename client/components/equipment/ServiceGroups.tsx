import { isServiceDue, type ServiceItem } from '@reef/core/equipment/service';
import { dateText } from '@reef/core/time/dateText';
import { localDate, systemClock } from '@reef/core/time/zoned';
import Wrench from 'lucide-react-native/icons/wrench';
import { useDeferredValue } from 'react';
import { useGo } from '@/hooks/navigation';
import { useWrite } from '@/hooks/records';
import type { Saved } from '@/lib/store/recordStore';
import { Button } from '../Button';
import { ListCard } from '../Card';
import { ListRow } from '../ListRow';
import { DuePill } from '../maintenance/DuePill';
import { Section } from '../Section';
import { SyncBadge } from '../SyncBadge';

type Item = ServiceItem<Saved<'equipment'>>;

const FIRST_ROWS = 8;

function EquipmentRow({ item }: { item: Item }) {
  const { equipment, service } = item;
  const { id, tankId, name, brand, purchasedAt, lastServiceAt } = equipment;
  const go = useGo();
  const write = useWrite();
  const facts = [
    brand,
    purchasedAt && `Bought ${dateText(purchasedAt)}`,
    lastServiceAt && `Serviced ${dateText(lastServiceAt)}`,
  ];
  const markServiced = () => {
    const { now, timeZone } = systemClock();
    const data = {
      ...equipment,
      lastServiceAt: localDate(now, timeZone),
    };
    write.mutate({
      writes: [{ kind: 'equipment', id, data, base: equipment }],
      done: `“${name}” serviced today`,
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

export function ServiceGroups({ items }: { items: Item[] }) {
  // A long list draws its first screenful at once, and the rest behind it.
  const isWhole = useDeferredValue(true, false);
  const drawn = isWhole ? items : items.slice(0, FIRST_ROWS);
  const groups = {
    'Service due': drawn.filter(isServiceDue),
    'Up to date': drawn.filter((item) => !isServiceDue(item)),
  };
  return Object.entries(groups).map(
    ([title, group]) =>
      group.length > 0 && (
        <Section key={title} title={title}>
          <ListCard>
            {group.map((item) => (
              <EquipmentRow key={item.equipment.id} item={item} />
            ))}
          </ListCard>
        </Section>
      ),
  );
}
