import Microscope from 'lucide-react-native/icons/microscope';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { LabTable } from '@/components/labs/LabTable';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { type ReportResults, useLabCourses, useLabReports } from '@/hooks/labs';
import { useGo, useParams } from '@/hooks/navigation';
import { useIsCramped, useIsWide } from '@/hooks/theme';

const MOST_COLUMNS = 6;

export function LabComparisonScreen() {
  const { tankId } = useParams<'LabComparison'>();
  const go = useGo();
  // The reports that head each page before this one, and this one's.
  const [pages, setPages] = useState<string[]>([]);
  const query = useLabReports(tankId, MOST_COLUMNS, pages.at(-1));
  const onPhone = useIsCramped() ? 2 : 3;
  const columns = useIsWide() ? MOST_COLUMNS : onPhone;
  const { read = [], earlier = [] } = query.data ?? {};
  const lastShown = read[columns - 1]?.report.id;
  const hasEarlier = read.length + earlier.length > columns;

  const paging = (
    <View className="flex-row gap-3">
      <Button
        compact
        variant="secondary"
        label="Newer reports"
        className="flex-1"
        disabled={pages.length === 0}
        onPress={() => setPages(pages.slice(0, -1))}
      />
      <Button
        compact
        variant="secondary"
        label="Earlier reports"
        className="flex-1"
        disabled={!hasEarlier}
        onPress={() => lastShown && setPages([...pages, lastShown])}
      />
    </View>
  );

  return (
    <Screen
      title="Compare reports"
      footer={(hasEarlier || pages.length > 0) && paging}
    >
      <Loaded query={query}>
        {() =>
          read.length > 1 ? (
            <Comparison tankId={tankId} read={read} columns={columns} />
          ) : (
            <EmptyState
              icon={Microscope}
              title="Nothing to compare yet"
              message="With two lab reports, this shows which elements have moved the most."
              action={{
                label: 'Add lab report',
                onPress: () => go.to('LabReportForm', { tankId }),
              }}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

function Comparison({
  tankId,
  read,
  columns,
}: {
  tankId: string;
  read: ReportResults[];
  columns: number;
}) {
  const courses = useLabCourses(tankId, read).filter(({ results }) =>
    results.slice(0, columns).some(Boolean),
  );
  return (
    <LabTable
      title="Biggest movers first"
      courses={courses}
      reports={read.slice(0, columns).map(({ report }) => report)}
    />
  );
}
