import { LabReportsLink } from '@/components/labs/LabReportsLink';
import type { Subject } from '@/lib/navigation/screens';
import { LabComparisonScreen } from './LabComparisonScreen';
import { LabReportFormScreen } from './LabReportFormScreen';
import { LabReportScreen } from './LabReportScreen';
import { LabReportsScreen } from './LabReportsScreen';

declare module '@/lib/navigation/screens' {
  interface ScreenParams {
    LabReports: { tankId: string };
    LabComparison: { tankId: string };
    LabReport: { tankId: string; reportId: string };
    LabReportForm: { tankId: string; reportId?: string };
  }
}

export const labsSubject: Subject = {
  screens: {
    LabReports: {
      path: 'tanks/:tankId/labs',
      title: 'Lab reports',
      component: LabReportsScreen,
    },
    LabComparison: {
      path: 'tanks/:tankId/lab-comparison',
      title: 'Compare reports',
      component: LabComparisonScreen,
    },
    LabReport: {
      path: 'tanks/:tankId/labs/:reportId',
      title: 'Lab report',
      component: LabReportScreen,
    },
    LabReportForm: {
      path: 'tanks/:tankId/lab-form',
      title: 'Lab report',
      component: LabReportFormScreen,
    },
  },
  tankLinks: [LabReportsLink],
};
