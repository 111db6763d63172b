import formBody from '@fastify/formbody';
import {requestCodeSchema, verifyCodeSchema} from '@otterlane/domain/schemas/accounts';

import {findUserByEmail} from '../accounts/accountsSql.js';
import {SIGN_IN_RATE_LIMIT} from '../auth/authRoutes.js';
import {consumeSignInCode} from '../auth/consumeSignInCode.js';
import {requestSignInCode} from '../auth/requestSignInCode.js';
import {runTransaction} from '../database/runTransaction.js';
import {allowAnyone} from '../http/accessRules.js';
import {convertToApiError} from '../http/handleError.js';
import {deleteAccount} from './deleteAccount.js';
import {renderCodeForm, renderDeletionResult, renderEmailForm} from './renderDeletionPage.js';

function createFormErrorHandler(renderForm) {
  return (error, request, reply) => {
    const {statusCode, code} = convertToApiError(error, request);
    const email = typeof request.body?.email === 'string' ? request.body.email : '';
    return reply
      .code(statusCode)
      .type('text/html')
      .send(renderForm({email, errorCode: code}));
  };
}

async function deleteAccountByEmail(transaction, context, email) {
  const user = await findUserByEmail(transaction, email);
  if (user) {
    await deleteAccount(transaction, {...context, user});
  }
  return {isDeleted: user !== undefined};
}

/** The web page for deleting an account without the app, which Google Play requires. */
export async function registerDeletionPageRoutes(app) {
  const {authSecret} = app.config;
  await app.register(formBody);

  app.get('/delete-account', {
    config: {access: allowAnyone},
    handler: (request, reply) => reply.type('text/html').send(renderEmailForm()),
  });

  app.post('/delete-account/code', {
    config: {access: allowAnyone, rateLimit: SIGN_IN_RATE_LIMIT},
    schema: {body: requestCodeSchema},
    errorHandler: createFormErrorHandler(renderEmailForm),
    handler: async ({context, body}, reply) => {
      await runTransaction(app.databasePool, transaction =>
        requestSignInCode(transaction, {...context, authSecret}, body.email),
      );
      return reply.type('text/html').send(renderCodeForm(body));
    },
  });

  app.post('/delete-account/confirm', {
    config: {access: allowAnyone, rateLimit: SIGN_IN_RATE_LIMIT},
    schema: {body: verifyCodeSchema},
    errorHandler: createFormErrorHandler(renderCodeForm),
    handler: async (request, reply) => {
      const context = {...request.context, authSecret};
      const result = await consumeSignInCode(app.databasePool, context, request.body, transaction =>
        deleteAccountByEmail(transaction, context, request.body.email),
      );
      return reply.type('text/html').send(renderDeletionResult(result));
    },
  });
}
