import assert from 'node:assert/strict';
import {test} from 'node:test';

import {createDeployment} from './createDeployment.js';
import {createWorkload, interruptWrites, INVOICE_SUBJECT_PATTERN} from './workload.js';

test('a mark that is killed before its deduction stores neither', async context => {
  const deployment = await createDeployment(context);
  const server = await deployment.startServer();
  const workload = await createWorkload(server, 1);

  await deployment.interruptWrite({
    table: 'credit_packages',
    sendRequest: () => workload.marks[0](server),
    interrupt: () => server.stop('SIGKILL'),
  });

  const {rows} = await deployment.databasePool.query(
    'SELECT lessons_used, (SELECT count(*) FROM attendance) AS mark_count FROM credit_packages',
  );
  assert.deepEqual(rows, [{lessons_used: 0, mark_count: 0}]);
});

test('an invoice that is killed after its numbering leaves no gap', async context => {
  const deployment = await createDeployment(context);
  const server = await deployment.startServer();
  const workload = await createWorkload(server, 2);

  await deployment.interruptWrite({
    table: 'notifications',
    sendRequest: () => workload.invoices[0](server),
    interrupt: () => server.stop('SIGKILL'),
  });

  const invoice = await workload.invoices[1](await deployment.startServer());
  assert.match(invoice.number, /^INV-\d{4}-0001$/);
});

test('the next server sends the email that a killed server was sending', async context => {
  const deployment = await createDeployment(context);
  const server = await deployment.startServer();
  const workload = await createWorkload(server, 1);
  await deployment.interruptEmail({
    sendRequest: () => workload.invoices[0](server),
    interrupt: () => server.stop('SIGKILL'),
  });

  await deployment.startServer();

  await deployment.waitForJobs('sendNoticeEmail');
  assert.equal(deployment.listEmails(INVOICE_SUBJECT_PATTERN).length, 1);
});

test('SIGKILL during 40 concurrent writes', async context => {
  const deployment = await createDeployment(context);
  const server = await deployment.startServer();
  const workload = await createWorkload(server, 20);
  const {records} = await interruptWrites(server, workload.writes, () => server.stop('SIGKILL'));
  const nextServer = await deployment.startServer();

  await context.test('loses no acknowledged write', () =>
    workload.assertStored(nextServer, records),
  );

  await context.test('stores each write once when all are retried', async () => {
    await Promise.all(workload.writes.map(write => write(nextServer)));

    const counts = await workload.readCounts(nextServer);
    assert.deepEqual(counts, {deductionCount: 20, invoiceCount: 20, noticeCount: 20});
  });

  await context.test('gives the email of each invoice one Message-ID', async () => {
    await deployment.waitForJobs('sendNoticeEmail');

    const emails = deployment.listEmails(INVOICE_SUBJECT_PATTERN);
    assert.equal(new Set(emails.map(email => email.messageId)).size, 20);
  });
});
