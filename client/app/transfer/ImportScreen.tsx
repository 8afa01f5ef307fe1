import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { NoTanks } from '@/components/tanks/NoTanks';
import { ReadingProgress } from '@/components/transfer/ReadingProgress';
import { RecentImports } from '@/components/transfer/RecentImports';
import { usePickedFile } from '@/hooks/importing';
import { useParams } from '@/hooks/navigation';
import { useCurrentTank, useTank } from '@/hooks/tanks';
import { describeError } from '@/lib/api/errors';
import { ImportPreview } from './ImportPreview';

export function ImportScreen() {
  const named = useTank(useParams<'Import'>()?.tankId);
  const current = useCurrentTank();
  const tank = named ?? current.tank;
  const picked = usePickedFile();

  if (tank && picked.data) {
    return (
      <ImportPreview
        key={picked.data.id}
        file={picked.data}
        tankId={tank.id}
        onClose={picked.reset}
      />
    );
  }
  return (
    <Screen title="Import" eyebrow={named?.name ?? 'Your data'} narrow>
      {picked.error && (
        <Notice
          tone="bad"
          title="Nothing was imported"
          message={describeError(picked.error)}
        />
      )}
      {picked.progress > 0 ? (
        <ReadingProgress fraction={picked.progress / 2} />
      ) : tank ? (
        <Card flush>
          <EmptyState
            icon={FileSpreadsheet}
            title="Bring your history in"
            message="Choose a CSV, TSV or Excel log, a Hanna photometer export, or a Triton or Fauna Marin lab file. You check it before anything is saved."
            action={{
              label: 'Choose a file',
              icon: FileUp,
              onPress: picked.mutate,
            }}
          />
        </Card>
      ) : (
        !current.isPending && <NoTanks />
      )}
      <RecentImports />
    </Screen>
  );
}
