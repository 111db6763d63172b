import assert from 'node:assert/strict';
import {beforeEach, test} from 'node:test';

import {
  createFamily,
  createPackage,
  createSchool,
  createSeries,
  createSession,
  listNotifications,
  listSessions,
  markSession,
} from '../support/fixtures.js';
import {changeInvoice, createDraft, createSentInvoice} from '../support/invoiceFixtures.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();
let school;
let student;
let parent;

beforeEach(async () => {
  school = await createSchool(server);
  ({student, parent} = await createFamily(school));
});

/** `date` and `time` are in Singapore. */
function runAlertJob(date, time = '09:00') {
  server.clock.setInstant(`${date}T${time}:00+08:00`);
  return server.runJob('sendBillingAlerts');
}

async function countAlerts(type) {
  return (await listNotifications(parent, type)).length;
}

async function attendSession() {
  return markSession(school.owner, await createSession(school, [student]), 'ATTENDED');
}

test('a parent is told once when one credit is left', async () => {
  await createPackage(school, student, {lessonsBought: 2});
  await attendSession();

  await runAlertJob('2027-03-02');
  await runAlertJob('2027-03-03');

  const alerts = await listNotifications(parent, 'LOW_CREDITS');
  assert.deepEqual(
    alerts.map(alert => alert.payload.title),
    ['1 lesson left for Ava Lim at Test Swim'],
  );
});

test('the last credit of one package gives no alert while another has credits', async () => {
  await createPackage(school, student, {lessonsBought: 2});
  await createPackage(school, student, {lessonsBought: 4});
  await attendSession();

  await runAlertJob('2027-03-02');

  assert.equal(await countAlerts('LOW_CREDITS'), 0);
});

test('the last credit of the next package gives another alert', async () => {
  await createPackage(school, student, {lessonsBought: 2});
  await attendSession();
  await runAlertJob('2027-03-02');
  await createPackage(school, student, {lessonsBought: 2});
  await attendSession();
  await attendSession();

  await runAlertJob('2027-03-03');

  assert.equal(await countAlerts('LOW_CREDITS'), 2);
});

test('a package that owed lessons reduce to one credit gives no alert', async () => {
  await attendSession();
  server.clock.setInstant('2027-03-01T18:00:00+08:00');
  await createPackage(school, student, {lessonsBought: 2});

  await runAlertJob('2027-03-02');

  assert.equal(await countAlerts('LOW_CREDITS'), 0);
});

test('buying a single lesson gives no alert', async () => {
  await createPackage(school, student, {lessonsBought: 1});

  await runAlertJob('2027-03-02');

  assert.equal(await countAlerts('LOW_CREDITS'), 0);
});

test('a parent is told once, 7 days before unused credits expire', async () => {
  await createPackage(school, student, {lessonsBought: 4, expiresOn: '2027-03-31'});
  await attendSession();

  for (const date of ['2027-03-23', '2027-03-24', '2027-03-25']) {
    await runAlertJob(date);
  }

  const alerts = await listNotifications(parent, 'CREDITS_EXPIRING');
  assert.deepEqual(
    alerts.map(alert => [alert.createdAt, alert.payload.body]),
    [['2027-03-24T01:00:00.000Z', '3 unused lessons will expire on 31 Mar 2027.']],
  );
});

test('a used-up package gives no expiry alert', async () => {
  await createPackage(school, student, {lessonsBought: 1, expiresOn: '2027-03-31'});
  await attendSession();

  await runAlertJob('2027-03-24');

  assert.equal(await countAlerts('CREDITS_EXPIRING'), 0);
});

test('a parent is told once of an overdue invoice, at 09:00 after its due date', async () => {
  const invoice = await createSentInvoice(school, student, {dueDate: '2027-03-31'});

  await runAlertJob('2027-03-31', '19:00');
  await runAlertJob('2027-04-01', '08:59');
  await runAlertJob('2027-04-01', '09:00');
  await runAlertJob('2027-04-02', '09:00');

  const alerts = await listNotifications(parent, 'INVOICE_OVERDUE');
  assert.deepEqual(
    alerts.map(alert => [alert.createdAt, alert.payload.invoiceId]),
    [['2027-04-01T01:00:00.000Z', invoice.id]],
  );
});

test('an invoice whose payment is claimed is not overdue', async () => {
  await changeInvoice(parent, await createSentInvoice(school, student), 'claim-payment');

  await runAlertJob('2027-04-01');

  assert.equal(await countAlerts('INVOICE_OVERDUE'), 0);
});

test('a draft is not overdue', async () => {
  await createDraft(school, student);

  await runAlertJob('2027-04-01');

  assert.equal(await countAlerts('INVOICE_OVERDUE'), 0);
});

test('no alert is sent at 21:00 in the business timezone', async () => {
  await school.owner.patch(school.path, {timezone: 'America/New_York'});
  await createSentInvoice(school, student);

  await runAlertJob('2027-04-05', '09:00');

  assert.equal(await countAlerts('INVOICE_OVERDUE'), 0);
});

test('a free extra lesson does not suppress the last-lesson notice', async () => {
  const school = await createSchool(server);
  const {student, parent} = await createFamily(school);
  await createPackage(school, student, {lessonsBought: 2});
  await createPackage(school, student, {lessonsBought: 1});
  await createSeries(school, [student], {occurrences: 2});
  for (const session of await listSessions(school)) {
    await markSession(school.owner, session, 'ATTENDED');
  }

  await server.runJob('sendBillingAlerts');

  assert.equal((await listNotifications(parent, 'LOW_CREDITS')).length, 1);
});
