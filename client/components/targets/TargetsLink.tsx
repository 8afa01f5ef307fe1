import Target from 'lucide-react-native/icons/target';
import { useGo } from '@/hooks/navigation';
import { SectionLink } from '../SectionLink';

export function TargetsLink({ tankId }: { tankId: string }) {
  const go = useGo();
  return (
    <SectionLink
      title="Targets"
      icon={Target}
      tone="blue"
      onPress={() => go.to('Targets', { tankId })}
    />
  );
}
