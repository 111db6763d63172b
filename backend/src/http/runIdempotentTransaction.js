import {createHash} from 'node:crypto';

import {executeStatement, queryRow, sql} from '../database/query.js';
import {runTransaction} from '../database/runTransaction.js';
import {createConflictError, createFieldError} from './ApiError.js';

const MAX_KEY_LENGTH = 200;

// The insert waits for a concurrent request with the same key to commit or roll back.
async function insertKey(transaction, {user, business, now}, {route, key, requestHash}) {
  const insertedRow = await queryRow(
    transaction,
    sql`INSERT INTO idempotency_keys (user_id, route, key, business_id, request_hash, created_at)
        VALUES (${user.id}, ${route}, ${key}, ${business?.id}, ${requestHash}, ${now})
        ON CONFLICT DO NOTHING
        RETURNING key`,
  );
  return insertedRow !== undefined;
}

async function readStoredResponse(transaction, keyCondition, {key, requestHash}) {
  const stored = await queryRow(
    transaction,
    sql`SELECT request_hash, response FROM idempotency_keys WHERE ${keyCondition}`,
  );
  if (!stored.requestHash.equals(requestHash)) {
    const message = `Idempotency-Key ${key} was used with a different body`;
    throw createConflictError('IDEMPOTENCY_KEY_REUSED', message);
  }
  return stored.response;
}

/**
 * Runs `action(transaction)` as the request's single write. With an Idempotency-Key header, the
 * result is stored in the same transaction, and a repeated request returns it.
 */
export function runIdempotentTransaction(request, action) {
  const key = request.headers['idempotency-key'];
  if (!key) {
    return runTransaction(request.server.databasePool, action);
  }
  if (key.length > MAX_KEY_LENGTH) {
    const message = `expected at most ${MAX_KEY_LENGTH} characters`;
    throw createFieldError('INVALID_INPUT', 'Idempotency-Key', message);
  }

  const route = `${request.method} ${request.url.split('?')[0]}`;
  const requestHash = createHash('sha256')
    .update(JSON.stringify([request.query, request.body]))
    .digest();
  const keyCondition = sql`(user_id, route, key) = (${request.context.user.id}, ${route}, ${key})`;

  return runTransaction(request.server.databasePool, async transaction => {
    const isFirstUse = await insertKey(transaction, request.context, {route, key, requestHash});
    if (!isFirstUse) {
      return readStoredResponse(transaction, keyCondition, {key, requestHash});
    }
    const response = await action(transaction);
    await executeStatement(
      transaction,
      sql`UPDATE idempotency_keys SET response = ${JSON.stringify(response)} WHERE ${keyCondition}`,
    );
    return response;
  });
}
