import {addHours} from '@otterlane/domain/dates';

import {executeStatement, queryRow, sql} from '../database/query.js';

const TOKEN_IDLE_LIMIT_HOURS = 90 * 24;

/** Returns the email's sign-in state under a row lock, creating the row if needed. */
export function lockSignInState(transaction, email, now) {
  return queryRow(
    transaction,
    sql`INSERT INTO sign_in_codes (email, request_window_ends_at) VALUES (${email}, ${now})
        ON CONFLICT (email) DO UPDATE SET email = excluded.email
        RETURNING *`,
  );
}

export function updateSignInState(transaction, state) {
  return executeStatement(
    transaction,
    sql`UPDATE sign_in_codes
        SET code_hash = ${state.codeHash}, expires_at = ${state.expiresAt},
          failed_attempt_count = ${state.failedAttemptCount}, locked_until = ${state.lockedUntil},
          request_count = ${state.requestCount},
          request_window_ends_at = ${state.requestWindowEndsAt}
        WHERE email = ${state.email}`,
  );
}

export function insertAccessToken(transaction, {tokenHash, userId, now}) {
  return executeStatement(
    transaction,
    sql`INSERT INTO access_tokens (token_hash, user_id, last_used_at)
        VALUES (${tokenHash}, ${userId}, ${now})`,
  );
}

/** `relationshipQuery` selects one value, and can refer to the user as `u`. */
export function findTokenUser(database, tokenHash, now, relationshipQuery) {
  return queryRow(
    database,
    sql`SELECT u.id, u.email, u.name, t.last_used_at, (${relationshipQuery}) AS relationship
        FROM access_tokens t JOIN users u ON u.id = t.user_id
        WHERE t.token_hash = ${tokenHash} AND u.deleted_at IS NULL
          AND t.last_used_at > ${addHours(now, -TOKEN_IDLE_LIMIT_HOURS)}`,
  );
}

export function updateTokenLastUse(database, tokenHash, now) {
  return executeStatement(
    database,
    sql`UPDATE access_tokens SET last_used_at = ${now} WHERE token_hash = ${tokenHash}`,
  );
}

export function deleteAccessToken(database, tokenHash) {
  return executeStatement(database, sql`DELETE FROM access_tokens WHERE token_hash = ${tokenHash}`);
}

export async function deleteExpiredCredentials(database, now) {
  await executeStatement(
    database,
    sql`DELETE FROM access_tokens WHERE last_used_at <= ${addHours(now, -TOKEN_IDLE_LIMIT_HOURS)}`,
  );
  await executeStatement(
    database,
    sql`DELETE FROM sign_in_codes
        WHERE greatest(request_window_ends_at, expires_at, locked_until) < ${addHours(now, -1)}`,
  );
}
