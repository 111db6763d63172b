import {MAX_PAGE_SIZE} from '@otterlane/domain/limits';
import {idSchema} from '@otterlane/domain/schemas/common';
import {addDateRange} from '@otterlane/domain/schemas/scheduling';
import {z} from 'zod';

import {
  requireBusinessPermission,
  requireSessionPermission,
  requireStudentPermission,
} from '../http/accessRules.js';
import {buildSinglePage, createPageSchema} from '../http/pagination.js';
import {listRecentLocations} from './locationsSql.js';
import {buildSessionPage, createSessionPageQuerySchema} from './sessionPage.js';
import {
  childSessionSchema,
  dayCountSchema,
  restrictToChild,
  sessionPageSchema,
  sessionResponseSchema,
} from './sessionResponses.js';
import {
  countSessionsByDay,
  findSessionView,
  listBusinessSessions,
  listStudentSessions,
  listUnmarkedSessions,
} from './sessionViewsSql.js';

const coachFilter = {coachMembershipId: idSchema.optional()};
const sessionPageQuerySchema = createSessionPageQuerySchema(MAX_PAGE_SIZE);

export async function registerCalendarRoutes(app) {
  app.get('/businesses/:businessId/sessions', {
    config: {access: requireBusinessPermission('viewBusiness')},
    schema: {
      querystring: addDateRange(sessionPageQuerySchema.extend(coachFilter)),
      response: {200: sessionPageSchema},
    },
    handler: async ({context, query}) =>
      buildSessionPage(await listBusinessSessions(app.databasePool, context, query), query.limit),
  });

  app.get('/businesses/:businessId/unmarked-sessions', {
    config: {access: requireBusinessPermission('markAttendance')},
    schema: {
      querystring: sessionPageQuerySchema.extend(coachFilter),
      response: {200: sessionPageSchema},
    },
    handler: async ({context, query}) =>
      buildSessionPage(await listUnmarkedSessions(app.databasePool, context, query), query.limit),
  });

  app.get('/businesses/:businessId/session-counts', {
    config: {access: requireBusinessPermission('viewBusiness')},
    schema: {
      querystring: addDateRange(z.object(coachFilter)),
      response: {200: createPageSchema(dayCountSchema)},
    },
    handler: async ({context, query}) =>
      buildSinglePage(await countSessionsByDay(app.databasePool, context, query)),
  });

  app.get('/businesses/:businessId/locations', {
    config: {access: requireBusinessPermission('manageSchedule')},
    schema: {response: {200: createPageSchema(z.object({name: z.string()}))}},
    handler: async ({params}) =>
      buildSinglePage(await listRecentLocations(app.databasePool, params.businessId)),
  });

  app.get('/students/:studentId/sessions', {
    config: {access: requireStudentPermission('viewStudents', {allowParent: true})},
    schema: {
      querystring: addDateRange(sessionPageQuerySchema),
      response: {200: createPageSchema(z.union([sessionResponseSchema, childSessionSchema]))},
    },
    handler: async ({context, params: {studentId}, query}) => {
      const sessions = await listStudentSessions(app.databasePool, context, studentId, query);
      const visibleSessions = context.isParent
        ? sessions.map(session => restrictToChild(session, studentId))
        : sessions;
      return buildSessionPage(visibleSessions, query.limit);
    },
  });

  app.get('/sessions/:sessionId', {
    config: {access: requireSessionPermission('viewBusiness')},
    schema: {response: {200: sessionResponseSchema}},
    handler: ({context, params}) => findSessionView(app.databasePool, context, params.sessionId),
  });
}
