import assert from 'node:assert/strict';
import {test} from 'node:test';

import {createSchool, createStudent, getStudent} from '../support/fixtures.js';
import {changeInvoice, createDraft, sellPackage} from '../support/invoiceFixtures.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();
const school = await createSchool(server);

/** Sells 2 lessons that expire on 31 March, and renews them unused at `instant`. */
async function getRenewalExpiry(instant) {
  const student = await createStudent(school);
  const {creditPackage} = await sellPackage(school, student, {lessonCount: 2, validityDays: 30});
  server.clock.setInstant(instant);
  await school.owner.post(`${school.path}/renewals`, {
    renewals: [{studentId: student.id, renewedFromPackageId: creditPackage.id}],
  });
  return (await getStudent(school, student)).packages.at(-1).expiresOn;
}

test("an early renewal's validity starts a week later for each lesson left", async () => {
  assert.equal(await getRenewalExpiry('2027-03-08T09:00:00+08:00'), '2027-04-21');
});

test("a renewal's validity starts no later than the previous package's expiry", async () => {
  assert.equal(await getRenewalExpiry('2027-03-29T09:00:00+08:00'), '2027-04-30');
});

test('the renewal of an expired package is valid from today', async () => {
  assert.equal(await getRenewalExpiry('2027-04-10T09:00:00+08:00'), '2027-05-10');
});

test('a draft that is sent after its due date keeps its payment term', async () => {
  const draft = await createDraft(school, await createStudent(school), {dueDate: '2027-03-08'});
  server.clock.setInstant('2027-03-11T09:00:00+08:00');

  const {dueDate} = await changeInvoice(school.owner, draft, 'send');

  assert.equal(dueDate, '2027-03-18');
});
