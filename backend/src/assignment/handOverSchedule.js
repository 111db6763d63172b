import {assignCoachOnce, replaceRegularCoach} from '../scheduling/coachAssignment.js';
import {lockSessionRecords} from '../scheduling/sessionScope.js';
import {listHandoverSessionIds, replaceSeriesCoach} from './assignmentSql.js';
import {storeCoachChanges} from './storeCoachChanges.js';
import {deleteCoachTimeOff} from './timeOffSql.js';

function handOverSession(session, {membershipId, replacementId}) {
  const regularCoachId = session.regularCoachMembershipId ?? session.coachMembershipId;
  return regularCoachId === membershipId
    ? replaceRegularCoach(session, replacementId)
    : assignCoachOnce(session, replacementId);
}

/**
 * Gives the replacement the coach's series and their role, regular or substitute, in each future
 * session. Returns the changes that need a notice. The caller holds the schedule lock.
 */
export async function handOverSchedule(transaction, context, handover) {
  const {membershipId, replacementId} = handover;
  const sessionIds = await listHandoverSessionIds(transaction, context, membershipId);
  const sessions = await lockSessionRecords(transaction, sessionIds);
  // Attendance does not take the schedule lock, so a session can be completed before it is locked.
  const changes = sessions
    .filter(session => session.status !== 'COMPLETED')
    .map(session => ({before: session, after: handOverSession(session, handover)}));

  await replaceSeriesCoach(transaction, membershipId, replacementId);
  await deleteCoachTimeOff(transaction, membershipId);
  return storeCoachChanges(transaction, context, changes);
}
