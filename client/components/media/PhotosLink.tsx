import Images from 'lucide-react-native/icons/images';
import { useGo } from '@/hooks/navigation';
import { SectionLink } from '../SectionLink';

export function PhotosLink({ tankId }: { tankId: string }) {
  const go = useGo();
  return (
    <SectionLink
      title="Photos"
      icon={Images}
      tone="violet"
      onPress={() => go.to('Photos', { tankId })}
    />
  );
}
