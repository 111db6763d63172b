const ERROR_SCHEMA = {
  type: 'object',
  properties: {
    code: {type: 'string', description: 'A stable identifier, such as INVALID_INPUT.'},
    message: {type: 'string', description: 'Technical text that is not meant for users.'},
    fields: {
      type: 'object',
      description: 'The problem of each invalid field, by its dotted path.',
      additionalProperties: {type: 'string'},
    },
  },
  required: ['code', 'message'],
};

/** The parts of the OpenAPI document that no route schema holds. */
export const BASE_DOCUMENT = {
  openapi: '3.1.0',
  info: {
    title: 'Otterlane API',
    version: '1.0.0',
    description: 'Generated from the route schemas by `npm run openapi`.',
  },
  security: [{bearerToken: []}],
  components: {
    securitySchemes: {
      bearerToken: {
        type: 'http',
        scheme: 'bearer',
        description: 'The token from POST /auth/verify.',
      },
    },
    parameters: {
      IdempotencyKey: {
        name: 'Idempotency-Key',
        in: 'header',
        description:
          'Makes a write safe to retry. For 30 days, the same user, route and key get the first ' +
          'response again. The same key with a different body gets 409.',
        schema: {type: 'string', maxLength: 200},
      },
    },
    responses: {
      Error: {
        description:
          '400 invalid input, 401 no valid token, 403 no permission, 404 unknown record, ' +
          '409 stale version or wrong state, 413 body too large, 429 too many requests, ' +
          '503 database unavailable.',
        content: {'application/json': {schema: {$ref: '#/components/schemas/Error'}}},
      },
    },
    schemas: {Error: ERROR_SCHEMA},
  },
};
