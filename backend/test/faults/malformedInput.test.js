import assert from 'node:assert/strict';
import {parse as parseQuery} from 'node:querystring';
import {test} from 'node:test';

import {setUpTestServer} from '../support/setUpTestServer.js';
import {createMutationScenario} from './createMutationScenario.js';
import {CURSORS, listMutations, sampleValues} from './listMutations.js';

const server = await setUpTestServer();
const buildValidRequest = await createMutationScenario(server);

const REJECTED_SAMPLE_SIZE = 5;
const ID_PATTERN = /[\da-f-]{36}/g;
const MALFORMED_IDS = ['%00', '%E0%A4%A', 'a'.repeat(200), '00000000-0000-0000-0000-000000000000'];
const MALFORMED_HEADERS = [
  {authorization: 'Bearer ÿ'},
  {'idempotency-key': 'ÿ'.repeat(200), 'accept-encoding': ';q=x,,', 'x-forwarded-for': ','},
];
const MALFORMED_BODIES = [
  {rawBody: ''},
  {rawBody: '{"__proto__": {}}'},
  {rawBody: Uint8Array.of(0xff, 0xfe, 0), headers: {'content-encoding': 'gzip'}},
  {rawBody: '['.repeat(20000) + ']'.repeat(20000), headers: {'idempotency-key': 'key'}},
  ...['text/plain', 'application/x-www-form-urlencoded', 'multipart/form-data', ';'].map(type => ({
    headers: {'content-type': type},
  })),
];

function encodeQuery(query) {
  const entries = Object.entries(query ?? {}).flatMap(([name, values]) =>
    [values]
      .flat()
      .filter(value => value !== undefined)
      .map(value => [name, typeof value === 'string' ? value : JSON.stringify(value)]),
  );
  return new URLSearchParams(entries).toString();
}

function sendRequest({method, schema}, {client, path, query, body, rawBody, headers}) {
  const contentType = schema?.consumes?.[0];
  const encodedBody = rawBody ?? (typeof body === 'string' ? body : JSON.stringify(body));
  return client.sendRequest(method, `${path}?${encodeQuery(query)}`, encodedBody, {
    ...(contentType && {'content-type': contentType}),
    ...headers,
  });
}

// `isAccepted` runs the schema on every input, so a schema that throws fails the test. Inputs that
// it rejects all take the same path through the server, so only a sample of them is sent.
function selectInputs(inputs, isAccepted) {
  const acceptedInputs = new Set(inputs.filter(isAccepted));
  const rejectedInputs = inputs.filter(input => !acceptedInputs.has(input));
  return [...acceptedInputs, ...sampleValues(rejectedInputs, REJECTED_SAMPLE_SIZE)];
}

function listQueryChanges(schema, validQuery) {
  const cursors = 'cursor' in validQuery ? CURSORS : [];
  const queries = [
    ...listMutations(validQuery),
    ...cursors.map(cursor => ({...validQuery, cursor})),
  ];
  const isAccepted = query => schema.safeParse(parseQuery(encodeQuery(query))).success;
  return selectInputs(queries, isAccepted).map(query => ({query}));
}

function listBodyChanges(schema, validBody) {
  const isAccepted = body => schema.safeParse(body).success;
  return selectInputs(listMutations(validBody), isAccepted).map(body => ({body}));
}

function listPathChanges(validPath) {
  return (validPath.match(ID_PATTERN) ?? []).flatMap(id =>
    MALFORMED_IDS.map(malformedId => ({path: validPath.replace(id, malformedId)})),
  );
}

function listChanges({method, schema}, {path, query, body}) {
  return [
    ...listPathChanges(path),
    ...MALFORMED_HEADERS.map(headers => ({headers})),
    ...(method === 'GET' ? [] : MALFORMED_BODIES),
    ...(query ? listQueryChanges(schema.querystring, query) : []),
    ...(body ? listBodyChanges(schema.body, body) : []),
  ];
}

for (const route of server.routes.filter(({method}) => method !== 'HEAD')) {
  test(`${route.method} ${route.url} answers no malformed input with a 5xx`, async () => {
    const validRequest = buildValidRequest(route);
    const {body: validResponse} = await sendRequest(route, validRequest);
    const hint = `fieldValues in createMutationScenario.js needs ${validResponse.message}`;
    assert.notEqual(validResponse.code, 'INVALID_INPUT', hint);

    const failures = [];
    for (const change of [{}, ...listChanges(route, validRequest)]) {
      const {status} = await sendRequest(route, {...validRequest, ...change});
      if (status >= 500) {
        failures.push(JSON.stringify(change).slice(0, 600));
      }
    }

    assert.deepEqual(failures, []);
  });
}
