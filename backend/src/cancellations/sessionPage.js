import {idSchema, instantSchema} from '@otterlane/domain/schemas/common';

import {buildPage, createPageQuerySchema, createPageSchema} from '../http/pagination.js';
import {sessionResponseSchema} from '../scheduling/sessionResponses.js';
import {listSessionViews} from '../scheduling/sessionViewsSql.js';

export const sessionPageQuerySchema = createPageQuerySchema([instantSchema, idSchema]);
export const sessionPageSchema = createPageSchema(sessionResponseSchema);

export async function getSessionPage(database, context, condition, query) {
  const sessions = await listSessionViews(database, context, condition, query);
  return buildPage(sessions, query.limit, session => [session.startsAt, session.id]);
}
