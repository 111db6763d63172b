import assert from 'node:assert/strict';
import {test} from 'node:test';

import {waitUntil} from '../support/waitUntil.js';
import {createDeployment} from './createDeployment.js';
import {createWorkload, INVOICE_SUBJECT_PATTERN} from './workload.js';

/** Sends SIGTERM, and waits until the server refuses connections. */
async function beginShutdown(server) {
  server.stop('SIGTERM');
  await waitUntil(() =>
    server.anonymous.sendRequest('GET', '/health').then(
      () => false,
      () => true,
    ),
  );
}

test('SIGTERM lets a running request finish', async context => {
  const deployment = await createDeployment(context);
  const server = await deployment.startServer();
  const workload = await createWorkload(server, 1);

  const session = await deployment.interruptWrite({
    table: 'credit_packages',
    sendRequest: () => workload.marks[0](server),
    interrupt: () => beginShutdown(server),
  });

  assert.equal(session.status, 'COMPLETED');
  assert.equal((await server.exited).exitCode, 0);
});

test('SIGTERM lets a running job finish', async context => {
  const deployment = await createDeployment(context);
  const server = await deployment.startServer();
  const workload = await createWorkload(server, 1);

  await deployment.interruptEmail({
    sendRequest: () => workload.invoices[0](server),
    interrupt: () => beginShutdown(server),
  });

  assert.equal((await server.exited).exitCode, 0);
  await deployment.waitForJobs('sendNoticeEmail');
  assert.equal(deployment.listEmails(INVOICE_SUBJECT_PATTERN).length, 1);
});

test('SIGTERM stops the server during a database outage', async context => {
  const deployment = await createDeployment(context);
  const server = await deployment.startServer();
  await deployment.startDatabaseOutage();

  const {exitCode, output} = await server.stop('SIGTERM');

  assert.equal(exitCode, 0, output);
});
