import {idSchema, instantSchema} from '@otterlane/domain/schemas/common';

import {buildPage, createPageQuerySchema} from '../http/pagination.js';
import {listSessionViews} from './sessionViewsSql.js';

export function createSessionPageQuerySchema(defaultLimit) {
  return createPageQuerySchema([instantSchema, idSchema], defaultLimit);
}

export function buildSessionPage(sessions, limit) {
  return buildPage(sessions, limit, session => [session.startsAt, session.id]);
}

export async function getSessionPage(database, context, condition, query) {
  return buildSessionPage(await listSessionViews(database, context, condition, query), query.limit);
}
