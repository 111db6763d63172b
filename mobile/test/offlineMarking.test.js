import {act, screen, waitFor} from '@testing-library/react-native';

import {
  changeSession,
  createCoach,
  createPackage,
  createSchool,
  createSession,
  createStudent,
  markSession,
} from '../../backend/test/support/fixtures';
import {queryClient} from '../src/api/queryClient';
import * as attendanceHook from '../src/hooks/useAttendance';
import {createFakeServices} from './support/createFakeServices';
import {restartAppOffline, readStoredText, setOnline, waitForPrefetch} from './support/offlineApp';
import {openTab, pressButton, renderApp} from './support/renderApp';
import {server} from './support/server';
import {setUpApiProxy} from './support/setUpApiProxy';

const proxy = setUpApiProxy();
let school;
let student;

beforeEach(async () => {
  school = await createSchool(server);
  student = await createStudent(school);
  await createPackage(school, student);
});

afterEach(() => jest.restoreAllMocks());

async function renderBehindProxy() {
  const services = {...createFakeServices(school.owner.token), apiUrl: proxy.url};
  await renderApp(null, services);
  await screen.findAllByText('10 left');
  await waitForPrefetch(services);
}

async function markOffline(client) {
  const services = await restartAppOffline(client);
  await pressButton('Attended');
  await screen.findByText('Pending');
  return services;
}

async function markAsCoachOffline() {
  const coach = await createCoach(school);
  const session = await createSession(school, [student], {coachMembershipId: coach.membership.id});
  return {coach, session, services: await markOffline(coach)};
}

async function startSignOut() {
  await openTab('More');
  await pressButton(/My settings/);
  await pressButton('Sign out');
}

test('a mark renders only its own card and the cards that show the changed balance', async () => {
  const ben = await createStudent(school, {name: 'Ben Koh'});
  await createSession(school, [student], {location: 'Marked'});
  await createSession(school, [ben], {
    location: 'Unrelated',
    startsAt: '2027-03-01T17:00:00+08:00',
  });
  await createSession(school, [student], {
    location: 'Same student',
    startsAt: '2027-03-01T18:00:00+08:00',
  });
  await renderBehindProxy();
  // A card calls useAttendance(session) once per render.
  const hookSpy = jest.spyOn(attendanceHook, 'useAttendance');

  await pressButton('Attended');

  await waitFor(() => expect(screen.getAllByText('9 left')).toHaveLength(2));
  const renderedLocations = new Set(hookSpy.mock.calls.map(([session]) => session.location));
  expect(renderedLocations).toEqual(new Set(['Marked', 'Same student']));
});

test('a mark reloads no list of lessons or students', async () => {
  const session = await createSession(school, [student]);
  await renderBehindProxy();
  proxy.routes = [];

  await pressButton('Attended');

  await screen.findByText('9 left');
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  expect(proxy.routes.filter(route => /sessions|students/.test(route))).toEqual([
    `POST /sessions/${session.id}/attendance`,
  ]);
});

test('a list that was read before a mark, and arrives after it, does not hide the mark', async () => {
  await createSession(school, [student]);
  await renderBehindProxy();
  const releaseFunctions = [];
  const delayResponse = () => new Promise(resolve => releaseFunctions.push(resolve));
  proxy.chooseFault.mockImplementation(route => route.endsWith('/sessions') && {delayResponse});
  await act(async () => void queryClient.refetchQueries({type: 'active'}));
  await waitFor(() => expect(releaseFunctions).not.toEqual([]));
  proxy.chooseFault.mockReset();
  await pressButton('Attended');
  await screen.findByText('9 left');

  releaseFunctions.forEach(releaseResponse => releaseResponse());

  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  expect(screen.getByText('9 left')).toBeOnTheScreen();
});

test('a mark that fails on a poor connection is sent again without a tap', async () => {
  await createSession(school, [student]);
  await renderBehindProxy();
  proxy.chooseFault.mockReturnValue({dropsResponse: true});
  await pressButton('Attended');
  await screen.findByText(/^Can't connect/);

  proxy.chooseFault.mockReset();

  expect(await screen.findByText('9 left')).toBeOnTheScreen();
});

test("discarding a reviewed mark keeps the other person's outcome", async () => {
  const session = await createSession(school, [student]);
  const services = await markOffline(school.owner);
  await markSession(school.owner, session, 'EXCUSED');
  await setOnline(services, true);
  await screen.findByText('Already marked Excused');

  await pressButton('Discard my mark');

  expect(await screen.findByText('Excused')).toBeOnTheScreen();
});

test('a mark on a cancelled lesson cannot be applied', async () => {
  const session = await createSession(school, [student]);
  const services = await markOffline(school.owner);
  await changeSession(school.owner, session, 'cancel', {reason: 'Lightning'});

  await setOnline(services, true);

  await screen.findByText('Cancelled: Lightning');
  expect(screen.queryByText('Apply my mark')).toBeNull();
});

test('a deactivated coach is told which marks were not saved', async () => {
  const {coach, services} = await markAsCoachOffline();
  await school.owner.post(`/memberships/${coach.membership.id}/deactivate`, {});

  await setOnline(services, true);

  expect(await screen.findByLabelText("1 mark wasn't saved")).toHaveTextContent(
    /Mon 1 Mar, 4:00 pm.*You no longer have access to this business.*Ava Lim.*Attended/,
  );
});

test('a lesson that went to another coach leaves Home when its mark is refused', async () => {
  const {session, services} = await markAsCoachOffline();
  const assignment = {coachMembershipId: school.owner.membership.id, scope: 'THIS_ONLY'};
  await changeSession(school.owner, session, 'assign-coach', assignment);
  await setOnline(services, true);

  await pressButton('Got it');

  expect(await screen.findByText('No lessons today')).toBeOnTheScreen();
});

test('signing out with a pending mark warns first', async () => {
  await createSession(school, [student]);
  await markOffline(school.owner);

  await startSignOut();

  expect(await screen.findByText("1 mark hasn't synced")).toBeOnTheScreen();
});

test('signing out leaves no lesson or mark in storage', async () => {
  await createSession(school, [student]);
  const services = await markOffline(school.owner);
  await startSignOut();

  await pressButton('Sign out anyway');

  await screen.findByText('Email me a code');
  expect(readStoredText(services)).not.toContain('Ava Lim');
});
