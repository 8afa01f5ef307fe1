import { dateText } from '@reef/core/time/dateText';
import Microscope from 'lucide-react-native/icons/microscope';
import Plus from 'lucide-react-native/icons/plus';
import Table from 'lucide-react-native/icons/table';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { LabReportCard } from '@/components/labs/LabReportCard';
import { ListRow } from '@/components/ListRow';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { useLabReports } from '@/hooks/labs';
import { useGo, useParams } from '@/hooks/navigation';

const FIRST_ROWS = 3;
const MORE_ROWS = 24;

export function LabReportsScreen() {
  const { tankId } = useParams<'LabReports'>();
  const go = useGo();
  const reports = useLabReports(tankId, 1);
  const [shown, setShown] = useState(FIRST_ROWS);
  const add = {
    label: 'Add lab report',
    icon: Plus,
    onPress: () => go.to('LabReportForm', { tankId }),
  };

  return (
    <Screen
      narrow
      pullsToSync
      title="Lab reports"
      footer={!!reports.data?.read.length && <Button {...add} />}
    >
      <Loaded query={reports}>
        {({ read: [newest], earlier }) => (
          <View className="gap-3">
            {newest ? (
              <LabReportCard report={newest.report} readings={newest.results} />
            ) : (
              <EmptyState
                icon={Microscope}
                title="No lab reports yet"
                message="Add an ICP result to see what is out of range, and what has changed since the last one."
                action={add}
              />
            )}
            {earlier.length > 0 && (
              <>
                <Button
                  variant="secondary"
                  icon={Table}
                  label="Compare reports"
                  onPress={() => go.to('LabComparison', { tankId })}
                />
                <Section
                  title="Earlier"
                  action={
                    earlier.length > shown
                      ? {
                          label: 'Show more',
                          onPress: () => setShown(shown + MORE_ROWS),
                        }
                      : undefined
                  }
                >
                  <ListCard>
                    {earlier.slice(0, shown).map(({ id, lab, sampledAt }) => (
                      <ListRow
                        key={id}
                        title={`${lab}, ${dateText(sampledAt)}`}
                        onPress={() =>
                          go.to('LabReport', { tankId, reportId: id })
                        }
                      />
                    ))}
                  </ListCard>
                </Section>
              </>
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
