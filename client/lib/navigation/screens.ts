import type { ComponentType } from 'react';

/** Each subject adds its screens here from its own `subject.ts`. */
export interface ScreenParams {
  Home: undefined;
  Parameters: undefined;
  Maintenance: undefined;
  Settings: undefined;
  LogTest: { tankId?: string; paramKey?: string } | undefined;
  TankForm: { tankId?: string } | undefined;
  TankDashboard: { tankId: string };
  ParameterDetail: { tankId: string; paramKey: string };
  SyncStatus: undefined;
}

export type ScreenName = keyof ScreenParams;

export const TAB_NAMES = [
  'Home',
  'Parameters',
  'Maintenance',
  'Settings',
] as const;

export type TabName = (typeof TAB_NAMES)[number];

export const isTab = (name: string): name is TabName =>
  TAB_NAMES.some((tab) => tab === name);

export interface ScreenDefinition {
  /** Such as `tanks/:tankId/dosing`. Other params go in the query. */
  path: string;
  title: string;
  component: ComponentType;
}

type TankPart = ComponentType<{ tankId: string }>;

/** What one subject adds to the app's shell. */
export interface Subject {
  screens?: Partial<Record<ScreenName, ScreenDefinition>>;
  /** A `SectionLink` each, in the dashboard's grid. */
  tankLinks?: TankPart[];
  /** Dashboard panels about what to do today, shown next to the alerts. */
  duePanels?: TankPart[];
  /** Other dashboard panels, which draw nothing when they have nothing to say. */
  tankPanels?: TankPart[];
  settingsPanels?: ComponentType[];
  /** Mounted for as long as the keeper is signed in. */
  background?: ComponentType[];
}
