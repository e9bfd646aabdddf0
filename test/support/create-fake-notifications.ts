/** A Notifications service that schedules nothing. Reminder tests use the production adapter instead. */
export function createFakeNotifications(initialPermission = 'denied') {
  let permission = initialPermission;
  return {
    getPermission: async () => permission,
    requestPermission: jest.fn(async () => {
      permission = 'granted';
    }),
    openSettings: jest.fn(async () => {}),
    listPending: async () => [],
    scheduleNotification: async () => {},
    cancelNotification: async () => {},
    listPresentedIds: async () => [],
    dismissNotification: async () => {},
    clearNotifications: async () => {},
    runExclusive: (work) => work(),
    subscribeToResponses: () => () => {},
    getPushTarget: async () => null,
    deletePushTarget: async () => {},
  };
}
