import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useAgenda, useDueCount, useTaskFilter } from '@/hooks/maintenance';
import { useGo } from '@/hooks/navigation';
import { Section } from '../Section';
import { SectionLink } from '../SectionLink';
import { TaskList } from './TaskList';

export function MaintenanceLink({ tankId }: { tankId: string }) {
  const go = useGo();
  const dueCount = useDueCount(tankId);
  return (
    <SectionLink
      title="Maintenance"
      detail={dueCount > 0 ? `${dueCount} due` : undefined}
      icon={CalendarCheck}
      tone="blue"
      onPress={() => {
        useTaskFilter.setState({ tankId });
        go.to('Maintenance');
      }}
    />
  );
}

export function DueTasksPanel({ tankId }: { tankId: string }) {
  const { due } = useAgenda(tankId);
  if (due.length === 0) return null;
  return (
    <Section title={`Due today (${due.length})`} testID="dashboard-due-tasks">
      <TaskList items={due} />
    </Section>
  );
}
