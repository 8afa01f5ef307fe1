import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import { useGo } from '@/hooks/navigation';
import { ListCard } from '../Card';
import { ListRow } from '../ListRow';
import { Section } from '../Section';
import { SectionLink } from '../SectionLink';

export function ImportLink({ tankId }: { tankId: string }) {
  const go = useGo();
  return (
    <SectionLink
      title="Import"
      icon={FileUp}
      tone="teal"
      onPress={() => go.to('Import', { tankId })}
    />
  );
}

export function ExportLink({ tankId }: { tankId: string }) {
  const go = useGo();
  return (
    <SectionLink
      title="Export"
      icon={FileDown}
      tone="blue"
      onPress={() => go.to('Export', { tankId })}
    />
  );
}

export function YourDataPanel() {
  const go = useGo();
  return (
    <Section title="Your data">
      <ListCard>
        <ListRow
          title="Import"
          detail="A spreadsheet, photometer or lab file"
          icon={FileUp}
          tone="teal"
          onPress={() => go.to('Import')}
        />
        <ListRow
          title="Export"
          detail="CSV, or a report for AI tools"
          icon={FileDown}
          tone="blue"
          onPress={() => go.to('Export')}
        />
      </ListCard>
    </Section>
  );
}
