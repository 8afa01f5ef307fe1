import {
  ControllerChips,
  ControllersLink,
} from '@/components/controllers/DashboardParts';
import { RefreshOnOpen } from '@/components/controllers/RefreshOnOpen';
import type { Subject } from '@/lib/navigation/screens';
import { AddControllerScreen } from './AddControllerScreen';
import { ControllerSignInScreen } from './ControllerSignInScreen';
import { ControllersScreen } from './ControllersScreen';
import { EditControllerScreen } from './EditControllerScreen';

declare module '@/lib/navigation/screens' {
  interface ScreenParams {
    Controllers: { tankId: string };
    AddController: { tankId: string };
    EditController: { tankId: string; linkId: string };
    ControllerSignIn: { tankId: string; linkId: string };
  }
}

export const controllersSubject: Subject = {
  screens: {
    Controllers: {
      path: 'tanks/:tankId/controllers',
      title: 'Controllers',
      component: ControllersScreen,
    },
    AddController: {
      path: 'tanks/:tankId/controllers/new',
      title: 'Add controller',
      component: AddControllerScreen,
    },
    EditController: {
      path: 'tanks/:tankId/controllers/:linkId/edit',
      title: 'Edit controller',
      component: EditControllerScreen,
    },
    ControllerSignIn: {
      path: 'tanks/:tankId/controllers/:linkId/reconnect',
      title: 'Reconnect',
      component: ControllerSignInScreen,
    },
  },
  tankLinks: [ControllersLink],
  tankPanels: [ControllerChips],
  background: [RefreshOnOpen],
};
