import assert from 'node:assert/strict';
import {test} from 'node:test';

import {
  changeSession,
  createCoach,
  createPackage,
  createSchool,
  createSession,
  createStudent,
  markSession,
} from '../support/fixtures.js';
import {changeInvoice, createSentInvoice} from '../support/invoiceFixtures.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

function getReport(school, weekStart = '2027-03-01') {
  return school.owner.get(`${school.path}/reports/weekly?weekStart=${weekStart}`);
}

async function createMarkedSession(school, outcome, fields) {
  const session = await createSession(school, [await createStudent(school)], fields);
  return markSession(school.owner, session, outcome);
}

test('a week ends at midnight on Sunday in the business timezone', async () => {
  server.clock.setInstant('2027-01-04T00:30:00+08:00');
  const school = await createSchool(server);
  await createMarkedSession(school, 'ATTENDED', {startsAt: '2027-01-03T18:00:00+08:00'});
  await createMarkedSession(school, 'ATTENDED', {startsAt: '2027-01-04T07:00:00+08:00'});
  const items = [{description: 'Lessons', qty: 1, unitPriceCents: 20000}];
  const invoice = await createSentInvoice(school, await createStudent(school), {items});
  await changeInvoice(school.owner, invoice, 'mark-paid', {paymentMethod: 'PAYNOW'});

  const reports = [await getReport(school, '2026-12-28'), await getReport(school, '2027-01-04')];

  assert.deepEqual(
    reports.map(({sessionsCompleted, collectedCents}) => ({sessionsCompleted, collectedCents})),
    [
      {sessionsCompleted: 1, collectedCents: 0},
      {sessionsCompleted: 1, collectedCents: 20000},
    ],
  );
});

test('counts a no-show for each student of a group', async () => {
  const school = await createSchool(server);
  const students = [await createStudent(school), await createStudent(school)];
  await markSession(school.owner, await createSession(school, students), 'NO_SHOW');

  assert.equal((await getReport(school)).noShows, 2);
});

test('a student with two sessions is one active student', async () => {
  const school = await createSchool(server);
  const student = await createStudent(school);
  await createSession(school, [student]);
  await createSession(school, [student]);

  assert.equal((await getReport(school)).activeStudents, 1);
});

test('a student whose only session is cancelled is not active', async () => {
  const school = await createSchool(server);
  const session = await createSession(school, [await createStudent(school)]);
  await changeSession(school.owner, session, 'cancel', {reason: 'Lightning'});

  assert.equal((await getReport(school)).activeStudents, 0);
});

test('only a session that has ended counts as unmarked', async () => {
  const school = await createSchool(server);
  const student = await createStudent(school);
  await createSession(school, [student], {startsAt: '2027-03-01T07:00:00+08:00'});
  await createSession(school, [student], {startsAt: '2027-03-01T16:00:00+08:00'});

  assert.equal((await getReport(school)).sessionsUnmarked, 1);
});

test('invoiced revenue and discounts leave out a void invoice', async () => {
  const school = await createSchool(server);
  const student = await createStudent(school);
  const discount = {discountType: 'PERCENT', discountValue: 10};
  await createSentInvoice(school, student, discount);
  await changeInvoice(school.owner, await createSentInvoice(school, student, discount), 'void');

  const {invoicedCents, discountCents} = await getReport(school);

  assert.deepEqual([invoicedCents, discountCents], [7200, 800]);
});

test('counts the credits that expire within 14 days', async () => {
  const school = await createSchool(server);
  const student = await createStudent(school);
  await createPackage(school, student, {lessonsBought: 3, expiresOn: '2027-03-15'});
  await createPackage(school, student, {lessonsBought: 4, expiresOn: '2027-03-16'});

  assert.equal((await getReport(school)).expiringCredits, 3);
});

test('totals the sessions and minutes of each coach', async () => {
  const school = await createSchool(server);
  const coachMembershipId = (await createCoach(school)).membership.id;
  await createMarkedSession(school, 'ATTENDED', {coachMembershipId, durationMin: 60});
  await createMarkedSession(school, 'NO_SHOW', {coachMembershipId, durationMin: 30});
  await createMarkedSession(school, 'ATTENDED', {durationMin: 45});

  const {coaches} = await getReport(school);

  assert.deepEqual(
    coaches.map(coach => `${coach.name} ${coach.sessionCount} ${coach.minuteCount}`),
    ['Daniel Ong 2 90', 'Mei Tan 1 45'],
  );
});

test('a late mark corrects a report that was sent', async () => {
  const school = await createSchool(server);
  const session = await createSession(school, [await createStudent(school)]);
  server.clock.setInstant('2027-03-08T06:00:00+08:00');
  await server.runJob('sendWeeklyReports');

  await markSession(school.owner, session, 'ATTENDED');

  assert.equal((await getReport(school)).sessionsCompleted, 1);
});

test('refuses a weekStart that is not a Monday', async () => {
  const school = await createSchool(server);

  await assert.rejects(getReport(school, '2027-03-02'), {status: 400, fieldNames: ['weekStart']});
});
