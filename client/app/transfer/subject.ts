import {
  ExportLink,
  ImportLink,
  YourDataPanel,
} from '@/components/transfer/TransferLinks';
import type { Subject } from '@/lib/navigation/screens';
import { ExportScreen } from './ExportScreen';
import { ImportScreen } from './ImportScreen';

export const transferSubject: Subject = {
  screens: {
    Import: { path: 'import', title: 'Import', component: ImportScreen },
    Export: {
      path: 'export',
      title: 'Reports and export',
      component: ExportScreen,
    },
  },
  tankLinks: [ImportLink, ExportLink],
  settingsPanels: [YourDataPanel],
};

declare module '@/lib/navigation/screens' {
  interface ScreenParams {
    Import: { tankId?: string } | undefined;
    Export: { tankId?: string } | undefined;
  }
}
