import { LivestockLink } from '@/components/livestock/LivestockLink';
import type { LivestockKind } from '@/components/livestock/looks';
import type { Subject } from '@/lib/navigation/screens';
import { LivestockDetailScreen } from './LivestockDetailScreen';
import { LivestockFormScreen } from './LivestockFormScreen';
import { LivestockScreen } from './LivestockScreen';

declare module '@/lib/navigation/screens' {
  interface ScreenParams {
    Livestock: { tankId: string };
    LivestockDetail: { tankId: string; livestockId: string };
    LivestockForm: {
      tankId: string;
      livestockId?: string;
      kind?: LivestockKind;
    };
  }
}

export const livestockSubject: Subject = {
  screens: {
    Livestock: {
      path: 'tanks/:tankId/livestock',
      title: 'Livestock',
      component: LivestockScreen,
    },
    LivestockDetail: {
      path: 'tanks/:tankId/livestock/:livestockId',
      title: 'Livestock',
      component: LivestockDetailScreen,
    },
    LivestockForm: {
      path: 'tanks/:tankId/livestock-form',
      title: 'Livestock',
      component: LivestockFormScreen,
    },
  },
  tankLinks: [LivestockLink],
};
