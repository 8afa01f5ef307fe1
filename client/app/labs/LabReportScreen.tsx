import { isHeadingOut } from '@reef/core/parameters/labFollowUp';
import {
  furthestOutFirst,
  LAB_SECTIONS,
  labSectionOf,
} from '@reef/core/parameters/labReports';
import { dateText } from '@reef/core/time/dateText';
import { counted } from '@reef/core/verdict/wording';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { KitCheck } from '@/components/labs/KitCheck';
import { LabTable } from '@/components/labs/LabTable';
import { MissingReport } from '@/components/labs/MissingReport';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { SyncBadge } from '@/components/SyncBadge';
import { type ReportResults, useLabCourses, useLabReport } from '@/hooks/labs';
import { useGo, useParams } from '@/hooks/navigation';
import { useCatalogue } from '@/hooks/parameters';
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
  const actions = query.data?.read[0] && (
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
        {({ read }) =>
          read[0] ? <Results {...read[0]} read={read} /> : <MissingReport />
        }
      </Loaded>
    </Screen>
  );
}

function Results({
  report,
  results,
  read,
}: ReportResults & { read: ReportResults[] }) {
  const { tankId } = report;
  const go = useGo();
  const { all } = useCatalogue();
  const previous = read[1]?.report;
  const reports = previous ? [report, previous] : [report];
  const lines = useLabCourses(tankId, read).filter((each) => each.results[0]);
  const outside = lines
    .filter(({ range }) => range !== 'in')
    .sort(furthestOutFirst);
  const moved = lines.filter(({ range, news }) => range === 'in' && news);
  const nearing = moved.filter(isHeadingOut).length;
  const quiet = lines
    .filter(({ range, news }) => range === 'in' && !news)
    .sort((a, b) => all.indexOf(a.parameter) - all.indexOf(b.parameter));
  const tone = outside.length > 0 ? 'bad' : nearing > 0 ? 'warn' : 'good';
  const total = counted(lines.length, 'result');
  const summary = (
    <>
      <AppText variant="strong" colour={tone} className="flex-1">
        {outside.length > 0
          ? `${outside.length} of ${total} out of range`
          : `${total}, all in range`}
        {nearing > 0 && `; ${nearing} heading out`}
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
            Compared with {previous.lab}, {dateText(previous.sampledAt)}
          </AppText>
        )}
        {!!report.notes && <AppText>{report.notes}</AppText>}
      </Card>
      <KitCheck report={report} results={results} />
      <LabTable title="Out of range" courses={outside} reports={reports} />
      <LabTable title="On the move" courses={moved} reports={reports} />
      {Object.entries(LAB_SECTIONS).map(([section, title]) => (
        <LabTable
          key={section}
          title={title}
          courses={quiet.filter(
            ({ parameter }) => labSectionOf(parameter) === section,
          )}
          reports={reports}
        />
      ))}
      {previous && (
        <Button
          variant="secondary"
          label="Compare reports"
          onPress={() => go.to('LabComparison', { tankId })}
        />
      )}
    </>
  );
}
