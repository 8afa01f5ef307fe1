import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useGo } from '@/hooks/navigation';
import { SectionLink } from '../SectionLink';

export function JournalLink({ tankId }: { tankId: string }) {
  const go = useGo();
  return (
    <SectionLink
      title="Journal"
      icon={NotebookPen}
      onPress={() => go.to('Journal', { tankId })}
    />
  );
}
