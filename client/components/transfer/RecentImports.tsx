import { momentText } from '@reef/core/time/dateText';
import { counted } from '@reef/core/verdict/wording';
import FileCheck from 'lucide-react-native/icons/file-check';
import { useImportReceipts, useUndoImport } from '@/hooks/importing';
import { useGo } from '@/hooks/navigation';
import { useTanks } from '@/hooks/tanks';
import { Button } from '../Button';
import { ListCard } from '../Card';
import { ListRow } from '../ListRow';
import { Section } from '../Section';

export function RecentImports() {
  const receipts = useImportReceipts().data ?? [];
  const tanks = useTanks().data ?? [];
  const undo = useUndoImport();
  const go = useGo();
  if (receipts.length === 0) return null;
  return (
    <Section title="Imported on this device">
      <ListCard>
        {receipts.map((receipt) => {
          const { id, fileName, readings, importedAt, tankIds } = receipt;
          const into = tanks.filter((tank) => tankIds.includes(tank.id));
          const tankId = into[0]?.id;
          return (
            <ListRow
              key={id}
              icon={FileCheck}
              tone="good"
              title={fileName}
              detail={`${counted(readings, 'reading')} into ${into.map(({ name }) => name).join(', ')} · ${momentText(importedAt)}`}
              onPress={
                tankId ? () => go.to('TankDashboard', { tankId }) : undefined
              }
              action={
                <Button
                  variant="plain"
                  compact
                  label="Undo"
                  name={`Undo import of ${fileName}`}
                  busy={undo.isPending && undo.variables.id === id}
                  onPress={() => undo.mutate(receipt)}
                />
              }
            />
          );
        })}
      </ListCard>
    </Section>
  );
}
