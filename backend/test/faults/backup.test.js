import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {test} from 'node:test';
import {promisify} from 'node:util';

import {createDeployment} from './createDeployment.js';
import {createWorkload, INVOICE_SUBJECT_PATTERN} from './workload.js';

const runProgram = promisify(execFile);

test('a database that is restored from pg_dump', async context => {
  const [original, restored] = [await createDeployment(context), await createDeployment(context)];
  const dumpDirectory = await mkdtemp(join(tmpdir(), 'otterlane-backup-'));
  context.after(() => rm(dumpDirectory, {recursive: true}));
  const dumpPath = join(dumpDirectory, 'otterlane.dump');

  const originalServer = await original.startServer();
  const workload = await createWorkload(originalServer, 2);
  await workload.marks[0](originalServer);
  await original.interruptEmail({
    sendRequest: () => workload.invoices[0](originalServer),
    interrupt: () =>
      runProgram('pg_dump', ['--format=custom', '--file', dumpPath, original.databaseUrl]),
  });
  await restored.dropSchemas();
  await runProgram('pg_restore', ['--no-owner', '--dbname', restored.databaseUrl, dumpPath]);
  const server = await restored.startServer();

  await context.test('serves its records to the existing tokens', async () => {
    const counts = await workload.readCounts(server);

    assert.deepEqual(counts, {deductionCount: 1, invoiceCount: 1, noticeCount: 1});
  });

  await context.test('sends the email that was in progress', async () => {
    await restored.waitForJobs('sendNoticeEmail');

    assert.equal(restored.listEmails(INVOICE_SUBJECT_PATTERN).length, 1);
  });

  await context.test('stores new writes, and recognises retries of earlier ones', async () => {
    await Promise.all(workload.writes.map(write => write(server)));

    const counts = await workload.readCounts(server);
    assert.deepEqual(counts, {deductionCount: 2, invoiceCount: 2, noticeCount: 2});
  });
});
