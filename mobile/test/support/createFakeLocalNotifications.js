/**
 * `displayedNotices` lists what the user has been shown, and `scheduledNotices` maps an id to
 * `{notice, instant}`.
 */
export function createFakeLocalNotifications() {
  const displayedNotices = [];
  const scheduledNotices = new Map();
  const permission = {isGranted: true, isGrantedOnRequest: true};
  return {
    displayedNotices,
    scheduledNotices,
    permission,
    hasPermission: async () => permission.isGranted,
    async requestPermission() {
      permission.isGranted = permission.isGrantedOnRequest;
      return permission.isGranted;
    },
    openSettings: jest.fn(),
    displayNotice: async (id, notice) => void displayedNotices.push(notice),
    scheduleNotice: async (id, notice, instant) => void scheduledNotices.set(id, {notice, instant}),
    listScheduledIds: async () => [...scheduledNotices.keys()],
    cancelScheduledNotice: async id => void scheduledNotices.delete(id),
    async cancelAllNotices() {
      displayedNotices.length = 0;
      scheduledNotices.clear();
    },
  };
}
