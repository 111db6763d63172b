import {runTransaction} from '../database/runTransaction.js';
import {runForEachBusiness} from '../jobs/runForEachBusiness.js';
import {sendNotices} from '../notifications/sendNotices.js';
import {buildReminderNotice} from './buildReminderNotice.js';
import {claimDueReminders, matchSessionWithinLeadTime} from './remindersSql.js';

async function sendBusinessReminders(transaction, context) {
  const reminders = await claimDueReminders(transaction, context);
  await sendNotices(transaction, context, reminders.map(buildReminderNotice), {
    isLowPriority: true,
  });
}

export function sendReminders(dependencies) {
  const {databasePool, clock} = dependencies;
  return runForEachBusiness(
    dependencies,
    context =>
      runTransaction(databasePool, transaction => sendBusinessReminders(transaction, context)),
    matchSessionWithinLeadTime(clock.getCurrentInstant()),
  );
}
