import {z} from 'zod';

import {requireUser} from '../http/accessRules.js';
import {buildSinglePage, createPageSchema} from '../http/pagination.js';
import {noticePayloadSchema} from '../notifications/noticePayload.js';
import {listUpcomingReminders} from './listUpcomingReminders.js';

const reminderResponseSchema = z.object({
  id: z.string(),
  remindAt: z.string(),
  payload: noticePayloadSchema,
});

export async function registerReminderRoutes(app) {
  app.get('/reminders', {
    config: {access: requireUser},
    schema: {response: {200: createPageSchema(reminderResponseSchema)}},
    handler: async ({context}) =>
      buildSinglePage(await listUpcomingReminders(app.databasePool, context)),
  });
}
