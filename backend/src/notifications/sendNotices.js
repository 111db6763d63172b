import {randomUUID} from 'node:crypto';

import {enqueueJobs} from '../jobs/enqueueJobs.js';
import {insertNotifications, insertOutgoingEmails} from './deliverySql.js';
import {buildNoticePayload} from './noticePayload.js';

const LOW_JOB_PRIORITY = 10;

/**
 * Records each notice as an inbox row, an email job and a push job, in the caller's transaction.
 *
 * A notice is `{recipient, type, title, body, subject}`:
 * - `recipient` is `{email, userId, audience}`. A null `userId` gets the email only. `audience`
 *   is PARENT or STAFF, and selects the side of the app that the notice opens in.
 * - `subject` holds the ids of what the notice opens, such as `{studentId, sessionId}`.
 *
 * With `isLowPriority`, the jobs wait behind sign-in codes and the notices of users' actions.
 */
export async function sendNotices(transaction, context, notices, {isLowPriority = false} = {}) {
  if (notices.length === 0) {
    return;
  }
  const priority = isLowPriority ? LOW_JOB_PRIORITY : 0;
  const rows = notices.map(notice => ({
    id: randomUUID(),
    userId: notice.recipient.userId,
    email: notice.recipient.email,
    type: notice.type,
    payload: buildNoticePayload(context.business, notice),
  }));

  await insertOutgoingEmails(transaction, context, rows);
  const emailJobs = rows.map(row => ({emailId: row.id}));
  await enqueueJobs(transaction, 'sendNoticeEmail', emailJobs, {priority});

  const inboxRows = rows.filter(row => row.userId);
  await insertNotifications(transaction, context, inboxRows);
  const pushJobs = inboxRows.map(row => ({notificationId: row.id}));
  await enqueueJobs(transaction, 'sendNoticePush', pushJobs, {priority, maxAttempts: 5});
}
