import {createDatabasePool} from '../backend/src/database/createDatabasePool.js';
import {createFakeMailer} from './fakeMailer.js';
import {createFakePushGateway} from './fakePushGateway.js';

/** Returns the argument of createApp: a real database, with stand-ins for email and push. */
export function createDevDependencies({databaseUrl, clock, config, ...overrides}) {
  return {
    databasePool: createDatabasePool(databaseUrl),
    mailer: createFakeMailer(),
    pushGateway: createFakePushGateway(),
    clock,
    config: {
      databaseUrl,
      authSecret: 'development-only-secret',
      publicUrl: 'http://127.0.0.1:3000',
      host: '127.0.0.1',
      port: 0,
      logLevel: 'warn',
      ...config,
    },
    ...overrides,
  };
}
