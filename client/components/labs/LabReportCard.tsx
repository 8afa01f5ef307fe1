import { isHeadingOut } from '@reef/core/parameters/labFollowUp';
import { labLines } from '@reef/core/parameters/labReports';
import { dateText } from '@reef/core/time/dateText';
import { counted } from '@reef/core/verdict/wording';
import Microscope from 'lucide-react-native/icons/microscope';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useCatalogue, useTargets } from '@/hooks/parameters';
import { type LabReport, useLabCourses, useLabReport } from '@/hooks/labs';
import { useGo } from '@/hooks/navigation';
import { worstSyncState } from '@/lib/readings/history';
import type { Saved } from '@/lib/store/recordStore';
import { ListCard } from '../Card';
import { ListRow } from '../ListRow';
import { Pill } from '../Pill';
import { SyncBadge } from '../SyncBadge';
import { RANGE_LOOKS } from '../verdict/looks';

const MOST_NAMED = 3;

interface LabReportCardProps {
  report: LabReport;
  readings: Saved<'reading'>[];
}

export function LabReportCard({ report, readings }: LabReportCardProps) {
  const { tankId, id: reportId, lab, sampledAt } = report;
  const go = useGo();
  const lines = labLines(readings, useCatalogue(), useTargets(tankId));
  const outside = lines.filter(({ range }) => range !== 'in');
  const { data: compared } = useLabReport(tankId, reportId);
  const headingOut = useLabCourses(tankId, compared?.read ?? []).filter(
    isHeadingOut,
  );
  const badges = (
    <>
      {outside.slice(0, MOST_NAMED).map(({ reading, parameter, range }) => (
        <Pill
          key={reading.id}
          {...RANGE_LOOKS[range]}
          label={`${parameter.label} ${range}`}
        />
      ))}
      {outside.length > MOST_NAMED && (
        <Pill tone="bad" label={`${outside.length - MOST_NAMED} more`} />
      )}
      {headingOut.slice(0, MOST_NAMED).map(({ parameter, news }) => (
        <Pill
          key={parameter.key}
          tone="warn"
          icon={TriangleAlert}
          label={`${parameter.label} ${news === 'nearingMax' ? 'rising' : 'falling'}`}
        />
      ))}
      {lines.length > 0 && outside.length + headingOut.length === 0 && (
        <Pill {...RANGE_LOOKS.in} label="All in range" />
      )}
      <SyncBadge state={worstSyncState([report, ...readings])} />
    </>
  );
  return (
    <ListCard testID="lab-report">
      <ListRow
        icon={Microscope}
        tone="violet"
        title={`${lab}, ${dateText(sampledAt)}`}
        detail={counted(readings.length, 'lab result')}
        badges={badges}
        onPress={() => go.to('LabReport', { tankId, reportId })}
      />
    </ListCard>
  );
}
