import Plus from 'lucide-react-native/icons/plus';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import { useGo } from '@/hooks/navigation';
import { EmptyState } from '../EmptyState';
import { AfterFirstSync } from '../sync/AfterFirstSync';

export function NoTanks() {
  const go = useGo();
  return (
    <AfterFirstSync>
      <EmptyState
        icon={Waves}
        title="Add your first tank"
        message="Then log a test to see what is in range, what is drifting and how stable it is."
        action={{
          label: 'Add tank',
          icon: Plus,
          onPress: () => go.to('TankForm'),
        }}
      />
    </AfterFirstSync>
  );
}
