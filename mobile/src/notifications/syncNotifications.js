import {listNewestNotifications, listUpcomingReminders} from '../api/notifications';
import {createInitialSyncState, planNotificationSync} from './planNotificationSync';

const STATE_STORAGE_KEY = 'notificationSync';

let lastOperation = Promise.resolve();

// Two overlapping syncs would read the same state, and display the same notifications.
function runSerially(operation) {
  lastOperation = lastOperation.then(operation).catch(error => {
    // The next sync is the retry. A retryable request error is normal on a phone.
    if (!error.isRetryable) {
      console.warn(`notification sync failed: ${error.message}`);
    }
  });
  return lastOperation;
}

async function readSnapshot({apiUrl, localNotifications}, token) {
  // A headless task runs without startApp, so the API client has no address and no token.
  const options = {baseURL: apiUrl, headers: {Authorization: `Bearer ${token}`}};
  const [notificationPage, reminderPage] = await Promise.all([
    listNewestNotifications(options),
    listUpcomingReminders(options),
  ]);
  return {
    notifications: notificationPage.items,
    reminders: reminderPage.items,
    scheduledIds: await localNotifications.listScheduledIds(),
    now: new Date().toISOString(),
  };
}

async function applySnapshot({storage, localNotifications}, snapshot) {
  const storedState = JSON.parse(await storage.getItem(STATE_STORAGE_KEY));
  const plan = planNotificationSync(storedState ?? createInitialSyncState(snapshot), snapshot);
  for (const id of plan.idsToCancel) {
    await localNotifications.cancelScheduledNotice(id);
  }
  for (const {id, payload, remindAt} of plan.remindersToSchedule) {
    await localNotifications.scheduleNotice(id, {type: 'REMINDER', payload}, remindAt);
  }
  // Saved before displaying, so that an interrupted sync repeats nothing.
  await storage.setItem(STATE_STORAGE_KEY, JSON.stringify(plan.nextState));
  for (const {id, type, payload} of plan.notificationsToDisplay) {
    const notice = {notificationId: id, type, payload};
    await localNotifications.displayNotice(payload.reminderId ?? id, notice);
  }
}

async function clearNoticesAndState({storage, localNotifications}) {
  await localNotifications.cancelAllNotices();
  await storage.removeItem(STATE_STORAGE_KEY);
}

async function runSync(services) {
  const token = await services.tokenStore.readToken();
  if (!token || !(await services.localNotifications.hasPermission())) {
    await clearNoticesAndState(services);
    return;
  }
  try {
    await applySnapshot(services, await readSnapshot(services, token));
  } catch (error) {
    if (error.code !== 'UNAUTHENTICATED') {
      throw error;
    }
    await clearNoticesAndState(services);
  }
}

/** Displays new notifications and reconciles the scheduled reminders. It never rejects. */
export function syncNotifications(services) {
  return runSerially(() => runSync(services));
}

/** Removes every displayed and scheduled notification, after any sync in progress. */
export function clearNotifications(services) {
  return runSerially(() => clearNoticesAndState(services));
}
