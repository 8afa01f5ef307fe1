import { isServiceDue } from '@reef/core/equipment/service';
import Wrench from 'lucide-react-native/icons/wrench';
import { useServiceList } from '@/hooks/equipment';
import { useGo } from '@/hooks/navigation';
import { SectionLink } from '../SectionLink';

export function EquipmentLink({ tankId }: { tankId: string }) {
  const go = useGo();
  const due = useServiceList(tankId).items.filter(isServiceDue);
  return (
    <SectionLink
      title="Equipment"
      detail={due.length > 0 ? `${due.length} to service` : undefined}
      icon={Wrench}
      onPress={() => go.to('Equipment', { tankId })}
    />
  );
}
