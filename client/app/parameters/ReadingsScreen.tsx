import { useState } from 'react';
import {
  type Filters,
  HistoryFilters,
} from '@/components/history/HistoryFilters';
import { HistoryList } from '@/components/history/HistoryList';
import { Screen } from '@/components/Screen';
import { useParams } from '@/hooks/navigation';

/** The readings behind a chart, where a wrong one can be corrected. */
export function ReadingsScreen() {
  const { tankId, paramKey } = useParams<'Readings'>();
  const [filters, setFilters] = useState<Filters>({ paramKey });
  return (
    <Screen title="Readings" ownScroll>
      <HistoryList
        tankId={tankId}
        filters={filters}
        onFilter={setFilters}
        controls={
          <HistoryFilters
            tankId={tankId}
            filters={filters}
            onChange={setFilters}
          />
        }
      />
    </Screen>
  );
}
