import type { Subject } from '@/lib/navigation/screens';
import { EditTestScreen } from './EditTestScreen';
import { LogTestScreen } from './LogTestScreen';

declare module '@/lib/navigation/screens' {
  interface ScreenParams {
    /** `time` is the test's, in epoch milliseconds. */
    EditTest: { tankId: string; time: string };
  }
}

export const parametersSubject: Subject = {
  screens: {
    LogTest: { path: 'log', title: 'Log test', component: LogTestScreen },
    EditTest: {
      path: 'tanks/:tankId/tests/:time',
      title: 'Edit test',
      component: EditTestScreen,
    },
  },
};
