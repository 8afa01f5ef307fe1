import { CyclePanel } from '@/components/entry/CyclePanel';
import { TargetsLink } from '@/components/targets/TargetsLink';
import { UnitsPanel } from '@/components/targets/UnitsPanel';
import type { Subject } from '@/lib/navigation/screens';
import { CustomParametersScreen } from './CustomParametersScreen';
import { EditTestScreen } from './EditTestScreen';
import { LogTestScreen } from './LogTestScreen';
import { ParametersScreen } from './ParametersScreen';
import { ReadingsScreen } from './ReadingsScreen';
import { TargetsScreen } from './TargetsScreen';
import { UnitsScreen } from './UnitsScreen';

declare module '@/lib/navigation/screens' {
  interface ScreenParams {
    /** `time` is the test's, in epoch milliseconds. */
    EditTest: { tankId: string; time: string };
    Readings: { tankId: string; paramKey: string };
    Targets: { tankId: string };
    CustomParameters: undefined;
    Units: undefined;
  }
}

export const parametersSubject: Subject = {
  screens: {
    Parameters: {
      path: 'parameters',
      title: 'Parameters',
      component: ParametersScreen,
    },
    LogTest: { path: 'log', title: 'Log test', component: LogTestScreen },
    EditTest: {
      path: 'tanks/:tankId/tests/:time',
      title: 'Edit test',
      component: EditTestScreen,
    },
    Readings: {
      path: 'tanks/:tankId/readings/:paramKey',
      title: 'Readings',
      component: ReadingsScreen,
    },
    Targets: {
      path: 'tanks/:tankId/targets',
      title: 'Targets',
      component: TargetsScreen,
    },
    CustomParameters: {
      path: 'custom-parameters',
      title: 'Custom parameters',
      component: CustomParametersScreen,
    },
    Units: { path: 'units', title: 'Parameter units', component: UnitsScreen },
  },
  tankLinks: [TargetsLink],
  duePanels: [CyclePanel],
  settingsPanels: [UnitsPanel],
};
