import assert from 'node:assert/strict';
import {test} from 'node:test';

import {addHours} from '@otterlane/domain/dates';

import {enqueueJobs} from '../../src/jobs/enqueueJobs.js';
import {createFamily, createSchool, createSession, listNotifications} from '../support/fixtures.js';
import {createDeployment} from './createDeployment.js';
import {createWorkload, INVOICE_SUBJECT_PATTERN} from './workload.js';

test('two servers on one database', async context => {
  const deployment = await createDeployment(context);
  const servers = await Promise.all([deployment.startServer(), deployment.startServer()]);

  await context.test('store each write once when both receive it at once', async () => {
    const workload = await createWorkload(servers[0], 20);

    await Promise.all(workload.writes.flatMap(write => servers.map(write)));

    const counts = await workload.readCounts(servers[1]);
    assert.deepEqual(counts, {deductionCount: 20, invoiceCount: 20, noticeCount: 20});
  });

  await context.test('send the email of each of those invoices once', async () => {
    await deployment.waitForJobs('sendNoticeEmail');

    assert.equal(deployment.listEmails(INVOICE_SUBJECT_PATTERN).length, 20);
  });

  await context.test('send one reminder when both run the reminder job', async () => {
    const school = await createSchool(servers[0]);
    const {student, parent} = await createFamily(school);
    await createSession(school, [student], {startsAt: addHours(new Date().toISOString(), 12)});

    await enqueueJobs(deployment.databasePool, 'sendReminders', Array(10).fill({}));

    await deployment.waitForJobs('sendReminders');
    assert.equal((await listNotifications(parent, 'REMINDER')).length, 1);
  });

  await context.test('accept a sign-in code that the other one issued', async () => {
    const email = 'grace@example.com';
    await servers[0].anonymous.post('/auth/code', {email});
    await deployment.waitForJobs('sendSignInCode');
    const [{subject}] = deployment.listEmails(/is your Otterlane code$/);

    const {user} = await servers[1].anonymous.post('/auth/verify', {
      email,
      code: subject.slice(0, 6),
    });

    assert.equal(user.email, 'grace@example.com');
  });
});
