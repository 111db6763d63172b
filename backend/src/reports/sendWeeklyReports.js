import {EXPIRING_WINDOW_DAYS} from '@otterlane/domain/credits';
import {formatDateRange} from '@otterlane/domain/dateFormats';
import {addDays, createInstant, getLocalDate, getWeekStart} from '@otterlane/domain/dates';
import {formatMoney} from '@otterlane/domain/money';
import {hasPermission} from '@otterlane/domain/permissions';
import {formatCount} from '@otterlane/domain/textFormats';

import {runTransaction} from '../database/runTransaction.js';
import {runForEachBusiness} from '../jobs/runForEachBusiness.js';
import {listStaffRecipients} from '../notifications/recipientsSql.js';
import {sendNotices} from '../notifications/sendNotices.js';
import {getWeeklyReport} from './getWeeklyReport.js';
import {findLastReportedWeek, insertWeeklyReport} from './reportsSql.js';

const REPORT_TIME = '06:00';

function describeReport(report) {
  return [
    `${formatCount(report.sessionsCompleted, 'lesson')} held, ${report.sessionsCancelled} cancelled and ${report.sessionsUnmarked} unmarked.`,
    `${formatMoney(report.collectedCents)} collected and ${formatMoney(report.invoicedCents)} invoiced.`,
    `${formatCount(report.activeStudents, 'active student')} and ${formatCount(report.noShows, 'no-show')}.`,
    `${formatCount(report.expiringCredits, 'unused lesson')} expiring within ${EXPIRING_WINDOW_DAYS} days.`,
  ].join('\n');
}

async function sendWeeklyReport(transaction, context, weekStart) {
  const report = await getWeeklyReport(transaction, context, weekStart);
  if (!(await insertWeeklyReport(transaction, report))) {
    return;
  }
  const staff = await listStaffRecipients(transaction, context.business.id);
  const notices = staff
    .filter(recipient => hasPermission(recipient, 'viewReports'))
    .map(recipient => ({
      recipient,
      type: 'WEEKLY_REPORT',
      title: `${context.business.name}: report for ${formatDateRange(weekStart, addDays(weekStart, 6))}`,
      body: describeReport(report),
      subject: {weekStart},
    }));
  await sendNotices(transaction, context, notices);
}

function isReportDue({business, now}, weekStart) {
  return createInstant(addDays(weekStart, 7), REPORT_TIME, business.timezone) <= now;
}

/** Sends the report of every week since the last one sent, so downtime skips no week. */
export function sendWeeklyReports(dependencies) {
  const {databasePool} = dependencies;
  return runForEachBusiness(dependencies, async context => {
    const {id, createdAt, timezone} = context.business;
    const lastWeekStart = await findLastReportedWeek(databasePool, id);
    let weekStart = lastWeekStart
      ? addDays(lastWeekStart, 7)
      : getWeekStart(getLocalDate(createdAt, timezone));
    while (isReportDue(context, weekStart)) {
      await runTransaction(databasePool, transaction =>
        sendWeeklyReport(transaction, context, weekStart),
      );
      weekStart = addDays(weekStart, 7);
    }
  });
}
