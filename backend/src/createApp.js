import {constants as zlibConstants} from 'node:zlib';

import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import {MAX_BODY_BYTES} from '@otterlane/domain/limits';
import Fastify, {LogController} from 'fastify';

import {allowEmptyJsonBody} from './http/allowEmptyJsonBody.js';
import {enforceAccessRules} from './http/enforceAccessRules.js';
import {handleError, handleUnknownRoute} from './http/handleError.js';
import {limitRequestBody} from './http/limitRequestBody.js';
import {compileSerializer, compileValidator} from './http/schemaCompilers.js';
import {ROUTE_PLUGINS} from './routePlugins.js';

const COMPRESSION_OPTIONS = {
  encodings: ['gzip'],
  threshold: 2048,
  // A gzip stream costs more CPU and memory than compressing a page of results in one call.
  syncThreshold: 128 * 1024,
  zlibOptions: {level: zlibConstants.Z_BEST_SPEED},
  // The app sends no compressed body.
  globalDecompression: false,
};

/** `dependencies` is `{databasePool, mailer, pushGateway, clock, config}`. */
export function createApp(dependencies) {
  const {databasePool, clock, config} = dependencies;
  const app = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    frameworkErrors: handleError,
    logController: new LogController({disableRequestLogging: true}),
    logger: {level: config.logLevel},
    // A request that arrives on an open connection during shutdown is served like any other.
    return503OnClosing: false,
    trustProxy: config.trustProxy,
  });

  app.decorate('databasePool', databasePool);
  app.decorate('clock', clock);
  app.decorate('config', config);

  allowEmptyJsonBody(app);
  app.setValidatorCompiler(compileValidator);
  app.setSerializerCompiler(compileSerializer);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleUnknownRoute);

  app.register(compress, COMPRESSION_OPTIONS);
  app.register(helmet);
  app.register(rateLimit, {global: false});
  enforceAccessRules(app);
  app.addHook('preValidation', limitRequestBody);
  for (const plugin of ROUTE_PLUGINS) {
    app.register(plugin);
  }
  return app;
}
