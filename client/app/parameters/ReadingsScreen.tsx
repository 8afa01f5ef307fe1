import { HistoryList } from '@/components/history/HistoryList';
import { Screen } from '@/components/Screen';
import { useParams } from '@/hooks/navigation';

/** The readings behind a chart, where a wrong one can be mended. */
export function ReadingsScreen() {
  const { tankId, paramKey } = useParams<'Readings'>();
  return (
    <Screen title="Readings" ownScroll>
      <HistoryList tankId={tankId} initialFilters={{ paramKey }} />
    </Screen>
  );
}
