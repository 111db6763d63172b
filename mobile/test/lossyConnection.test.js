import fc from 'fast-check';

import {
  createPackage,
  createSchool,
  createSeries,
  createStudent,
  getStudent,
  listSessions,
} from '../../backend/test/support/fixtures';
import {server} from './support/server';
import {setUpApiProxy} from './support/setUpApiProxy';
import {setUpAttendanceQueues} from './support/setUpAttendanceQueues';

const SEED = 20270301;
const MARK_COUNT = 500;
const MARKS_PER_RESTART = 50;
const SESSION_COUNT = 20;
const STUDENT_COUNT = 8;
const LESSONS_BOUGHT = 10;

const proxy = setUpApiProxy();
const openQueue = setUpAttendanceQueues(proxy);

const markArbitrary = fc.record({
  sessionIndex: fc.nat(SESSION_COUNT - 1),
  studentIndex: fc.nat(STUDENT_COUNT - 1),
  outcome: fc.constantFrom('ATTENDED', 'NO_SHOW', 'EXCUSED', null),
});
const faultArbitrary = fc.constantFrom(
  {},
  {},
  {},
  {},
  {dropsRequest: true},
  {dropsResponse: true},
  {status: 503},
);

function sampleValues(arbitrary, count) {
  return fc.sample(arbitrary, {seed: SEED, numRuns: count, unbiased: true});
}

async function createGroupSessions(school) {
  const students = [];
  for (let index = 0; index < STUDENT_COUNT; index += 1) {
    students.push(await createStudent(school, {name: `Student ${index}`}));
    await createPackage(school, students[index], {lessonsBought: LESSONS_BOUGHT});
  }
  await createSeries(school, students, {occurrences: SESSION_COUNT});
  return {students, sessions: await listSessions(school)};
}

function calculateBalance(outcomes) {
  const usedCount = outcomes.filter(outcome => ['ATTENDED', 'NO_SHOW'].includes(outcome)).length;
  return {
    remainingCredits: Math.max(0, LESSONS_BOUGHT - usedCount),
    owedLessons: Math.max(0, usedCount - LESSONS_BOUGHT),
  };
}

test('500 marks, with dropped requests, dropped responses and restarts, give exact balances', async () => {
  const school = await createSchool(server);
  const {students, sessions} = await createGroupSessions(school);
  const expectedOutcomes = sessions.map(() => students.map(() => null));
  const faults = sampleValues(faultArbitrary, 4 * MARK_COUNT);
  proxy.chooseFault.mockImplementation(() => faults.shift());
  let queue = openQueue(school.owner);

  for (const [index, mark] of sampleValues(markArbitrary, MARK_COUNT).entries()) {
    const {sessionIndex, studentIndex, outcome} = mark;
    const previousOutcome = expectedOutcomes[sessionIndex][studentIndex];
    expectedOutcomes[sessionIndex][studentIndex] = outcome;
    const marks = [{studentId: students[studentIndex].id, outcome, previousOutcome}];
    await queue.enqueueMarks(sessions[sessionIndex], 'Asia/Singapore', marks);
    if (index % MARKS_PER_RESTART === 0) {
      await queue.replayEntries();
      queue.closeQueue();
      queue = openQueue(school.owner, queue.storage);
      await queue.reconnect();
    }
  }
  while (queue.entries[0]?.status === 'PENDING') {
    await queue.replayEntries();
  }

  const savedSessions = await listSessions(school);
  expect(queue.entries).toEqual([]);
  expect(proxy.routes.length).toBeGreaterThan(750);
  expect(savedSessions.map(session => session.students.map(({outcome}) => outcome))).toEqual(
    expectedOutcomes,
  );
  expect(await Promise.all(students.map(student => getStudent(school, student)))).toMatchObject(
    students.map((student, index) => calculateBalance(expectedOutcomes.map(row => row[index]))),
  );
});
