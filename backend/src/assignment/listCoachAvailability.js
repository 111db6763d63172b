import {rankCandidates} from '@otterlane/domain/coachAvailability';

import {listSessionRecords} from '../scheduling/sessionRecordsSql.js';
import {listScopeSessionIds} from '../scheduling/sessionScope.js';
import {assertKnownStudents} from '../students/studentAssertions.js';
import {listUpcomingSessionIds} from './assignmentSql.js';
import {getStudentNamesBySession} from './availabilitySql.js';
import {loadCandidates} from './loadCandidates.js';

function describeConflict({type, date, session}, studentNames) {
  return {
    type,
    date,
    sessionId: session?.id ?? null,
    startsAt: session?.startsAt ?? null,
    location: session?.location ?? null,
    studentNames: studentNames.get(session?.id) ?? [],
  };
}

async function listCoachAvailability(database, context, records) {
  const {candidates, sessions} = await loadCandidates(database, context, records);
  const coaches = rankCandidates(candidates, sessions);
  const conflictingIds = coaches.map(coach => coach.firstConflict?.session?.id).filter(Boolean);
  const studentNames = await getStudentNamesBySession(database, conflictingIds);
  return coaches.map(coach => ({
    ...coach,
    firstConflict: coach.firstConflict && describeConflict(coach.firstConflict, studentNames),
  }));
}

/** Ranks the active coaches for sessions that a form is about to create or move. */
export async function listAvailabilityForPlan(database, context, {sessions, location, studentIds}) {
  await assertKnownStudents(database, context, studentIds, 'studentIds');
  const records = sessions
    .map(session => ({...session, location, studentIds}))
    .sort((first, second) => first.startsAt.localeCompare(second.startsAt));
  return listCoachAvailability(database, context, records);
}

/** Ranks the active coaches for the sessions that assigning with `scope` would give them. */
export async function listAvailabilityForSession(database, context, sessionId, scope) {
  const sessionIds = await listScopeSessionIds(database, context, sessionId, scope);
  const records = (await listSessionRecords(database, sessionIds)).filter(
    ({id, cancelledAt, isCompleted, regularCoachMembershipId}) =>
      id === sessionId || (!cancelledAt && !isCompleted && !regularCoachMembershipId),
  );
  return listCoachAvailability(database, context, records);
}

/** Ranks the other active coaches for a coach's upcoming sessions, within `dateRange` if given. */
export async function listReplacements(database, context, membershipId, dateRange) {
  const sessionIds = await listUpcomingSessionIds(database, context, membershipId, dateRange);
  const records = await listSessionRecords(database, sessionIds);
  const coaches = await listCoachAvailability(database, context, records);
  return coaches.filter(coach => coach.id !== membershipId);
}
