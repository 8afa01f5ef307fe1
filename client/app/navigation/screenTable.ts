import type { LinkingOptions, ParamListBase } from '@react-navigation/native';
import {
  isTab,
  type ScreenDefinition,
  type Subject,
} from '@/lib/navigation/screens';
import { HomeScreen } from '../home/HomeScreen';
import { TankFormScreen } from '../home/TankFormScreen';
import { DashboardScreen } from '../dashboard/DashboardScreen';
import { ParameterScreen } from '../dashboard/ParameterScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { SUBJECTS } from '../subjects';

const shell: Subject = {
  screens: {
    Home: { path: '', title: 'Home', component: HomeScreen },
    Settings: {
      path: 'settings',
      title: 'Settings',
      component: SettingsScreen,
    },
    TankForm: { path: 'tank-form', title: 'Tank', component: TankFormScreen },
    ParameterDetail: {
      path: 'tanks/:tankId/parameters/:paramKey',
      title: 'Parameter',
      component: ParameterScreen,
    },
    TankDashboard: {
      path: 'tanks/:tankId',
      title: 'Dashboard',
      component: DashboardScreen,
    },
  },
};

type NamedScreen = [name: string, screen: ScreenDefinition];

const all: NamedScreen[] = [shell, ...SUBJECTS].flatMap(({ screens }) =>
  Object.entries(screens ?? {}),
);

export const TAB_SCREENS = all.filter(([name]) => isTab(name));
export const STACK_SCREENS = all.filter(([name]) => !isTab(name));

const paths = (entries: NamedScreen[]) =>
  Object.fromEntries(entries.map(([name, { path }]) => [name, path]));

export const LINKING = {
  prefixes: ['reefmanager://'],
  config: {
    // A deep link still has Home behind it.
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: paths(TAB_SCREENS) }, ...paths(STACK_SCREENS) },
  },
} as LinkingOptions<ParamListBase>;
