import { counted } from '@reef/core/verdict/wording';
import Cpu from 'lucide-react-native/icons/cpu';
import { useToday } from '@/hooks/clock';
import { momentOf } from '@/lib/readings/wording';
import type { SeriesHead } from '@/lib/store/recordStore';
import { ListCard } from '../Card';
import { ListRow } from '../ListRow';

/** One row for all of a tank's controller readings, however many they are. */
export function ControllerFold({
  heads,
  onOpen,
}: {
  heads: SeriesHead[];
  onOpen: () => void;
}) {
  const today = useToday();
  if (heads.length === 0) return null;
  const count = heads.reduce((sum, head) => sum + head.count, 0);
  const latest = Math.max(
    ...heads.map(({ newest }) => Date.parse(newest.takenAt)),
  );
  return (
    <ListCard>
      <ListRow
        icon={Cpu}
        tone="teal"
        title={counted(count, 'controller reading')}
        detail={`Latest: ${momentOf(latest, today)}`}
        onPress={onOpen}
      />
    </ListCard>
  );
}
