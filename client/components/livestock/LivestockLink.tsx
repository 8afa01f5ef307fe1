import Fish from 'lucide-react-native/icons/fish';
import { useGo } from '@/hooks/navigation';
import { SectionLink } from '../SectionLink';

export function LivestockLink({ tankId }: { tankId: string }) {
  const go = useGo();
  return (
    <SectionLink
      title="Livestock"
      icon={Fish}
      tone="teal"
      onPress={() => go.to('Livestock', { tankId })}
    />
  );
}
