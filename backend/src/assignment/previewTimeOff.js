import {proposeSubstitutes} from '@otterlane/domain/coachAvailability';

import {listSessionRecords} from '../scheduling/sessionRecordsSql.js';
import {assertActiveCoach} from '../team/assertActiveCoach.js';
import {listUpcomingSessionIds} from './assignmentSql.js';
import {getStudentNamesBySession} from './availabilitySql.js';
import {loadCandidates} from './loadCandidates.js';

/** Returns the `sessions` that the time off affects, each with a proposal among `coaches`. */
export async function previewTimeOff(database, context, {membershipId, startDate, endDate}) {
  await assertActiveCoach(database, context, membershipId, 'membershipId');
  const dateRange = {from: startDate, to: endDate};
  const sessionIds = await listUpcomingSessionIds(database, context, membershipId, dateRange);
  const records = await listSessionRecords(database, sessionIds);
  const studentNames = await getStudentNamesBySession(database, sessionIds);

  const {candidates, sessions} = await loadCandidates(database, context, records);
  const coaches = candidates.filter(candidate => candidate.id !== membershipId);
  return {
    coaches,
    sessions: proposeSubstitutes(coaches, sessions).map(session => ({
      ...session,
      studentNames: studentNames.get(session.id) ?? [],
    })),
  };
}
