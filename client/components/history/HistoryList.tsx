import { addDays } from 'date-fns/addDays';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { FlatList, View } from 'react-native';
import { useGo } from '@/hooks/navigation';
import { useHistory, useSeriesHeads } from '@/hooks/readings';
import { useRecords } from '@/hooks/records';
import { useSourceNamer } from '@/hooks/verdicts';
import type { ReadingGroup } from '@/lib/readings/history';
import type { Saved } from '@/lib/store/recordStore';
import { EmptyState } from '../EmptyState';
import { LabReportCard } from '../labs/LabReportCard';
import { Loaded, Spinner } from '../Loaded';
import { ControllerFold } from './ControllerFold';
import { GroupCard } from './GroupCard';
import { type Filters, HistoryFilters } from './HistoryFilters';
import { ReadingSheet } from './ReadingSheet';

/** A tank's readings by test, newest first, loaded as they scroll into view. */
export function HistoryList({
  tankId,
  header,
  initialFilters = {},
}: {
  tankId: string;
  header?: ReactNode;
  initialFilters?: Filters;
}) {
  const go = useGo();
  const [filters, setFilters] = useState(initialFilters);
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

  function card(group: ReadingGroup) {
    const report = reports?.find(({ id }) => id === group.icpReportId);
    if (report && !filter.paramKey)
      return <LabReportCard report={report} readings={group.readings} />;
    const origin =
      group.source === 'manual'
        ? undefined
        : (report?.lab ?? nameSource(group));
    return (
      <GroupCard
        group={group}
        origin={origin}
        isFiltered={!!filter.paramKey}
        onOpen={setOpened}
      />
    );
  }

  const empty = Object.values(filters).some(Boolean) ? (
    <EmptyState
      icon={SearchX}
      title="No tests match"
      message="Try another parameter, source or date."
      action={{ label: 'Clear filters', onPress: () => setFilters({}) }}
    />
  ) : (
    <EmptyState
      icon={FlaskConical}
      title="No tests yet"
      message="Type what your kit shows. Each value is checked against its target as you go."
      action={{
        label: 'Log your first test',
        onPress: () => go.to('LogTest', { tankId }),
      }}
    />
  );

  return (
    <>
      <FlatList
        testID="history"
        data={history.data?.pages.flatMap(({ groups }) => groups)}
        keyExtractor={({ key }) => key}
        renderItem={({ item }) => <View className="pb-3">{card(item)}</View>}
        initialNumToRender={6}
        windowSize={7}
        contentContainerClassName="p-4 pb-12 wide:p-8"
        onEndReachedThreshold={1.5}
        onEndReached={() => {
          if (history.hasNextPage)
            void history.fetchNextPage({ cancelRefetch: false });
        }}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            {header}
            {!!heads?.length && (
              <HistoryFilters
                heads={heads}
                filters={filters}
                onChange={setFilters}
              />
            )}
            <ControllerFold
              heads={folded}
              onOpen={() => setFilters({ ...filters, source: 'controller' })}
            />
          </View>
        }
        ListEmptyComponent={<Loaded query={history}>{() => empty}</Loaded>}
        ListFooterComponent={history.isFetchingNextPage ? <Spinner /> : null}
      />
      {opened && (
        <ReadingSheet reading={opened} onClose={() => setOpened(undefined)} />
      )}
    </>
  );
}
