import {addHours} from '@otterlane/domain/dates';

import {deleteExpiredCredentials} from '../auth/authSql.js';
import {executeStatement, sql} from '../database/query.js';
import {deleteSentReminders} from '../reminders/remindersSql.js';

const IDEMPOTENCY_KEY_RETENTION_HOURS = 30 * 24;
const SENT_REMINDER_RETENTION_HOURS = 24;

export async function deleteExpiredRecords({databasePool, clock}) {
  const now = clock.getCurrentInstant();
  await deleteExpiredCredentials(databasePool, now);
  await deleteSentReminders(databasePool, {
    startedBefore: addHours(now, -SENT_REMINDER_RETENTION_HOURS),
  });
  await executeStatement(
    databasePool,
    sql`DELETE FROM idempotency_keys
        WHERE created_at < ${addHours(now, -IDEMPOTENCY_KEY_RETENTION_HOURS)}`,
  );
}
