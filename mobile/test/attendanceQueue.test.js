import {
  changeSession,
  createCoach,
  createPackage,
  createSchool,
  createSession,
  createStudent,
  getStudent,
  markSession,
} from '../../backend/test/support/fixtures';
import {apiClient} from '../src/api/client';
import {server} from './support/server';
import {setUpApiProxy} from './support/setUpApiProxy';
import {setUpAttendanceQueues} from './support/setUpAttendanceQueues';

const proxy = setUpApiProxy();
const openQueue = setUpAttendanceQueues(proxy);
let school;
let session;
let queue;

async function createPaidSession() {
  const student = await createStudent(school);
  await createPackage(school, student);
  return createSession(school, [student]);
}

function enqueueMark(markedSession, outcome, previousOutcome = null) {
  const marks = markedSession.studentIds.map(studentId => ({studentId, outcome, previousOutcome}));
  return queue.enqueueMarks(markedSession, 'Asia/Singapore', marks);
}

async function getBalance({students: [student]}) {
  return (await getStudent(school, student)).remainingCredits;
}

async function listOutcomes({id}) {
  return (await school.owner.get(`/sessions/${id}`)).students.map(student => student.outcome);
}

function moveSession(movedSession) {
  const move = {startsAt: '2027-03-01T18:00:00+08:00', scope: 'THIS_ONLY'};
  return changeSession(school.owner, movedSession, 'reschedule', move);
}

async function applyFirstConflict() {
  await queue.applyMarks(queue.entries[0].currentSession);
  await queue.replayEntries();
}

beforeEach(async () => {
  school = await createSchool(server);
  session = await createPaidSession();
  queue = openQueue(school.owner);
});

test('a moved session asks for review, while a lost response and a later mark deduct once', async () => {
  const sessions = [session, await createPaidSession(), await createPaidSession()];
  for (const queuedSession of sessions) {
    await enqueueMark(queuedSession, 'ATTENDED');
  }
  await moveSession(sessions[0]);
  proxy.chooseFault.mockImplementation(route => ({dropsResponse: route.includes(sessions[1].id)}));
  await queue.reconnect();
  proxy.chooseFault.mockReset();

  await queue.replayEntries();

  expect(queue.entries).toMatchObject([{session: {id: sessions[0].id}, status: 'CONFLICT'}]);
  expect(await Promise.all(sessions.map(getBalance))).toEqual([10, 9, 9]);
});

test('marks are stored under the format version and the user', async () => {
  await enqueueMark(session, 'ATTENDED');

  expect([...queue.storage.items.keys()]).toEqual([`attendanceQueue:v1:${school.owner.user.id}`]);
});

test('a mark that cannot be stored is refused and not sent', async () => {
  await queue.reconnect();
  jest.spyOn(queue.storage, 'setItem').mockRejectedValue(new Error('disk is full'));

  await expect(enqueueMark(session, 'ATTENDED')).rejects.toThrow('disk is full');

  await queue.replayEntries();
  expect(proxy.routes).toEqual([]);
});

test('stored marks replay in the order in which they were made', async () => {
  await enqueueMark(session, 'ATTENDED');
  await enqueueMark(session, 'NO_SHOW', 'ATTENDED');
  await enqueueMark(session, 'EXCUSED', 'NO_SHOW');
  queue.closeQueue();

  await openQueue(school.owner, queue.storage).reconnect();

  expect(await listOutcomes(session)).toEqual(['EXCUSED']);
});

test("another user's queue does not have the stored marks", async () => {
  await enqueueMark(session, 'ATTENDED');
  const otherQueue = openQueue(await createCoach(school), queue.storage);

  await otherQueue.reconnect();

  expect([otherQueue.entries, proxy.routes]).toEqual([[], []]);
});

test.each([500, 503, 429, 404])('a mark stays pending after a %i from a proxy', async status => {
  await enqueueMark(session, 'ATTENDED');
  proxy.chooseFault.mockReturnValue({status});

  await queue.reconnect();

  expect(queue).toMatchObject({entries: [{status: 'PENDING'}], isRetrying: true});
});

test('a mark stays pending after a timeout', async () => {
  await enqueueMark(session, 'ATTENDED');
  const timeoutSetting = jest.replaceProperty(apiClient.defaults, 'timeout', 100);
  proxy.chooseFault.mockReturnValue({delayResponse: () => new Promise(() => {})});

  await queue.reconnect();

  timeoutSetting.restore();
  expect(queue).toMatchObject({entries: [{status: 'PENDING'}], isRetrying: true});
});

test('a session that keeps failing with a 500 does not hold back the others', async () => {
  const otherSession = await createPaidSession();
  await enqueueMark(session, 'ATTENDED');
  await enqueueMark(otherSession, 'ATTENDED');
  proxy.chooseFault.mockImplementation(route => route.includes(session.id) && {status: 500});

  await queue.reconnect();

  expect(await getBalance(otherSession)).toBe(9);
});

test("applying a conflict saves the last of the session's held-back marks", async () => {
  await enqueueMark(session, 'ATTENDED');
  await enqueueMark(session, 'NO_SHOW', 'ATTENDED');
  await markSession(school.owner, session, 'EXCUSED');
  await queue.reconnect();

  await applyFirstConflict();

  expect(await listOutcomes(session)).toEqual(['NO_SHOW']);
});

test('applying a conflict leaves out a student who was removed meanwhile', async () => {
  const ben = await createStudent(school, {name: 'Ben Koh'});
  const groupSession = await createSession(school, [session.students[0], ben]);
  await enqueueMark(groupSession, 'ATTENDED');
  await changeSession(school.owner, groupSession, 'remove-student', {
    studentId: ben.id,
    scope: 'THIS_ONLY',
  });
  await queue.reconnect();

  await applyFirstConflict();

  expect(await listOutcomes(groupSession)).toEqual(['ATTENDED']);
});

test('a mark that was undone needs no review when its session has moved', async () => {
  await enqueueMark(session, 'ATTENDED');
  await enqueueMark(session, null, 'ATTENDED');
  await moveSession(session);

  await queue.reconnect();

  expect(queue.entries).toEqual([]);
});
