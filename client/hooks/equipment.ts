import { serviceList } from '@reef/core/equipment/service';
import { useClock } from './clock';
import { useRecords } from './records';

export function useServiceList(tankId: string) {
  const query = useRecords('equipment', { tankId });
  return { items: serviceList(query.data ?? [], useClock()), query };
}
