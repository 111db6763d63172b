import {getWeekday, getWeekStart} from '@otterlane/domain/dates';
import {dateSchema} from '@otterlane/domain/schemas/common';
import {z} from 'zod';

import {requireBusinessPermission} from '../http/accessRules.js';
import {getWeeklyReport} from './getWeeklyReport.js';

const reportQuerySchema = z.object({
  weekStart: dateSchema.refine(date => getWeekday(date) === 1, 'expected a Monday').optional(),
});

const trendWeekSchema = z.object({
  weekStart: z.string(),
  sessionsCompleted: z.int(),
  collectedCents: z.int(),
});

const coachTotalSchema = z.object({
  id: z.string(),
  name: z.string(),
  colorIndex: z.int(),
  sessionCount: z.int(),
  minuteCount: z.int(),
});

const reportResponseSchema = trendWeekSchema.extend({
  // Null until the week's report has been sent.
  id: z.string().nullable(),
  businessId: z.string(),
  sessionsCancelled: z.int(),
  sessionsUnmarked: z.int(),
  noShows: z.int(),
  activeStudents: z.int(),
  invoicedCents: z.int(),
  discountCents: z.int(),
  expiringCredits: z.int(),
  expiringFrom: z.string(),
  coaches: z.array(coachTotalSchema),
  trend: z.array(trendWeekSchema),
});

export async function registerReportRoutes(app) {
  app.get('/businesses/:businessId/reports/weekly', {
    config: {access: requireBusinessPermission('viewReports')},
    schema: {querystring: reportQuerySchema, response: {200: reportResponseSchema}},
    handler: ({context, query}) =>
      getWeeklyReport(app.databasePool, context, query.weekStart ?? getWeekStart(context.today)),
  });
}
