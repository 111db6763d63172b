import {buildNoticePayload} from '../notifications/noticePayload.js';
import {buildReminderNotice} from './buildReminderNotice.js';
import {listUnsentReminders} from './remindersSql.js';

// iOS keeps at most 64 scheduled notifications per app.
const MAX_UPCOMING_REMINDERS = 40;

/** Returns the reminders that the user's phone schedules, nearest first. */
export async function listUpcomingReminders(database, context) {
  const reminders = await listUnsentReminders(database, context, MAX_UPCOMING_REMINDERS);
  return reminders.map(reminder => {
    const business = {id: reminder.businessId, name: reminder.businessName};
    const payload = buildNoticePayload(business, buildReminderNotice(reminder));
    return {id: payload.reminderId, remindAt: reminder.remindAt, payload};
  });
}
