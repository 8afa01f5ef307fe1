import Microscope from 'lucide-react-native/icons/microscope';
import { useGo } from '@/hooks/navigation';
import { SectionLink } from '../SectionLink';

export function LabReportsLink({ tankId }: { tankId: string }) {
  const go = useGo();
  return (
    <SectionLink
      title="Lab reports"
      icon={Microscope}
      tone="violet"
      onPress={() => go.to('LabReports', { tankId })}
    />
  );
}
