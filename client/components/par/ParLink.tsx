import Sun from 'lucide-react-native/icons/sun';
import { useGo } from '@/hooks/navigation';
import { useParMaps } from '@/hooks/par';
import { useIsPremium, usePremiumGate } from '@/hooks/premium';
import { SectionLink } from '../SectionLink';

export function ParLink({ tankId }: { tankId: string }) {
  const go = useGo();
  const gate = usePremiumGate();
  const maps = useParMaps(tankId);
  const open = () => go.to('ParMaps', { tankId });
  const press = async () => {
    const found = maps.data ?? (await maps.refetch()).data;
    if (found?.length) open();
    else gate('parMap', open);
  };
  return (
    <SectionLink
      title="PAR map"
      detail={useIsPremium() ? undefined : 'Premium'}
      icon={Sun}
      tone="accent"
      onPress={press}
    />
  );
}
