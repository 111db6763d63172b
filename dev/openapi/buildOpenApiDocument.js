import {readdir} from 'node:fs/promises';

import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import {
  createJsonSchemaTransform,
  createJsonSchemaTransformObject,
} from 'fastify-type-provider-zod';
import prettier from 'prettier';
import {z} from 'zod';

import {allowAnyone} from '../../backend/src/http/accessRules.js';
import {compileSerializer, compileValidator} from '../../backend/src/http/schemaCompilers.js';
import {ROUTE_PLUGINS} from '../../backend/src/routePlugins.js';
import {BASE_DOCUMENT} from './baseDocument.js';

export const OPENAPI_FILE_URL = new URL('../../docs/openapi.json', import.meta.url);
const SOURCE_DIRECTORY_URL = new URL('../../backend/src/', import.meta.url);

/** Registers each schema that a `*Responses.js` file exports: `userResponseSchema` as `User`. */
async function createSchemaRegistry() {
  const registry = z.registry();
  const paths = await readdir(SOURCE_DIRECTORY_URL, {recursive: true});
  for (const path of paths.filter(name => name.endsWith('Responses.js')).sort()) {
    const moduleExports = await import(new URL(path, SOURCE_DIRECTORY_URL));
    for (const [exportName, schema] of Object.entries(moduleExports)) {
      if (schema instanceof z.ZodType) {
        const name = exportName.replace(/(Response)?Schema$/, '');
        registry.add(schema, {id: name[0].toUpperCase() + name.slice(1)});
      }
    }
  }
  return registry;
}

// A route without a response schema is a write that returns nothing, or a read of HTML or CSV.
function describeResponse({method, schema}) {
  if (schema?.response) {
    return {};
  }
  return method === 'GET'
    ? {produces: schema?.produces ?? ['text/html'], response: {200: z.string()}}
    : {response: {204: z.null()}};
}

// Access rules validate the ids in a path, so most routes declare no schema for them.
function describePathParameters(url) {
  const names = url.match(/(?<=:)\w+/g) ?? [];
  return z.object(Object.fromEntries(names.map(name => [name, z.guid()])));
}

function describeRoute(route) {
  return {
    ...route.schema,
    ...describeResponse(route),
    params: describePathParameters(route.url),
    security: route.config.access === allowAnyone ? [] : undefined,
    // The deletion pages are HTML forms for a browser, and no part of the API.
    hide: route.url.startsWith('/delete-account'),
  };
}

function addSharedComponents(operation, method) {
  for (const response of Object.values(operation.responses)) {
    response.description = 'Success';
  }
  operation.responses.default = {$ref: '#/components/responses/Error'};
  const isPublic = operation.security?.length === 0;
  if (method !== 'get' && !isPublic) {
    const idempotencyKey = {$ref: '#/components/parameters/IdempotencyKey'};
    operation.parameters = [...(operation.parameters ?? []), idempotencyKey];
  }
}

// zod gives every integer the safe range, and every format a pattern that repeats it.
function omitRedundantKeyword(key, value) {
  const isSafeIntegerBound =
    typeof value === 'number' && Math.abs(value) === Number.MAX_SAFE_INTEGER;
  return isSafeIntegerBound || (key === 'pattern' && this.format) ? undefined : value;
}

/** Returns the text of docs/openapi.json. */
export async function buildOpenApiDocument() {
  const schemaRegistry = await createSchemaRegistry();
  const transformRoute = createJsonSchemaTransform({schemaRegistry});
  const app = Fastify()
    .decorate('config', {})
    .setValidatorCompiler(compileValidator)
    .setSerializerCompiler(compileSerializer);
  app.register(swagger, {
    openapi: BASE_DOCUMENT,
    transform: options => transformRoute({...options, schema: describeRoute(options.route)}),
    transformObject: createJsonSchemaTransformObject({schemaRegistry}),
  });
  for (const plugin of ROUTE_PLUGINS) {
    app.register(plugin);
  }
  await app.ready();

  const document = app.swagger();
  for (const operations of Object.values(document.paths)) {
    for (const [method, operation] of Object.entries(operations)) {
      addSharedComponents(operation, method);
    }
  }
  // The transform also emits an input variant of each response schema, which no request uses.
  document.components.schemas = Object.fromEntries(
    Object.entries(document.components.schemas).filter(([name]) => !name.endsWith('Input')),
  );
  const formatOptions = await prettier.resolveConfig(OPENAPI_FILE_URL);
  return prettier.format(JSON.stringify(document, omitRedundantKeyword), {
    ...formatOptions,
    parser: 'json',
  });
}
