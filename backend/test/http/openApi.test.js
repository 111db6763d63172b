import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {test} from 'node:test';

import {buildOpenApiDocument, OPENAPI_FILE_URL} from '../../../dev/openapi/buildOpenApiDocument.js';

const documentText = await buildOpenApiDocument();
const {paths, components} = JSON.parse(documentText);

test('docs/openapi.json matches the route schemas', async () => {
  const storedText = await readFile(OPENAPI_FILE_URL, 'utf8');

  assert.ok(storedText === documentText, 'docs/openapi.json is stale: run `npm run openapi`');
});

test('every reference names a component', () => {
  const references = [...documentText.matchAll(/"\$ref": "([^"]+)"/g)].map(match => match[1]);

  const unresolvedReferences = references.filter(reference => {
    const [section, name] = reference.replace('#/components/', '').split('/');
    return !components[section]?.[name];
  });

  assert.notEqual(references.length, 0);
  assert.deepEqual(unresolvedReferences, []);
});

test('a public route needs no token', () => {
  assert.deepEqual(paths['/auth/code'].post.security, []);
});

test('a write lists its path parameter and the Idempotency-Key header', () => {
  assert.deepEqual(paths['/invoices/{invoiceId}/send'].post.parameters, [
    {name: 'invoiceId', in: 'path', required: true, schema: {type: 'string', format: 'uuid'}},
    {$ref: '#/components/parameters/IdempotencyKey'},
  ]);
});
