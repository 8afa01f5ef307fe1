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
    ...overrides,
  });

module.exports = {
  system,
  resetSystem,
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
  addNotificationResponseReceivedListener: () => ({ remove: () => {} }),
};
