import {addHours} from '@otterlane/domain/dates';

import {sql} from '../database/query.js';
import {ApiError} from '../http/ApiError.js';
import {findTokenUser, updateTokenLastUse} from './authSql.js';
import {hashAccessToken} from './secrets.js';

export function getBearerTokenHash(request) {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  return token && hashAccessToken(token);
}

/**
 * Returns `{user, relationship}`. `relationship` is the value of `relationshipQuery`, which runs in
 * the same statement to save a round trip on every request.
 */
export async function authenticateRequest(request, now, relationshipQuery = sql`SELECT NULL`) {
  const {databasePool} = request.server;
  const tokenHash = getBearerTokenHash(request);
  const row = tokenHash && (await findTokenUser(databasePool, tokenHash, now, relationshipQuery));
  if (!row) {
    throw new ApiError(401, 'UNAUTHENTICATED', 'bearer token is missing, expired or revoked');
  }

  const {lastUsedAt, relationship, ...user} = row;
  // Recording use once an hour keeps reads from becoming writes.
  if (lastUsedAt < addHours(now, -1)) {
    await updateTokenLastUse(databasePool, tokenHash, now);
  }
  return {user, relationship};
}
