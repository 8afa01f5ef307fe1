import {
  DueTasksPanel,
  MaintenanceLink,
} from '@/components/maintenance/dashboardParts';
import { ReminderScheduler } from '@/components/reminders/ReminderScheduler';
import { RemindersPanel } from '@/components/reminders/RemindersPanel';
import { WidgetPanel } from '@/components/widgets/WidgetPanel';
import { WidgetUpdater } from '@/components/widgets/WidgetUpdater';
import type { Subject } from '@/lib/navigation/screens';
import { CompletionFormScreen } from './CompletionFormScreen';
import { MaintenanceScreen } from './MaintenanceScreen';
import { TaskFormScreen } from './TaskFormScreen';

declare module '@/lib/navigation/screens' {
  interface ScreenParams {
    TaskForm: { tankId: string; taskId?: string };
    CompletionForm: { completionId: string };
  }
}

export const maintenanceSubject: Subject = {
  screens: {
    Maintenance: {
      path: 'maintenance',
      title: 'Maintenance',
      component: MaintenanceScreen,
    },
    TaskForm: {
      path: 'tanks/:tankId/task',
      title: 'Task',
      component: TaskFormScreen,
    },
    CompletionForm: {
      path: 'completions/:completionId',
      title: 'Completion',
      component: CompletionFormScreen,
    },
  },
  tankLinks: [MaintenanceLink],
  duePanels: [DueTasksPanel],
  settingsPanels: [RemindersPanel, WidgetPanel],
  background: [ReminderScheduler, WidgetUpdater],
};
