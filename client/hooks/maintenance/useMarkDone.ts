import { dateText } from '@reef/core/time/dateText';
import { systemClock } from '@reef/core/time/zoned';
import { describeError } from '@/lib/api/errors';
import { hapticTick } from '@/lib/feedback/haptics';
import { toast } from '@/lib/feedback/toast';
import { completeTask, undoCompletion } from '@/lib/maintenance/completions';
import { useAction } from '../store';

export const useMarkDone = () =>
  useAction(async (taskId: string, store) => {
    const done = await completeTask(store, taskId, systemClock());
    hapticTick();
    toast.success(`Done. Next due ${dateText(done.nextDue)}`, {
      label: 'Undo',
      onPress: () =>
        void undoCompletion(store, done.completion).catch((error: unknown) =>
          toast.error(describeError(error)),
        ),
    });
  });
