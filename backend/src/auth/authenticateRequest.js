import {addHours} from '@otterlane/domain/dates';

import {ApiError} from '../http/ApiError.js';
import {findTokenUser, updateTokenLastUse} from './authSql.js';
import {hashAccessToken} from './secrets.js';

export function getBearerTokenHash(request) {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  return token && hashAccessToken(token);
}

export async function authenticateRequest(request, now) {
  const {databasePool} = request.server;
  const tokenHash = getBearerTokenHash(request);
  const row = tokenHash && (await findTokenUser(databasePool, tokenHash, now));
  if (!row) {
    throw new ApiError(401, 'UNAUTHENTICATED', 'bearer token is missing, expired or revoked');
  }

  const {lastUsedAt, ...user} = row;
  // Recording use once an hour keeps reads from becoming writes.
  if (lastUsedAt < addHours(now, -1)) {
    await updateTokenLastUse(databasePool, tokenHash, now);
  }
  return user;
}
