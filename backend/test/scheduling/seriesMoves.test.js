import assert from 'node:assert/strict';
import {test} from 'node:test';

import {createClosure, listActiveDates, removeClosure} from '../support/cancellationFixtures.js';
import {moveSession} from '../support/familyFixtures.js';
import {createSchool, createSeries, createStudent, listSessions} from '../support/fixtures.js';
import {listStartTimes} from '../support/listStartTimes.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

test('a series move leaves a postponed session on its date', async () => {
  const school = await createSchool(server);
  await createSeries(school, [await createStudent(school)], {weekdays: [1], occurrences: 4});
  const [first, , third] = await listSessions(school);
  const makeUp = await moveSession(school, first, '2027-03-29T16:00:00+08:00');
  await moveSession(school, makeUp, '2027-03-29T17:00:00+08:00', {scope: 'THIS_AND_FOLLOWING'});
  server.clock.setInstant('2027-03-10T09:00:00+08:00');

  await moveSession(school, third, '2027-03-15T17:00:00+08:00', {scope: 'THIS_AND_FOLLOWING'});

  assert.equal(
    (await school.owner.get(`/sessions/${first.id}`)).startsAt,
    '2027-03-29T09:00:00.000Z',
  );
});

test('a second series move from a postponed session keeps the later dates', async () => {
  const school = await createSchool(server);
  await createSeries(school, [await createStudent(school)], {weekdays: [1], occurrences: 4});
  const [first] = await listSessions(school);
  const postponed = await moveSession(school, first, '2027-03-09T16:00:00+08:00');
  const scope = 'THIS_AND_FOLLOWING';
  const moved = await moveSession(school, postponed, '2027-03-09T17:00:00+08:00', {scope});

  await moveSession(school, moved, '2027-03-09T18:00:00+08:00', {scope});

  assert.deepEqual(await listActiveDates(school), ['8 Mar', '9 Mar', '16 Mar', '23 Mar']);
});

test('a series move puts no session on a closed date', async () => {
  const school = await createSchool(server);
  await createClosure(school, {name: 'Good Friday', startDate: '2027-03-26'});
  await createSeries(school, [await createStudent(school)], {weekdays: [1], occurrences: null});
  const [first] = await listSessions(school);

  await moveSession(school, first, '2027-03-05T16:00:00+08:00', {scope: 'THIS_AND_FOLLOWING'});

  assert.deepEqual(await listActiveDates(school, {to: '2027-03-31'}), [
    '5 Mar',
    '12 Mar',
    '19 Mar',
  ]);
});

test('a moved series skips the fifth occurrence of its new weekday', async () => {
  const school = await createSchool(server);
  await createSeries(school, [await createStudent(school)], {
    weekdays: [1],
    occurrences: null,
    skipFifthWeek: true,
  });
  const [first] = await listSessions(school);

  await moveSession(school, first, '2027-03-04T16:00:00+08:00', {scope: 'THIS_AND_FOLLOWING'});

  const dates = await listActiveDates(school, {from: '2027-04-01', to: '2027-04-30'});
  assert.deepEqual(dates, ['1 Apr', '8 Apr', '15 Apr', '22 Apr']);
});

test('a series move generates the date that a closure no longer covers', async () => {
  const school = await createSchool(server);
  await createClosure(school, {startDate: '2027-03-08'});
  await createSeries(school, [await createStudent(school)], {weekdays: [1], occurrences: null});
  const [first] = await listSessions(school);

  await moveSession(school, first, '2027-03-02T16:00:00+08:00', {scope: 'THIS_AND_FOLLOWING'});
  await server.runJob('extendSeries');

  assert.deepEqual(await listActiveDates(school, {to: '2027-03-17'}), ['2 Mar', '9 Mar', '16 Mar']);
});

test('a session that a closure gives back follows its moved series', async () => {
  const school = await createSchool(server);
  await createSeries(school, [await createStudent(school)], {weekdays: [1], occurrences: null});
  const closure = await createClosure(school, {startDate: '2027-03-08', endDate: '2027-03-14'});
  const [first] = await listSessions(school);
  await moveSession(school, first, '2027-03-02T17:00:00+08:00', {scope: 'THIS_AND_FOLLOWING'});

  await removeClosure(school, closure);

  assert.deepEqual(await listStartTimes(school, {from: '2027-03-08', to: '2027-03-14'}), [
    'Tue 9 Mar, 5:00 pm',
  ]);
});
