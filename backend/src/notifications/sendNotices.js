import {randomUUID} from 'node:crypto';

import {enqueueJobs} from '../jobs/enqueueJobs.js';
import {insertNotifications, insertOutgoingEmails} from './deliverySql.js';

/**
 * Records each notice as an inbox row, an email job and a push job, in the caller's transaction.
 *
 * A notice is `{recipient, type, title, body, subject}`:
 * - `recipient` is `{email, userId, audience}`. A null `userId` gets the email only. `audience`
 *   is PARENT or STAFF, and selects the side of the app that the notice opens in.
 * - `subject` holds the ids of what the notice opens, such as `{studentId, sessionId}`.
 */
export async function sendNotices(transaction, context, notices) {
  if (notices.length === 0) {
    return;
  }
  const {id: businessId, name: businessName} = context.business;
  const rows = notices.map(({recipient, type, title, body, subject}) => ({
    id: randomUUID(),
    userId: recipient.userId,
    email: recipient.email,
    type,
    payload: {title, body, businessId, businessName, audience: recipient.audience, ...subject},
  }));

  await insertOutgoingEmails(transaction, context, rows);
  const emailJobs = rows.map(row => ({emailId: row.id}));
  await enqueueJobs(transaction, 'sendNoticeEmail', emailJobs);

  const inboxRows = rows.filter(row => row.userId);
  await insertNotifications(transaction, context, inboxRows);
  const pushJobs = inboxRows.map(row => ({notificationId: row.id}));
  await enqueueJobs(transaction, 'sendNoticePush', pushJobs, {maxAttempts: 5});
}
