import assert from 'node:assert/strict';
import {test} from 'node:test';

import {createPackage, createSchool, createStudent, getStudent} from '../support/fixtures.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

async function getBalanceAt(instant, serverTimezone) {
  process.env.TZ = serverTimezone;
  const school = await createSchool(server);
  const student = await createStudent(school);
  await createPackage(school, student, {expiresOn: '2027-03-31'});
  server.clock.setInstant(instant);
  const {remainingCredits, earliestExpiry} = await getStudent(school, student);
  return {remainingCredits, earliestExpiry};
}

for (const serverTimezone of ['Asia/Singapore', 'UTC']) {
  test(`credits count at 23:58 on the expiry date with TZ=${serverTimezone}`, async () => {
    const balance = await getBalanceAt('2027-03-31T23:58:00+08:00', serverTimezone);

    assert.deepEqual(balance, {remainingCredits: 10, earliestExpiry: '2027-03-31'});
  });

  test(`credits do not count at 00:00 on the next day with TZ=${serverTimezone}`, async () => {
    const balance = await getBalanceAt('2027-04-01T00:00:00+08:00', serverTimezone);

    assert.deepEqual(balance, {remainingCredits: 0, earliestExpiry: null});
  });
}
