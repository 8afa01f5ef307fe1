import { describeSchedule } from '@reef/core/maintenance/wording';
import { dateText } from '@reef/core/time/dateText';
import Check from 'lucide-react-native/icons/check';
import type { TaskItem } from '@/hooks/maintenance';
import { useMarkDone } from '@/hooks/maintenance';
import { useGo } from '@/hooks/navigation';
import { useTank } from '@/hooks/tanks';
import { Button } from '../Button';
import { ListCard } from '../Card';
import { ListRow } from '../ListRow';
import { Pill } from '../Pill';
import { SyncBadge } from '../SyncBadge';
import { categoryLook } from './categoryLook';
import { DuePill } from './DuePill';

function TaskRow({ item, nameTank }: { item: TaskItem; nameTank?: boolean }) {
  const { task, dueOn, daysAway } = item;
  const go = useGo();
  const markDone = useMarkDone();
  const tank = useTank(task.tankId);
  const upcoming = daysAway > 0;
  const lines = [
    nameTank && tank?.name,
    describeSchedule(task),
    upcoming && dateText(dueOn),
  ];
  return (
    <ListRow
      {...categoryLook(task.category)}
      title={task.title}
      detail={lines.filter(Boolean).join('\n')}
      badges={
        <>
          {/* The list's heading says “Due today”. */}
          {daysAway !== 0 && <DuePill daysAway={daysAway} />}
          {item.doneToday && (
            <Pill label="Done today" tone="good" icon={Check} />
          )}
          <SyncBadge state={task.sync} />
        </>
      }
      onPress={() =>
        go.to('TaskForm', { tankId: task.tankId, taskId: task.id })
      }
      action={
        <Button
          compact
          label="Done"
          name={`Done: ${task.title}`}
          variant={upcoming ? 'secondary' : 'primary'}
          busy={markDone.isPending}
          onPress={() => markDone.mutate(task)}
        />
      }
    />
  );
}

interface TaskListProps {
  items: TaskItem[];
  /** For a list that mixes tanks. */
  nameTanks?: boolean;
}

export function TaskList({ items, nameTanks }: TaskListProps) {
  return (
    <ListCard>
      {items.map((item) => (
        <TaskRow key={item.task.id} item={item} nameTank={nameTanks} />
      ))}
    </ListCard>
  );
}
