import assert from 'node:assert/strict';
import {test} from 'node:test';

import fc from 'fast-check';

import {assertCreditInvariants} from '../support/assertCreditInvariants.js';
import {
  changeSession,
  createPackage,
  createSchool,
  createSession,
  createStudent,
  getStudent,
  listSessions,
  markSession,
} from '../support/fixtures.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

const SEED = 20270301;
const STUDENT_COUNT = 4;
const SESSION_DATES = [
  '2027-03-01',
  '2027-03-08',
  '2027-03-15',
  '2027-03-22',
  '2027-03-29',
  '2027-04-05',
];

const sessionIndex = fc.nat(SESSION_DATES.length - 1);
const operationArbitrary = fc.oneof(
  {
    weight: 6,
    arbitrary: fc.record({
      type: fc.constant('MARK'),
      sessionIndex,
      outcome: fc.constantFrom('ATTENDED', 'ATTENDED', 'NO_SHOW', 'EXCUSED', null),
    }),
  },
  fc.record({type: fc.constant('TOGGLE_CANCELLATION'), sessionIndex}),
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constant('ADD_PACKAGE'),
      studentIndex: fc.nat(STUDENT_COUNT - 1),
      lessonsBought: fc.integer({min: 1, max: 2}),
      expiresOn: fc.constantFrom(null, ...SESSION_DATES),
    }),
  },
);

// Each session leaves out one student, so that every two rosters overlap.
async function createScenario() {
  const school = await createSchool(server);
  const students = await Promise.all(
    Array.from({length: STUDENT_COUNT}, () => createStudent(school)),
  );
  const sessions = await Promise.all(
    SESSION_DATES.map((date, index) =>
      createSession(school, students.toSpliced(index % STUDENT_COUNT, 1), {
        startsAt: `${date}T16:00:00+08:00`,
      }),
    ),
  );
  return {school, students, sessions};
}

async function applyOperation({school, students, sessions}, operation) {
  if (operation.type === 'ADD_PACKAGE') {
    const {studentIndex, lessonsBought, expiresOn} = operation;
    return createPackage(school, students[studentIndex], {lessonsBought, expiresOn});
  }
  const session = await school.owner.get(`/sessions/${sessions[operation.sessionIndex].id}`);
  if (operation.type === 'MARK') {
    return markSession(school.owner, session, operation.outcome);
  }
  return session.status === 'CANCELLED'
    ? changeSession(school.owner, session, 'restore')
    : changeSession(school.owner, session, 'cancel', {reason: 'Rain', discardMarks: true});
}

// A 409 is a correct refusal. A deadlock would be a 500.
async function applyOperations(scenario, operations) {
  for (const operation of operations) {
    await applyOperation(scenario, operation).catch(error => assert.equal(error.status, 409));
  }
}

async function assertBalances({school, students}) {
  const rosterEntries = (await listSessions(school)).flatMap(session => session.students);
  for (const student of students) {
    const {packages, remainingCredits, owedLessons} = await getStudent(school, student);
    const boughtCount = packages.reduce((sum, {lessonsBought}) => sum + lessonsBought, 0);
    const chargedCount = rosterEntries.filter(
      ({id, outcome}) => id === student.id && ['ATTENDED', 'NO_SHOW'].includes(outcome),
    ).length;
    assert.equal(remainingCredits - owedLessons, boughtCount - chargedCount);
  }
  await assertCreditInvariants(server.databasePool);
}

test('any sequence of marks, cancellations and packages leaves every balance right', async () => {
  const operationsArbitrary = fc.array(operationArbitrary, {minLength: 20, maxLength: 40});

  const property = fc.asyncProperty(operationsArbitrary, async operations => {
    const scenario = await createScenario();
    await applyOperations(scenario, operations);
    await assertBalances(scenario);
  });

  await fc.assert(property, {seed: SEED, numRuns: 20});
});

test('50 concurrent writers leave every balance right without a deadlock', async () => {
  const scenario = await createScenario();
  const operationsArbitrary = fc.array(operationArbitrary, {minLength: 10, maxLength: 10});
  const operationLists = fc.sample(operationsArbitrary, {seed: SEED, numRuns: 50});

  await Promise.all(operationLists.map(operations => applyOperations(scenario, operations)));

  await assertBalances(scenario);
});
