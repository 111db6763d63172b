import assert from 'node:assert/strict';
import {test} from 'node:test';

import fc from 'fast-check';

import {
  applySubstituteOverrides,
  proposeSubstitutes,
  rankCandidates,
} from '../src/coachAvailability.js';
import {groupByKey} from '../src/collections.js';
import {addHours} from '../src/dates.js';

function buildSession(startHour, fields) {
  const startsAt = addHours('2027-03-01T00:00:00.000Z', startHour);
  return {
    id: `session-${startHour}`,
    date: '2027-03-01',
    endDate: '2027-03-01',
    startsAt,
    endsAt: addHours(startsAt, 1),
    location: 'Bishan Pool',
    studentIds: ['ava'],
    ...fields,
  };
}

function buildCandidate(name, {sessions = [], ...fields} = {}) {
  return {
    id: name,
    name,
    sessionsByDate: groupByKey(sessions, session => session.date),
    timeOff: [],
    taughtStudentIds: [],
    weekSessionCount: 0,
    ...fields,
  };
}

function listRankedNames(candidates) {
  return rankCandidates(candidates, [buildSession(10)]).map(candidate => candidate.name);
}

function listProposedIds(candidates, sessions) {
  return proposeSubstitutes(candidates, sessions).map(session => session.proposedCoachId);
}

test('a free coach ranks above a busy coach who has taught the students', () => {
  const busyCoach = buildCandidate('A', {
    sessions: [buildSession(10.5)],
    taughtStudentIds: ['ava'],
  });

  assert.deepEqual(listRankedNames([busyCoach, buildCandidate('B')]), ['B', 'A']);
});

test('free coaches rank by students taught, then location, then workload', () => {
  const candidates = [
    buildCandidate('A', {weekSessionCount: 5}),
    buildCandidate('B', {weekSessionCount: 2}),
    buildCandidate('C', {
      weekSessionCount: 9,
      sessions: [buildSession(14, {location: 'bishan pool'})],
    }),
    buildCandidate('D', {weekSessionCount: 9, taughtStudentIds: ['ava']}),
  ];

  assert.deepEqual(listRankedNames(candidates), ['D', 'C', 'B', 'A']);
});

test('a back-to-back session is not a conflict', () => {
  const candidate = buildCandidate('A', {sessions: [buildSession(9)]});

  const [{firstConflict}] = rankCandidates([candidate], [buildSession(10)]);

  assert.equal(firstConflict, null);
});

test("a session that crosses midnight conflicts with the next day's session", () => {
  const candidate = buildCandidate('A', {sessions: [buildSession(24, {date: '2027-03-02'})]});

  const [{firstConflict}] = rankCandidates(
    [candidate],
    [buildSession(23.5, {endDate: '2027-03-02'})],
  );

  assert.equal(firstConflict.session.id, 'session-24');
});

test('a coach without time to travel ranks last among the free coaches', () => {
  const sessions = [buildSession(9, {location: 'Toa Payoh Pool'})];
  const travellingCoach = buildCandidate('A', {sessions, taughtStudentIds: ['ava']});

  assert.deepEqual(listRankedNames([travellingCoach, buildCandidate('B')]), ['B', 'A']);
});

test('consecutive sessions at one location go to one substitute', () => {
  const candidates = [buildCandidate('A'), buildCandidate('B')];

  assert.deepEqual(listProposedIds(candidates, [buildSession(9), buildSession(10)]), ['A', 'A']);
});

test('a session for which nobody is free gets no proposal', () => {
  const sessions = [buildSession(9), buildSession(9.5)];

  assert.deepEqual(listProposedIds([buildCandidate('A')], sessions), ['A', null]);
});

test('a coach on time off is not proposed', () => {
  const timeOff = [{startDate: '2027-03-01', endDate: '2027-03-01'}];

  assert.deepEqual(listProposedIds([buildCandidate('A', {timeOff})], [buildSession(9)]), [null]);
});

test('an override that double-books a substitute marks both sessions', () => {
  const candidates = [buildCandidate('A'), buildCandidate('B')];
  const proposals = proposeSubstitutes(candidates, [buildSession(9), buildSession(9.5)]);

  const sessions = applySubstituteOverrides(proposals, {'session-9.5': 'A'});

  assert.deepEqual(
    sessions.map(session => session.conflictType),
    ['COACH', 'COACH'],
  );
});

test('no set of proposals double-books a coach', () => {
  const sessionsArbitrary = fc
    .uniqueArray(fc.integer({min: 0, max: 40}), {maxLength: 12})
    .map(quarterHours => quarterHours.map(count => buildSession(count / 4)));

  fc.assert(
    fc.property(
      fc.array(sessionsArbitrary, {maxLength: 4}),
      sessionsArbitrary,
      (schedules, sessions) => {
        const candidates = schedules.map((schedule, index) =>
          buildCandidate(`coach-${index}`, {sessions: schedule}),
        );

        const plan = applySubstituteOverrides(proposeSubstitutes(candidates, sessions), {});

        assert.deepEqual(
          plan.filter(session => session.conflictType !== null),
          [],
        );
      },
    ),
    {seed: 1},
  );
});
