import { isTaskToTest } from '@reef/core/maintenance/completing';
import type { Parameter } from '@reef/core/parameters/catalogue';
import { dateText } from '@reef/core/time/dateText';
import { localDate } from '@reef/core/time/zoned';
import Bell from 'lucide-react-native/icons/bell';
import { useClock } from '@/hooks/clock';
import { useAgenda } from '@/hooks/maintenance';
import { useAction } from '@/hooks/store';
import { toast } from '@/lib/feedback/toast';
import { remindToTest } from '@/lib/maintenance/retest';
import { AppText } from '../AppText';
import { Button } from '../Button';

interface RetestReminderProps {
  tankId: string;
  parameter: Parameter;
  time: number;
}

/** The reminder is a Testing task, so the test itself clears it. */
export function RetestReminder({
  tankId,
  parameter,
  time,
}: RetestReminderProps) {
  const date = localDate(time, useClock().timeZone);
  const { due, upcoming, query } = useAgenda(tankId);
  const remind = useAction(
    (_: void, store) => remindToTest(store, tankId, parameter, date),
    ({ title, nextDue }) =>
      toast.success(`“${title}” is in Maintenance, due ${dateText(nextDue)}`),
  );
  const coming = [...due, ...upcoming].find(
    ({ task, dueOn }) =>
      task.remind && dueOn <= date && isTaskToTest(task, [parameter.key]),
  );
  if (!query.data) return null;
  return coming ? (
    <AppText variant="caption" className="px-3 py-3">
      Retest due {dateText(coming.dueOn)}
    </AppText>
  ) : (
    <Button
      compact
      variant="plain"
      icon={Bell}
      label="Remind me to retest"
      onPress={() => remind.mutate()}
    />
  );
}
