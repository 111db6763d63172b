// More than the 40 reminders that can be scheduled between two syncs.
const MAX_DISPLAYED_REMINDER_IDS = 100;

function isEqualReminder(first, second) {
  return JSON.stringify(first) === JSON.stringify(second);
}

// A scheduled reminder leaves `scheduledIds` when the system displays it.
function listFiredReminderIds(state, {scheduledIds, now}) {
  return state.reminders
    .filter(({id, remindAt}) => remindAt <= now && !scheduledIds.includes(id))
    .map(({id}) => id);
}

function listNewNotifications(state, {notifications, now}, displayedReminderIds) {
  const isObsoleteReminder = ({type, payload}) =>
    type === 'REMINDER' &&
    (displayedReminderIds.has(payload.reminderId) || payload.startsAt <= now);
  return notifications
    .filter(({id, readAt}) => readAt === null && !state.notificationIds.includes(id))
    .filter(notification => !isObsoleteReminder(notification))
    .reverse();
}

/** The state before a user's first sync, in which their existing notifications are not new. */
export function createInitialSyncState({notifications}) {
  return {
    notificationIds: notifications.map(({id}) => id),
    reminders: [],
    displayedReminderIds: [],
  };
}

/**
 * Decides what the phone displays, schedules and cancels. `state` is the previous `nextState`.
 * `snapshot` has the server's newest `notifications` and upcoming `reminders`, the system's
 * `scheduledIds`, and `now`.
 */
export function planNotificationSync(state, snapshot) {
  const {scheduledIds, now} = snapshot;
  const displayedReminderIds = new Set([
    ...state.displayedReminderIds,
    ...listFiredReminderIds(state, snapshot),
  ]);
  const notificationsToDisplay = listNewNotifications(state, snapshot, displayedReminderIds);
  for (const {type, payload} of notificationsToDisplay) {
    if (type === 'REMINDER') {
      displayedReminderIds.add(payload.reminderId);
    }
  }

  // A due reminder stays scheduled, because an inexact alarm can fire late.
  const reminders = snapshot.reminders
    .filter(({id}) => !displayedReminderIds.has(id))
    .filter(({id, remindAt}) => remindAt > now || scheduledIds.includes(id));
  const isUpToDate = reminder =>
    scheduledIds.includes(reminder.id) &&
    state.reminders.some(previousReminder => isEqualReminder(previousReminder, reminder));

  return {
    notificationsToDisplay,
    remindersToSchedule: reminders.filter(
      reminder => reminder.remindAt > now && !isUpToDate(reminder),
    ),
    idsToCancel: scheduledIds.filter(id => !reminders.some(reminder => reminder.id === id)),
    nextState: {
      notificationIds: snapshot.notifications.map(({id}) => id),
      reminders,
      displayedReminderIds: [...displayedReminderIds].slice(-MAX_DISPLAYED_REMINDER_IDS),
    },
  };
}
