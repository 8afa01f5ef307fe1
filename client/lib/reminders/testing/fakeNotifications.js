/** Stands in for expo-notifications: the system's pending list and its question. */
const system = {};

const resetSystem = (overrides) =>
  Object.assign(system, {
    pending: [],
    channels: [],
    permission: { granted: true, canAskAgain: true },
    answer: { granted: true, canAskAgain: true },
    timesAsked: 0,
    lastResponse: null,
    listeners: new Set(),
    ...overrides,
  });

/** The keeper taps a notification, whether or not the app is running. */
function tap(request) {
  const response = { notification: { request } };
  system.lastResponse = response;
  system.listeners.forEach((listener) => listener(response));
}

module.exports = {
  system,
  resetSystem,
  tap,
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: () => {},
  setNotificationChannelAsync: async (id) => system.channels.push(id),
  getPermissionsAsync: async () => system.permission,
  requestPermissionsAsync: async () => {
    system.timesAsked += 1;
    return (system.permission = system.answer);
  },
  cancelAllScheduledNotificationsAsync: async () => (system.pending = []),
  scheduleNotificationAsync: jest.fn(async (request) =>
    system.pending.push(request),
  ),
  getLastNotificationResponse: () => system.lastResponse,
  clearLastNotificationResponse: () => (system.lastResponse = null),
  addNotificationResponseReceivedListener: (listener) => {
    system.listeners.add(listener);
    return { remove: () => system.listeners.delete(listener) };
  },
};
