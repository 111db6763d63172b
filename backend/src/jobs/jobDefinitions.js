import {autoMarkSessions} from '../attendance/autoMarkSessions.js';
import {sendSignInCode} from '../auth/sendSignInCode.js';
import {eraseDeletedRecords} from '../deletion/eraseDeletedRecords.js';
import {sendNoticeEmail} from '../notifications/sendNoticeEmail.js';
import {sendNoticePush} from '../notifications/sendNoticePush.js';
import {syncDeviceToken} from '../push/syncDeviceToken.js';
import {sendBillingAlerts} from '../reminders/sendBillingAlerts.js';
import {sendReminders} from '../reminders/sendReminders.js';
import {sendWeeklyReports} from '../reports/sendWeeklyReports.js';
import {extendSeries} from '../scheduling/extendSeries.js';
import {deleteExpiredRecords} from './deleteExpiredRecords.js';

/** Each `run(dependencies, payload)` is idempotent. `cron` is in UTC. */
export const JOB_DEFINITIONS = {
  autoMarkSessions: {run: autoMarkSessions, cron: '*/5 * * * *'},
  deleteExpiredRecords: {run: deleteExpiredRecords, cron: '20 * * * *'},
  eraseDeletedRecords: {run: eraseDeletedRecords, cron: '40 * * * *'},
  extendSeries: {run: extendSeries, cron: '10 */4 * * *'},
  sendBillingAlerts: {run: sendBillingAlerts, cron: '2,17,32,47 * * * *'},
  sendNoticeEmail: {run: sendNoticeEmail},
  sendNoticePush: {run: sendNoticePush},
  sendReminders: {run: sendReminders, cron: '* * * * *'},
  sendSignInCode: {run: sendSignInCode},
  sendWeeklyReports: {run: sendWeeklyReports, cron: '*/15 * * * *'},
  syncDeviceToken: {run: syncDeviceToken},
};

export function createTaskList(dependencies) {
  return Object.fromEntries(
    Object.entries(JOB_DEFINITIONS).map(([name, {run}]) => [
      name,
      async payload => {
        await run(dependencies, payload);
      },
    ]),
  );
}
