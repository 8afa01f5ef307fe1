import {
  LAB_SECTIONS,
  labLines,
  labSectionOf,
} from '@reef/core/parameters/labReports';
import { dateText } from '@reef/core/time/dateText';
import { counted } from '@reef/core/verdict/wording';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { LabTable } from '@/components/labs/LabTable';
import { MissingReport } from '@/components/labs/MissingReport';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { SyncBadge } from '@/components/SyncBadge';
import { useCatalogue, useTargets } from '@/hooks/parameters';
import {
  type ComparedReport,
  type LabReport,
  useLabReport,
} from '@/hooks/labs';
import { useGo, useParams } from '@/hooks/navigation';
import { useRemove } from '@/hooks/records';
import { worstSyncState } from '@/lib/readings/history';

export function LabReportScreen() {
  const { tankId, reportId } = useParams<'LabReport'>();
  const go = useGo();
  const remove = useRemove();
  const query = useLabReport(tankId, reportId);

  const deleteReport = () =>
    remove.mutate({
      kind: 'icpReport',
      id: reportId,
      name: 'this report',
      consequence: 'Its results go with it.',
      onDeleted: go.back,
    });
  const actions = query.data?.report && (
    <>
      <IconButton
        onHeader
        icon={Pencil}
        label="Edit report"
        onPress={() => go.to('LabReportForm', { tankId, reportId })}
      />
      <IconButton
        onHeader
        icon={Trash}
        label="Delete report"
        onPress={deleteReport}
      />
    </>
  );

  return (
    <Screen narrow title="Lab report" actions={actions}>
      <Loaded query={query}>
        {({ report, ...rest }) =>
          report ? <Results report={report} {...rest} /> : <MissingReport />
        }
      </Loaded>
    </Screen>
  );
}

function Results({
  report,
  results,
  previous,
  previousResults,
}: ComparedReport & { report: LabReport }) {
  const lines = labLines(
    results,
    previousResults,
    useCatalogue(),
    useTargets(report.tankId),
  );
  const outside = lines.filter(({ range }) => range !== 'in');
  const previousDay = previous && dateText(previous.sampledAt);
  const tone = outside.length > 0 ? 'bad' : 'good';
  const total = counted(lines.length, 'result');
  const summary = (
    <>
      <AppText variant="strong" colour={tone} className="flex-1">
        {outside.length > 0
          ? `${outside.length} of ${total} out of range`
          : `${total}, all in range`}
      </AppText>
      <SyncBadge state={worstSyncState([report, ...results])} />
    </>
  );

  return (
    <>
      <Card strip={{ tone, content: summary }}>
        <AppText variant="heading">
          {report.lab}, {dateText(report.sampledAt)}
        </AppText>
        {previous && (
          <AppText variant="caption">
            Compared with {previous.lab}, {previousDay}
          </AppText>
        )}
        {!!report.notes && <AppText>{report.notes}</AppText>}
      </Card>
      <LabTable
        title="Out of range"
        lines={outside}
        previousDay={previousDay}
      />
      {Object.entries(LAB_SECTIONS).map(([section, title]) => (
        <LabTable
          key={section}
          title={title}
          lines={lines.filter(
            ({ range, parameter }) =>
              range === 'in' && labSectionOf(parameter) === section,
          )}
          previousDay={previousDay}
        />
      ))}
    </>
  );
}
