import {
  DEFAULT_SETTINGS,
  type Settings,
  SETTINGS_ID,
} from '@reef/core/records/settings';
import { systemClock } from '@reef/core/time/zoned';
import { useRecord } from './records';
import { useAction } from './store';

/** The shell loads these before any screen, so the defaults never flash. */
export const useSettings = (): Settings =>
  useRecord('settings', SETTINGS_ID).data ?? DEFAULT_SETTINGS;

export const useUpdateSettings = () =>
  useAction(async (change: Partial<Settings>, store) => {
    const current = await store.get('settings', SETTINGS_ID);
    const data = {
      ...DEFAULT_SETTINGS,
      ...current,
      timeZone: systemClock().timeZone,
      ...change,
    };
    await store.write([{ kind: 'settings', id: SETTINGS_ID, data }]);
  });
