import {queryRow, sql} from '../database/query.js';

export function findDeviceToken(database, token) {
  return queryRow(database, sql`SELECT * FROM device_tokens WHERE token = ${token}`);
}

/** A token identifies a phone, so it moves to the user who signed in on that phone last. */
export function upsertDeviceToken(transaction, userId, {token, platform}) {
  return queryRow(
    transaction,
    sql`INSERT INTO device_tokens (user_id, token, platform)
        VALUES (${userId}, ${token}, ${platform})
        ON CONFLICT (token) DO UPDATE SET user_id = excluded.user_id, platform = excluded.platform
        RETURNING *`,
  );
}

/** Returns the deleted row, or undefined when `token` is not registered to `userId`. */
export function deleteDeviceToken(transaction, userId, token) {
  return queryRow(
    transaction,
    sql`DELETE FROM device_tokens WHERE user_id = ${userId} AND token = ${token} RETURNING *`,
  );
}
