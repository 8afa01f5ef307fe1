import type { Notifier } from './notifierTypes';

/** A closed tab can't raise a notification, so browsers show what is due in the app. */
export const notifier: Notifier = {
  permission: async () => 'unsupported',
  askPermission: async () => 'unsupported',
  replaceAll: async () => {},
  onOpened: () => () => {},
};
