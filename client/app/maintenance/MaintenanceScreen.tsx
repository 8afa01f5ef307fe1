import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Plus from 'lucide-react-native/icons/plus';
import { ChipGroup } from '@/components/Choices';
import { EmptyState } from '@/components/EmptyState';
import { Columns } from '@/components/Grid';
import { IconButton } from '@/components/IconButton';
import { Loaded } from '@/components/Loaded';
import { CompletionList } from '@/components/maintenance/CompletionList';
import { TaskList } from '@/components/maintenance/TaskList';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { NoTanks } from '@/components/tanks/NoTanks';
import { useAgenda, useTaskFilter } from '@/hooks/maintenance';
import { useGo } from '@/hooks/navigation';
import { useCurrentTank, useTank } from '@/hooks/tanks';

export function MaintenanceScreen() {
  const go = useGo();
  const { tanks, tank: current } = useCurrentTank();
  const only = useTank(useTaskFilter().tankId);
  const { due, upcoming, query } = useAgenda(only?.id);
  const home = only ?? current;
  if (!home) {
    return (
      <Screen title="Maintenance">
        <NoTanks />
      </Screen>
    );
  }

  const mixed = !only && tanks.length > 1;
  const add = {
    label: 'Add task',
    icon: Plus,
    onPress: () => go.to('TaskForm', { tankId: home.id }),
  };
  const empty = due.length + upcoming.length === 0;
  const agenda = (
    <>
      <Section title="Due today" testID="due-tasks">
        {due.length > 0 ? (
          <TaskList items={due} nameTanks={mixed} />
        ) : (
          <Notice tone="good" message="Nothing is due today." />
        )}
      </Section>
      {upcoming.length > 0 && (
        <Section title="Upcoming" testID="upcoming-tasks">
          <TaskList items={upcoming} nameTanks={mixed} />
        </Section>
      )}
    </>
  );

  return (
    <Screen
      eyebrow={mixed ? 'All tanks' : home.name}
      title="Maintenance"
      actions={!empty && <IconButton onHeader {...add} />}
    >
      {tanks.length > 1 && (
        <ChipGroup
          label="Tank"
          options={[
            { value: undefined, label: 'All tanks' },
            ...tanks.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={only?.id}
          onChange={(tankId) => useTaskFilter.setState({ tankId })}
        />
      )}
      <Loaded query={query}>
        {() =>
          empty ? (
            <EmptyState
              icon={CalendarCheck}
              title="No tasks yet"
              message="Add water changes, filter swaps and other routines, and see here what is due."
              action={add}
            />
          ) : (
            <Columns
              main={agenda}
              side={<CompletionList tankId={only?.id} nameTanks={mixed} />}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
