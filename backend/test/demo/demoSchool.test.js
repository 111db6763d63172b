import assert from 'node:assert/strict';
import {test} from 'node:test';

import {seedDemoSchool} from '../../../dev/demo/seedDemoSchool.js';
import {TEST_LOGINS} from '../../../dev/demo/testLogins.js';
import {startTestServer} from '../support/startTestServer.js';

for (const instant of ['2027-01-04T00:10:00+08:00', '2027-10-31T23:50:00+08:00']) {
  test(`the demo school seeds at ${instant}`, async context => {
    const server = await startTestServer();
    context.after(() => server.stop());
    server.clock.setInstant(instant);

    await seedDemoSchool(server.config.databaseUrl, server.clock.getCurrentInstant());

    const parent = await server.signIn(TEST_LOGINS.parent);
    assert.equal((await parent.get('/me')).children.length, 2);
  });
}
