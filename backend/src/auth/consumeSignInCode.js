import {timingSafeEqual} from 'node:crypto';

import {addMinutes} from '@otterlane/domain/dates';

import {runTransaction} from '../database/runTransaction.js';
import {ApiError} from '../http/ApiError.js';
import {assertEmailUnlocked} from './assertEmailUnlocked.js';
import {lockSignInState, updateSignInState} from './authSql.js';
import {hashSignInCode} from './secrets.js';

const MAX_FAILED_ATTEMPTS = 5;
const LOCK_MINUTES = 5;

function countFailedAttempt(state, now) {
  const failedAttemptCount = state.failedAttemptCount + 1;
  return failedAttemptCount < MAX_FAILED_ATTEMPTS
    ? {failedAttemptCount}
    : {failedAttemptCount: 0, codeHash: null, lockedUntil: addMinutes(now, LOCK_MINUTES)};
}

/**
 * Uses up the code and returns the result of `action(transaction)` from the same transaction.
 * A wrong code throws after the commit, so that the failed attempt stays counted.
 */
export async function consumeSignInCode(databasePool, {now, authSecret}, {email, code}, action) {
  const attempt = await runTransaction(databasePool, async transaction => {
    const state = await lockSignInState(transaction, email, now);
    assertEmailUnlocked(state, now);

    const isValid =
      state.codeHash !== null &&
      state.expiresAt > now &&
      timingSafeEqual(state.codeHash, hashSignInCode(authSecret, email, code));
    const changes = isValid
      ? {codeHash: null, failedAttemptCount: 0, requestCount: 0}
      : countFailedAttempt(state, now);
    await updateSignInState(transaction, {...state, ...changes});
    return {isValid, result: isValid ? await action(transaction) : undefined};
  });

  if (!attempt.isValid) {
    throw new ApiError(401, 'INVALID_CODE', 'code is wrong, expired or already used');
  }
  return attempt.result;
}
