import assert from 'node:assert/strict';
import {test} from 'node:test';

import {
  createCoach,
  createSchool,
  createSeries,
  createSession,
  createStudent,
  listNotifications,
} from '../support/fixtures.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const school = await createSchool(await setUpTestServer());

async function listAddedTitles(client) {
  return (await listNotifications(client, 'STUDENT_ADDED')).map(({payload}) => payload.title);
}

test('a new series gives its coach one notice', async () => {
  const coach = await createCoach(school);

  await createSeries(school, [await createStudent(school)], {
    coachMembershipId: coach.membership.id,
  });

  assert.deepEqual(await listAddedTitles(coach), ['8 lessons added for Ava Lim at Test Swim']);
});

test('a session that is entered afterwards sends no notice', async () => {
  const coach = await createCoach(school);

  await createSession(school, [await createStudent(school)], {
    coachMembershipId: coach.membership.id,
    startsAt: '2027-02-27T16:00:00+08:00',
  });

  assert.deepEqual(await listAddedTitles(coach), []);
});
