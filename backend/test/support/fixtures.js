// Test data, created through the API. The backend, screen and end-to-end tests share these.
import {randomUUID} from 'node:crypto';

/** A Monday morning in Singapore. */
export const TEST_START_INSTANT = '2027-03-01T09:00:00+08:00';

export function createUniqueEmail(prefix = 'user') {
  return `${prefix}.${randomUUID().slice(0, 8)}@example.com`;
}

/** Signs in and sets a name. Returns an API client that also has the `user`. */
export async function createUser(server, {name = 'Grace Lim', email = createUniqueEmail()} = {}) {
  const client = await server.signIn(email);
  return {...client, user: await client.patch('/me', {name})};
}

/** `school.path` is the business's API path, and `school.owner` is the Owner's client. */
export async function createSchool(server, fields) {
  const owner = await createUser(server, {name: 'Mei Tan'});
  const business = await owner.post('/businesses', {
    name: 'Test Swim',
    payNowType: 'UEN',
    payNowProxy: '200000000A',
    timezone: 'Asia/Singapore',
    ...fields,
  });
  const [membership] = (await owner.get('/me')).memberships;
  return {server, business, path: `/businesses/${business.id}`, owner: {...owner, membership}};
}

/** Returns an active coach's client, with their `user` and `membership`. */
export async function createCoach(school, {name = 'Daniel Ong', permissions = {}} = {}) {
  const email = createUniqueEmail('coach');
  const membership = await school.owner.post(`${school.path}/memberships`, {email, permissions});
  return {...(await createUser(school.server, {name, email})), membership};
}

export function createStudent(school, fields) {
  return school.owner.post(`${school.path}/students`, {name: 'Ava Lim', ...fields});
}

/** Returns a `student` and the client of their linked `parent`. */
export async function createFamily(school, studentFields) {
  const email = createUniqueEmail('parent');
  const student = await createStudent(school, {parentEmail: email, ...studentFields});
  return {student, parent: await createUser(school.server, {email})};
}

export function createPackage(school, student, fields) {
  return school.owner.post(`/students/${student.id}/packages`, {lessonsBought: 10, ...fields});
}

export function buildLessonInput(school, students) {
  return {
    studentIds: students.map(student => student.id),
    coachMembershipId: school.owner.membership.id,
    location: 'Bishan Pool',
    durationMin: 45,
  };
}

/** By default, Monday 1 March 2027 at 16:00. */
export function createSession(school, students, fields) {
  return school.owner.post(`${school.path}/sessions`, {
    ...buildLessonInput(school, students),
    startsAt: '2027-03-01T16:00:00+08:00',
    ...fields,
  });
}

/** By default, eight sessions on Mondays and Wednesdays at 16:00 from 1 March 2027. */
export function createSeries(school, students, fields) {
  return school.owner.post(`${school.path}/series`, {
    ...buildLessonInput(school, students),
    weekdays: [1, 3],
    startTime: '16:00',
    startDate: '2027-03-01',
    occurrences: 8,
    ...fields,
  });
}

export async function listSessions(school, {from = '2027-03-01', to = '2027-06-28'} = {}) {
  return (await school.owner.get(`${school.path}/sessions?from=${from}&to=${to}`)).items;
}

/** Gives every student of `session`, as last read, the same outcome. */
export function markSession(client, session, outcome) {
  const marks = session.students.map(student => ({
    studentId: student.id,
    outcome,
    previousOutcome: student.outcome,
  }));
  return client.post(`/sessions/${session.id}/attendance`, {version: session.version, marks});
}

/** Posts to one of a session's action routes, such as `cancel`, with its version. */
export function changeSession(client, session, action, fields) {
  return client.post(`/sessions/${session.id}/${action}`, {version: session.version, ...fields});
}

export function getStudent(school, student) {
  return school.owner.get(`/students/${student.id}`);
}

export async function listNotifications(client, type) {
  const {items} = await client.get('/notifications?limit=200');
  return items.filter(notification => notification.type === type);
}
