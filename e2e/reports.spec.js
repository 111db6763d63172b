import {
  changeSession,
  createSeries,
  createStudent,
  listSessions,
  markSession,
} from '../backend/test/support/fixtures.js';
import {changeInvoice, createSentInvoice} from '../backend/test/support/invoiceFixtures.js';
import {expect, test} from './support/test.js';

test("Monday's report has 5 lessons held, 1 cancelled and S$200 collected", async ({
  app,
  page,
  school,
  server,
}) => {
  const student = await createStudent(school);
  await createSeries(school, [student], {weekdays: [1, 2, 3, 4, 5, 6], occurrences: 6});
  const [cancelledSession, ...heldSessions] = await listSessions(school);
  await changeSession(school.owner, cancelledSession, 'cancel', {reason: 'Lightning'});
  await Promise.all(heldSessions.map(session => markSession(school.owner, session, 'ATTENDED')));
  const items = [{description: 'Lessons', qty: 5, unitPriceCents: 4000}];
  const invoice = await createSentInvoice(school, student, {items});
  await changeInvoice(school.owner, invoice, 'mark-paid', {paymentMethod: 'PAYNOW'});
  server.clock.setInstant('2027-03-08T06:00:00+08:00');
  await server.runJob('sendWeeklyReports');

  await app.launch(school.owner);
  await app.tapButton(/^Inbox/);
  await app.tapButton(/report for 1 – 7 Mar 2027/);

  await expect(page.getByLabel('Lessons held: 5')).toBeVisible();
  await expect(page.getByLabel('Cancelled: 1')).toBeVisible();
  await expect(page.getByLabel('Collected: S$200.00')).toBeVisible();
});
