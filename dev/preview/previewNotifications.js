// Browser stand-ins for local notifications and background fetch. They work while the page is open.
const PERMISSION_KEY = 'notificationPermission';
const BANNER_DURATION_MS = 6000;
const BACKGROUND_FETCH_INTERVAL_MS = 15 * 60 * 1000;
const BANNER_STYLE = `position:fixed;top:8px;left:50%;translate:-50%;z-index:10;
  width:min(374px,100% - 16px);padding:12px 16px;border:0;border-radius:16px;
  background:#2b343b;color:#fff;font:14px/1.4 system-ui;text-align:left;white-space:pre-line`;

function displayBanner({title, body}, onPress) {
  const banner = document.createElement('button');
  banner.ariaLabel = `Notification: ${title}`;
  banner.textContent = `${title}\n${body}`;
  banner.style.cssText = BANNER_STYLE;
  banner.addEventListener('click', () => {
    banner.remove();
    onPress();
  });
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}

/** A notification is a banner over the page, which calls `onPress(notice)`. */
export function createPreviewNotifications(onPress) {
  const scheduledNotices = new Map();
  const displayNotice = async (id, notice) => displayBanner(notice.payload, () => onPress(notice));

  setInterval(() => {
    const dueEntries = [...scheduledNotices].filter(([, {timeMs}]) => timeMs <= Date.now());
    for (const [id, {notice}] of dueEntries) {
      scheduledNotices.delete(id);
      displayNotice(id, notice);
    }
  }, 1000);

  return {
    hasPermission: async () => localStorage.getItem(PERMISSION_KEY) === 'granted',
    async requestPermission() {
      localStorage.setItem(PERMISSION_KEY, 'granted');
      return true;
    },
    openSettings: async () => alert("On a phone, this opens the system's notification settings."),
    displayNotice,
    async scheduleNotice(id, notice, instant) {
      scheduledNotices.set(id, {notice, timeMs: Date.parse(instant)});
    },
    listScheduledIds: async () => [...scheduledNotices.keys()],
    cancelScheduledNotice: async id => void scheduledNotices.delete(id),
    cancelAllNotices: async () => scheduledNotices.clear(),
  };
}

let backgroundFetchInterval;

export const previewBackgroundFetch = {
  async scheduleTask(task) {
    clearInterval(backgroundFetchInterval);
    backgroundFetchInterval = setInterval(task, BACKGROUND_FETCH_INTERVAL_MS);
  },
};
