import assert from 'node:assert/strict';
import {test} from 'node:test';

import {waitUntil} from '../support/waitUntil.js';
import {createDeployment} from './createDeployment.js';
import {createWorkload, interruptWrites, INVOICE_SUBJECT_PATTERN} from './workload.js';

const UNAVAILABLE_ERROR = {status: 503, code: 'DATABASE_UNAVAILABLE'};

/** Leaves one email accepted by the SMTP server, with its job unable to record that. */
async function sendEmailDuringOutage(deployment, server) {
  const workload = await createWorkload(server, 1);
  await deployment.interruptEmail({
    sendRequest: () => workload.invoices[0](server),
    interrupt: deployment.startDatabaseOutage,
  });
  await waitUntil(() => deployment.listEmails(INVOICE_SUBJECT_PATTERN).length > 0);
}

test('a database outage during 40 concurrent writes', async context => {
  const deployment = await createDeployment(context);
  const server = await deployment.startServer();
  const workload = await createWorkload(server, 20);
  const {records, errors} = await interruptWrites(
    server,
    workload.writes,
    deployment.startDatabaseOutage,
  );

  await context.test('fails a write with no status but 503', () => {
    assert.deepEqual(
      errors.filter(error => error.status !== 503),
      [],
    );
  });

  await context.test('answers new requests with 503', async () => {
    await assert.rejects(server.anonymous.get('/health'), UNAVAILABLE_ERROR);
    await assert.rejects(workload.marks[0](server), UNAVAILABLE_ERROR);
  });

  deployment.databaseProxy.acceptConnections();
  await waitUntil(
    async () => (await server.anonymous.sendRequest('GET', '/health')).status === 200,
  );

  await context.test('loses no acknowledged write', () => workload.assertStored(server, records));

  await context.test('stores each write once when all are retried', async () => {
    await Promise.all(workload.writes.map(write => write(server)));

    const counts = await workload.readCounts(server);
    assert.deepEqual(counts, {deductionCount: 20, invoiceCount: 20, noticeCount: 20});
  });

  await context.test('sends each email once', async () => {
    await deployment.waitForJobs('sendNoticeEmail');

    assert.equal(deployment.listEmails(INVOICE_SUBJECT_PATTERN).length, 20);
  });
});

test('a write whose connection is terminated gets 503', async context => {
  const deployment = await createDeployment(context);
  const server = await deployment.startServer();
  const workload = await createWorkload(server, 1);

  const {status, code} = await deployment.interruptWrite({
    table: 'credit_packages',
    sendRequest: () => workload.marks[0](server),
    interrupt: deployment.startDatabaseOutage,
  });

  assert.deepEqual({status, code}, UNAVAILABLE_ERROR);
});

test('an email that is accepted during an outage is not sent again', async context => {
  const deployment = await createDeployment(context);
  await sendEmailDuringOutage(deployment, await deployment.startServer());

  deployment.databaseProxy.acceptConnections();

  await deployment.waitForJobs('sendNoticeEmail');
  assert.equal(deployment.listEmails(INVOICE_SUBJECT_PATTERN).length, 1);
});

test('an email whose delivery was never recorded is repeated with its Message-ID', async context => {
  const deployment = await createDeployment(context);
  const server = await deployment.startServer();
  await sendEmailDuringOutage(deployment, server);
  await server.stop('SIGKILL');

  deployment.databaseProxy.acceptConnections();
  await deployment.startServer();

  await deployment.waitForJobs('sendNoticeEmail');
  const [email, repeatedEmail] = deployment.listEmails(INVOICE_SUBJECT_PATTERN);
  assert.equal(repeatedEmail.messageId, email.messageId);
});
