import { ParLink } from '@/components/par/ParLink';
import type { Subject } from '@/lib/navigation/screens';
import { ParMapFormScreen } from './ParMapFormScreen';
import { ParMapScreen } from './ParMapScreen';
import { ParMapsScreen } from './ParMapsScreen';

declare module '@/lib/navigation/screens' {
  interface ScreenParams {
    ParMaps: { tankId: string };
    ParMap: { tankId: string; mapId: string };
    ParMapForm: { tankId: string; mapId?: string };
  }
}

export const parSubject: Subject = {
  screens: {
    ParMaps: {
      path: 'tanks/:tankId/par-maps',
      title: 'PAR maps',
      component: ParMapsScreen,
    },
    ParMap: {
      path: 'tanks/:tankId/par-maps/:mapId',
      title: 'PAR map',
      component: ParMapScreen,
    },
    ParMapForm: {
      path: 'tanks/:tankId/par-map-form',
      title: 'PAR map',
      component: ParMapFormScreen,
    },
  },
  tankLinks: [ParLink],
};
