import {runTransaction} from '../database/runTransaction.js';
import {requireUser} from '../http/accessRules.js';
import {deleteAccount} from './deleteAccount.js';

export async function registerDeletionRoutes(app) {
  // An Idempotency-Key has no effect here: a repeat has a revoked token, and gets 401.
  app.delete('/me', {
    config: {access: requireUser},
    handler: async ({context}, reply) => {
      await runTransaction(app.databasePool, transaction =>
        deleteAccount(transaction, {...context, authSecret: app.config.authSecret}),
      );
      return reply.code(204).send();
    },
  });
}
