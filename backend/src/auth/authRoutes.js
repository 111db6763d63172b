import {requestCodeSchema, verifyCodeSchema} from '@otterlane/domain/schemas/accounts';
import {z} from 'zod';

import {userResponseSchema} from '../accounts/accountResponses.js';
import {runTransaction} from '../database/runTransaction.js';
import {allowAnyone, requireUser} from '../http/accessRules.js';
import {getBearerTokenHash} from './authenticateRequest.js';
import {deleteAccessToken} from './authSql.js';
import {consumeSignInCode} from './consumeSignInCode.js';
import {requestSignInCode} from './requestSignInCode.js';
import {signInUser} from './signInUser.js';

// Per client address, and high enough for a whole school behind one Wi-Fi router.
export const SIGN_IN_RATE_LIMIT = {max: 1000, timeWindow: '10 minutes'};

export async function registerAuthRoutes(app) {
  const {authSecret} = app.config;

  app.post('/auth/code', {
    config: {access: allowAnyone, rateLimit: SIGN_IN_RATE_LIMIT},
    schema: {body: requestCodeSchema},
    handler: async ({context, body}, reply) => {
      await runTransaction(app.databasePool, transaction =>
        requestSignInCode(transaction, {...context, authSecret}, body.email),
      );
      return reply.code(204).send();
    },
  });

  app.post('/auth/verify', {
    config: {access: allowAnyone, rateLimit: SIGN_IN_RATE_LIMIT},
    schema: {
      body: verifyCodeSchema,
      response: {200: z.object({token: z.string(), user: userResponseSchema})},
    },
    handler: ({context, body}) =>
      consumeSignInCode(app.databasePool, {...context, authSecret}, body, transaction =>
        signInUser(transaction, context, body.email),
      ),
  });

  app.post('/auth/sign-out', {
    config: {access: requireUser},
    handler: async (request, reply) => {
      await deleteAccessToken(app.databasePool, getBearerTokenHash(request));
      return reply.code(204).send();
    },
  });
}
