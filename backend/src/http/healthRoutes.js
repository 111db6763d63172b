import {z} from 'zod';

import {allowAnyone} from './accessRules.js';

export async function registerHealthRoutes(app) {
  app.get('/health', {
    config: {access: allowAnyone},
    schema: {response: {200: z.object({status: z.literal('ok')})}},
    handler: async () => {
      await app.databasePool.query('SELECT 1');
      return {status: 'ok'};
    },
  });
}
