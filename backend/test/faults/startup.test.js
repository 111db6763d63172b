import assert from 'node:assert/strict';
import {test} from 'node:test';

import {runEntryPoint} from '../support/serverProcess.js';
import {createDeployment} from './createDeployment.js';

async function assertFailure(fileName, environment, expectedPattern) {
  const {exitCode, output} = await runEntryPoint(fileName, environment);
  assert.match(output, expectedPattern);
  assert.equal(exitCode, 1);
}

test('the server names a missing variable', async context => {
  const {environment} = await createDeployment(context);

  await assertFailure(
    'server.js',
    {...environment, SMTP_URL: undefined},
    /: SMTP_URL is not set\n$/,
  );
});

for (const fileName of ['server.js', 'migrate.js']) {
  test(`${fileName} names DATABASE_URL when the database is unreachable`, async context => {
    const {environment, databaseProxy} = await createDeployment(context);
    databaseProxy.refuseConnections();

    await assertFailure(fileName, environment, /cannot connect to DATABASE_URL: .+\n$/);
  });
}

test('the server refuses an unmigrated database', async context => {
  const {environment, dropSchemas} = await createDeployment(context);
  await dropSchemas();

  await assertFailure(
    'server.js',
    environment,
    /0001_accounts is not applied: run `npm run migrate`/,
  );
});

test('the server refuses a database that lacks one migration', async context => {
  const {environment, databasePool} = await createDeployment(context);
  await databasePool.query("DELETE FROM migrations WHERE name = '0006_credits'");

  await assertFailure('server.js', environment, /migration 0006_credits is not applied/);
});

test('the server starts on a database that two concurrent runs migrated', async context => {
  const {environment, startServer, dropSchemas} = await createDeployment(context);
  await dropSchemas();

  const results = await Promise.all([1, 2].map(() => runEntryPoint('migrate.js', environment)));

  assert.deepEqual(
    results.filter(({exitCode}) => exitCode !== 0),
    [],
  );
  const server = await startServer();
  assert.deepEqual(await server.anonymous.get('/health'), {status: 'ok'});
});
