import {screen, waitFor} from '@testing-library/react-native';

import {
  createCoach,
  createSchool,
  createSession,
  createStudent,
} from '../../backend/test/support/fixtures';
import {limitStoredQueries} from '../src/offline/limitStoredQueries';
import {restartAppOffline, readStoredText, setOnline} from './support/offlineApp';
import {fillField, openTab, pressButton, pressControl} from './support/renderApp';
import {server} from './support/server';

describe('after a cold start with no network', () => {
  let school;

  beforeEach(async () => {
    school = await createSchool(server);
  });

  test('a lesson 7 days ahead opens from the calendar, though it was never viewed', async () => {
    await createSession(school, [await createStudent(school)], {
      startsAt: '2027-03-08T16:00:00+08:00',
    });
    await restartAppOffline(school.owner);
    await openTab('Calendar');
    await pressButton('Next week');

    await pressButton(/45 min/);

    expect(await screen.findByText('Monday 8 March')).toBeOnTheScreen();
  });

  test("a student's notes open from Students, though they were never viewed", async () => {
    await createStudent(school, {notes: 'Has asthma'});
    await restartAppOffline(school.owner);
    await openTab('Students');

    await pressButton(/Ava Lim/);

    expect(await screen.findByText('Has asthma')).toBeOnTheScreen();
  });

  test('a search finds a student in the cached list', async () => {
    await createStudent(school);
    await createStudent(school, {name: 'Ben Koh'});
    await restartAppOffline(school.owner);
    await openTab('Students');
    await screen.findByText('Ava Lim');

    await fillField('Search students', 'ben');

    await waitFor(() => expect(screen.queryByText('Ava Lim')).not.toBeOnTheScreen());
    expect(screen.getByText('Ben Koh')).toBeOnTheScreen();
  });

  test('the Owing filter applies to the cached list', async () => {
    await createStudent(school);
    await restartAppOffline(school.owner);
    await openTab('Students');

    await pressControl('radio', 'Owing');

    expect(await screen.findByText('Nobody owes lessons')).toBeOnTheScreen();
  });

  test('the Archived filter says that it needs a connection', async () => {
    await createStudent(school);
    await restartAppOffline(school.owner);
    await openTab('Students');

    await pressControl('radio', 'Archived');

    expect(await screen.findByText(/isn't saved on your phone yet/)).toBeOnTheScreen();
  });

  test('a lesson cannot be cancelled', async () => {
    await createSession(school, [await createStudent(school)]);

    await restartAppOffline(school.owner);

    expect(await screen.findByRole('button', {name: 'Cancelled'})).toBeDisabled();
  });

  test('a schedule cannot be saved, and the form says why', async () => {
    await restartAppOffline(school.owner);

    await pressButton('Add a schedule');

    await screen.findByText("You're offline. Reconnect to save.");
    expect(screen.getByRole('button', {name: 'Save schedule'})).toBeDisabled();
  });

  test('students are removed from storage once the permission to view them is gone', async () => {
    await createStudent(school);
    const coach = await createCoach(school, {permissions: {viewStudents: true}});
    const services = await restartAppOffline(coach);
    expect(readStoredText(services)).toContain('Ava Lim');
    await school.owner.patch(`/memberships/${coach.membership.id}`, {
      permissions: {viewStudents: false},
    });
    jest.setSystemTime(new Date('2027-03-01T09:02:00+08:00'));

    await setOnline(services, true);

    await waitFor(() => expect(readStoredText(services)).not.toContain('Ava Lim'));
  });
});

describe('limitStoredQueries', () => {
  const LARGE_DATA = 'x'.repeat(400 * 1024);

  function buildQuery(queryHash, {ageDays = 0, data = LARGE_DATA}) {
    return {queryHash, state: {data, dataUpdatedAt: Date.now() - ageDays * 24 * 60 * 60 * 1000}};
  }

  function listStoredHashes(queries, priorityHashes = []) {
    return limitStoredQueries(queries, priorityHashes).map(query => query.queryHash);
  }

  test('fills 1 MB with the priority queries, then the most recent', () => {
    const queries = [
      buildQuery('older', {ageDays: 2}),
      buildQuery('newer', {ageDays: 1}),
      buildQuery('priority', {ageDays: 3}),
    ];

    expect(listStoredHashes(queries, ['priority'])).toEqual(['priority', 'newer']);
  });

  test('measures bytes, not characters', () => {
    expect(listStoredHashes([buildQuery('names', {data: '测'.repeat(400 * 1024)})])).toEqual([]);
  });

  test('drops data that is more than 30 days old', () => {
    expect(listStoredHashes([buildQuery('old', {ageDays: 31})])).toEqual([]);
  });

  test('keeps the first four pages of a list', () => {
    const data = {pages: [1, 2, 3, 4, 5], pageParams: [null, 'b', 'c', 'd', 'e']};

    const [query] = limitStoredQueries([buildQuery('list', {data})], []);

    expect(query.state.data).toEqual({pages: [1, 2, 3, 4], pageParams: [null, 'b', 'c', 'd']});
  });
});
