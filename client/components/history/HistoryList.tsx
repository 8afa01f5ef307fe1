import { addDays } from 'date-fns/addDays';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useMemo, useState } from 'react';
import { FlatList, View } from 'react-native';
import { useGo } from '@/hooks/navigation';
import { useCatalogue } from '@/hooks/parameters';
import { useHistory, useSeriesHeads } from '@/hooks/readings';
import { useRecords } from '@/hooks/records';
import { useIsWide } from '@/hooks/theme';
import { useSourceNamer } from '@/hooks/verdicts';
import { type ReadingGroup, tableColumns } from '@/lib/readings/history';
import type { Saved } from '@/lib/store/recordStore';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { LabReportCard } from '../labs/LabReportCard';
import { Loaded, Spinner } from '../Loaded';
import { pullToSync } from '../pullToSync';
import { ControllerFold } from './ControllerFold';
import { GroupCard } from './GroupCard';
import type { Filters } from './HistoryFilters';
import { GroupRow, TableHead } from './HistoryTable';
import { ReadingSheet } from './ReadingSheet';

interface HistoryListProps {
  tankId: string;
  /** They go above the readings. */
  controls: ReactNode;
  filters?: Filters;
  onFilter: (filters: Filters) => void;
}

/**
 * A tank's readings by test, newest first, loaded as they scroll into view:
 * cards on a phone, and a table in a wide window.
 */
export function HistoryList({
  tankId,
  controls,
  filters = {},
  onFilter,
}: HistoryListProps) {
  const go = useGo();
  const catalogue = useCatalogue();
  const isWide = useIsWide();
  const [opened, setOpened] = useState<Saved<'reading'>>();
  const { until, ...filter } = filters;
  const history = useHistory(
    { tankId, ...filter },
    until ? addDays(`${until}T00:00`, 1).getTime() : undefined,
  );
  const heads = useSeriesHeads(tankId).data;
  const nameSource = useSourceNamer();
  const reports = useRecords('icpReport', { tankId }).data;

  const folded = (heads ?? []).filter(
    ({ source, paramKey }) =>
      !filter.source &&
      source === 'controller' &&
      paramKey === (filter.paramKey ?? paramKey),
  );

  // Only the first page sets the columns, so that they stay put in a scroll.
  const firstPage = history.data?.pages[0]?.groups;
  const columns = useMemo(
    () =>
      isWide && firstPage?.length
        ? tableColumns(
            filter.paramKey
              ? firstPage
              : firstPage.filter(({ icpReportId }) => !icpReportId),
            catalogue,
          )
        : undefined,
    [isWide, firstPage, filter.paramKey, catalogue],
  );

  function item(group: ReadingGroup) {
    const report = reports?.find(({ id }) => id === group.icpReportId);
    if (report && !filter.paramKey) {
      return (
        <View className={columns ? 'py-2' : 'pb-3'}>
          <LabReportCard report={report} readings={group.readings} />
        </View>
      );
    }
    const props = {
      group,
      origin:
        group.source === 'manual'
          ? undefined
          : (report?.lab ?? nameSource(group)),
      isFiltered: !!filter.paramKey,
      onOpen: setOpened,
    };
    return columns ? (
      <GroupRow {...props} columns={columns} />
    ) : (
      <View className="pb-3">
        <GroupCard {...props} />
      </View>
    );
  }

  const above = (
    <View className="gap-3 pb-3 wide:px-8 wide:pt-6">
      {controls}
      <ControllerFold
        heads={folded}
        onOpen={() => onFilter({ ...filters, source: 'controller' })}
      />
    </View>
  );

  const empty = Object.values(filters).some(Boolean) ? (
    <EmptyState
      icon={SearchX}
      title="No tests match"
      message="Try another parameter, source or date."
      action={{ label: 'Clear filters', onPress: () => onFilter({}) }}
    />
  ) : (
    <>
      <EmptyState
        icon={FlaskConical}
        title="No tests yet"
        message="Type what your kit shows. Each value is checked against its target as you go."
        action={{
          label: 'Log your first test',
          onPress: () => go.to('LogTest', { tankId }),
        }}
      />
      <Button
        variant="plain"
        label="Import past tests"
        className="-mt-6 self-center"
        onPress={() => go.to('Import', { tankId })}
      />
    </>
  );

  return (
    <>
      {isWide && above}
      <FlatList
        testID="history"
        data={history.data?.pages.flatMap(({ groups }) => groups)}
        keyExtractor={({ key }) => key}
        renderItem={({ item: group }) => item(group)}
        initialNumToRender={isWide ? 12 : 6}
        refreshControl={pullToSync}
        windowSize={7}
        contentContainerClassName="p-4 pb-12 wide:px-8 wide:pt-0"
        onEndReachedThreshold={1.5}
        onEndReached={() => {
          if (history.hasNextPage)
            void history.fetchNextPage({ cancelRefetch: false });
        }}
        ListHeaderComponent={
          isWide ? (
            columns?.length ? (
              <TableHead columns={columns} />
            ) : null
          ) : (
            above
          )
        }
        stickyHeaderIndices={columns?.length ? [0] : undefined}
        ListEmptyComponent={
          <Loaded query={history}>{() => folded.length === 0 && empty}</Loaded>
        }
        ListFooterComponent={history.isFetchingNextPage ? <Spinner /> : null}
      />
      {opened && (
        <ReadingSheet reading={opened} onClose={() => setOpened(undefined)} />
      )}
    </>
  );
}
