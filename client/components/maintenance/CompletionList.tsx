import { momentText } from '@reef/core/time/dateText';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTasks } from '@/hooks/maintenance';
import { useGo } from '@/hooks/navigation';
import { useNewest } from '@/hooks/records';
import { useTanks } from '@/hooks/tanks';
import { Button } from '../Button';
import { ListCard } from '../Card';
import { ListRow } from '../ListRow';
import { Section } from '../Section';
import { SyncBadge } from '../SyncBadge';

interface CompletionListProps {
  tankId?: string;
  nameTanks: boolean;
}

export function CompletionList({ tankId, nameTanks }: CompletionListProps) {
  const go = useGo();
  const tasks = useTasks().data?.tasks;
  const tanks = useTanks().data;
  const { rows, showMore } = useNewest('taskCompletion', tankId);
  if (rows.length === 0) return null;
  return (
    <Section title="Completed" testID="completed-tasks">
      <ListCard>
        {rows.map(({ id, taskId, doneAt, note, sync }) => {
          const task = tasks?.find((each) => each.id === taskId);
          const tank = tanks?.find((each) => each.id === task?.tankId);
          const when = [nameTanks && tank?.name, momentText(doneAt)]
            .filter(Boolean)
            .join(' · ');
          return (
            <ListRow
              key={id}
              icon={CircleCheck}
              tone="good"
              title={task?.title ?? 'Deleted task'}
              detail={note ? `${when}\n${note}` : when}
              badges={<SyncBadge state={sync} />}
              onPress={() => go.to('CompletionForm', { completionId: id })}
            />
          );
        })}
      </ListCard>
      {showMore && (
        <Button variant="plain" label="Show earlier" onPress={showMore} />
      )}
    </Section>
  );
}
