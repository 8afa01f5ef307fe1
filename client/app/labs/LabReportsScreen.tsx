import Microscope from 'lucide-react-native/icons/microscope';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { LabReportCard } from '@/components/labs/LabReportCard';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { type LabReport, useLabReports, useLabResults } from '@/hooks/labs';
import { useGo, useParams } from '@/hooks/navigation';

const PAGE = 12;

const Report = ({ report }: { report: LabReport }) => (
  <LabReportCard report={report} readings={useLabResults(report).data} />
);

export function LabReportsScreen() {
  const { tankId } = useParams<'LabReports'>();
  const go = useGo();
  const reports = useLabReports(tankId);
  const [shown, setShown] = useState(PAGE);
  const add = {
    label: 'Add lab report',
    icon: Plus,
    onPress: () => go.to('LabReportForm', { tankId }),
  };

  return (
    <Screen
      narrow
      title="Lab reports"
      footer={!!reports.data?.length && <Button {...add} />}
    >
      <Loaded query={reports}>
        {(all) => (
          <View className="gap-3">
            {all.length === 0 && (
              <EmptyState
                icon={Microscope}
                title="No lab reports yet"
                message="Add an ICP result to see what is out of range, and what has changed since the last one."
                action={add}
              />
            )}
            {all.slice(0, shown).map((report) => (
              <Report key={report.id} report={report} />
            ))}
            {all.length > shown && (
              <Button
                variant="secondary"
                label="Show earlier reports"
                onPress={() => setShown(shown + PAGE)}
              />
            )}
            <Button
              variant="plain"
              label="Import a lab's file"
              onPress={() => go.to('Import', { tankId })}
            />
          </View>
        )}
      </Loaded>
    </Screen>
  );
}
