import {randomInt} from 'node:crypto';

import {addMinutes} from '@otterlane/domain/dates';
import {SIGN_IN_CODE_LENGTH} from '@otterlane/domain/schemas/accounts';

import {ApiError} from '../http/ApiError.js';
import {enqueueJobs} from '../jobs/enqueueJobs.js';
import {assertEmailUnlocked} from './assertEmailUnlocked.js';
import {lockSignInState, updateSignInState} from './authSql.js';
import {encryptJson, hashSignInCode} from './secrets.js';

export const CODE_LIFETIME_MINUTES = 10;
const REQUEST_WINDOW_MINUTES = 15;
const MAX_REQUESTS_PER_WINDOW = 8;

function countRequest(state, now) {
  if (state.requestWindowEndsAt <= now) {
    return {requestCount: 1, requestWindowEndsAt: addMinutes(now, REQUEST_WINDOW_MINUTES)};
  }
  if (state.requestCount >= MAX_REQUESTS_PER_WINDOW) {
    const message = `email: at most ${MAX_REQUESTS_PER_WINDOW} codes in ${REQUEST_WINDOW_MINUTES} minutes`;
    throw new ApiError(429, 'RATE_LIMITED', message);
  }
  return {requestCount: state.requestCount + 1};
}

export async function requestSignInCode(transaction, {now, authSecret}, email) {
  const state = await lockSignInState(transaction, email, now);
  assertEmailUnlocked(state, now);

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const expiresAt = addMinutes(now, CODE_LIFETIME_MINUTES);
  await updateSignInState(transaction, {
    ...state,
    ...countRequest(state, now),
    codeHash: hashSignInCode(authSecret, email, code),
    expiresAt,
  });

  const payload = {encryptedCode: encryptJson(authSecret, {email, code, expiresAt})};
  await enqueueJobs(transaction, 'sendSignInCode', [payload], {priority: -10});
}
