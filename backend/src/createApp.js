import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import {MAX_BODY_BYTES} from '@otterlane/domain/limits';
import Fastify, {LogController} from 'fastify';

import {enforceAccessRules} from './http/enforceAccessRules.js';
import {handleError, handleUnknownRoute} from './http/handleError.js';
import {compileSerializer, compileValidator} from './http/schemaCompilers.js';
import {ROUTE_PLUGINS} from './routePlugins.js';

/** `dependencies` is `{databasePool, mailer, pushGateway, clock, config}`. */
export function createApp(dependencies) {
  const {databasePool, clock, config} = dependencies;
  const app = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    logController: new LogController({disableRequestLogging: true}),
    logger: {level: config.logLevel},
    trustProxy: config.trustProxy,
  });

  app.decorate('databasePool', databasePool);
  app.decorate('clock', clock);
  app.decorate('config', config);

  app.setValidatorCompiler(compileValidator);
  app.setSerializerCompiler(compileSerializer);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleUnknownRoute);

  app.register(helmet);
  app.register(rateLimit, {global: false});
  enforceAccessRules(app);
  for (const plugin of ROUTE_PLUGINS) {
    app.register(plugin);
  }
  return app;
}
