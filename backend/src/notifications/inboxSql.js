import {empty, executeStatement, queryRow, queryRows, sql} from '../database/query.js';

export function listNotifications(database, userId, {limit, cursor}) {
  return queryRows(
    database,
    sql`SELECT * FROM notifications
        WHERE user_id = ${userId} ${cursor ? sql`AND sequence_number < ${cursor[0]}` : empty}
        ORDER BY sequence_number DESC
        LIMIT ${limit + 1}`,
  );
}

export function countUnreadNotifications(database, userId) {
  return queryRow(
    database,
    sql`SELECT count(*) AS unread_count FROM notifications
        WHERE user_id = ${userId} AND read_at IS NULL`,
  );
}

/** Without `notificationIds`, marks all of the user's notifications. */
export function markNotificationsRead(transaction, {user, now}, notificationIds) {
  return executeStatement(
    transaction,
    sql`UPDATE notifications SET read_at = ${now}
        WHERE user_id = ${user.id} AND read_at IS NULL
          ${notificationIds ? sql`AND id = ANY (${notificationIds})` : empty}`,
  );
}
