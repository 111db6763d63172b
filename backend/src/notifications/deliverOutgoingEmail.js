import {setTimeout} from 'node:timers/promises';

import {deleteOutgoingEmail} from './deliverySql.js';

const RETRY_DELAY_MS = 250;
const MAX_DELETE_ATTEMPTS = 240;

// A failed job runs again and repeats its email, so the deletion outlasts a database restart.
async function deleteWithRetries(databasePool, emailId) {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await deleteOutgoingEmail(databasePool, emailId);
    } catch (error) {
      if (attempt === MAX_DELETE_ATTEMPTS) {
        throw error;
      }
      await setTimeout(RETRY_DELAY_MS);
    }
  }
}

/**
 * Sends `message` and deletes the outgoing email. If the process dies between the two, the message
 * is sent again with the same Message-ID, by which a mailbox can recognise the repeat.
 */
export async function deliverOutgoingEmail({databasePool, mailer, config}, emailId, message) {
  const messageId = `<${emailId}@${new URL(config.publicUrl).hostname}>`;
  await mailer.sendEmail({...message, messageId});
  await deleteWithRetries(databasePool, emailId);
}
