import assert from 'node:assert/strict';
import {test} from 'node:test';

import {setUpTestServer} from '../support/setUpTestServer.js';
import {createAccessScenario} from './createAccessScenario.js';
import {EVERYONE} from './roles.js';

const server = await setUpTestServer();
const {clients, allowedRoles, buildPath} = await createAccessScenario(server);

// Staff get 403. A parent gets 403 on a record of their child, and 404 on any other.
const REFUSAL_STATUSES = {
  anonymous: [401],
  otherOwner: [404],
  otherParent: [404],
  parent: [403, 404],
};

// Access is checked before input, so a caller who is admitted gets 400 for a malformed body or a
// missing query, and no request changes the scenario.
const ADMITTED_STATUSES = [200, 400];
const MALFORMED_BODY = '{';

test('the matrix has a row for every route', () => {
  const routeNames = server.routes
    .filter(route => route.method !== 'HEAD')
    .map(route => `${route.method} ${route.url}`);

  assert.deepEqual(Object.keys(allowedRoles).sort(), routeNames.sort());
});

for (const [routeName, roles] of Object.entries(allowedRoles)) {
  test(`${routeName} admits only its listed roles`, async () => {
    const [method, url] = routeName.split(' ');
    const body = method === 'GET' ? undefined : MALFORMED_BODY;

    for (const role of EVERYONE) {
      const {status} = await clients[role].sendRequest(method, buildPath(url), body);

      const expected = roles.includes(role) ? ADMITTED_STATUSES : (REFUSAL_STATUSES[role] ?? [403]);
      assert.ok(expected.includes(status), `${role}: expected ${expected}, received ${status}`);
    }
  });
}
