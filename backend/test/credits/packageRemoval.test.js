import assert from 'node:assert/strict';
import {test} from 'node:test';

import {
  createPackage,
  createSchool,
  createSession,
  createStudent,
  getStudent,
  markSession,
} from '../support/fixtures.js';
import {sellPackage} from '../support/invoiceFixtures.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const school = await createSchool(await setUpTestServer());

test('the used lesson of a removed package moves to another package', async () => {
  const student = await createStudent(school);
  const {id} = await createPackage(school, student, {expiresOn: '2027-03-31'});
  await createPackage(school, student, {lessonsBought: 4});
  await markSession(school.owner, await createSession(school, [student]), 'ATTENDED');

  await school.owner.delete(`/packages/${id}`);

  assert.equal((await getStudent(school, student)).remainingCredits, 3);
});

test('a sold package is removed only by voiding its invoice', async () => {
  const {creditPackage} = await sellPackage(school, await createStudent(school));

  await assert.rejects(school.owner.delete(`/packages/${creditPackage.id}`), {
    code: 'PACKAGE_INVOICED',
  });
});
