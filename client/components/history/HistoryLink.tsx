import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useGo } from '@/hooks/navigation';
import { useCurrentTank } from '@/hooks/tanks';
import { SectionLink } from '../SectionLink';

export function HistoryLink({ tankId }: { tankId: string }) {
  const go = useGo();
  const { setTankId } = useCurrentTank();
  const open = () => {
    setTankId(tankId);
    go.to('Parameters');
  };
  return (
    <SectionLink title="Test history" icon={FlaskConical} onPress={open} />
  );
}
