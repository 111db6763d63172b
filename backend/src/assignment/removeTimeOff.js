import {createNotFoundError} from '../http/ApiError.js';
import {assignRegularCoach} from '../scheduling/coachAssignment.js';
import {notifySessionChanges} from '../scheduling/notifySessionChanges.js';
import {lockSchedule} from '../scheduling/sessionLocksSql.js';
import {lockSessionRecords} from '../scheduling/sessionScope.js';
import {listSubstitutedSessionIds} from './assignmentSql.js';
import {storeCoachChanges} from './storeCoachChanges.js';
import {deleteTimeOff} from './timeOffSql.js';

/** With `returnSessions`, the coach takes back the upcoming sessions that substitutes were given. */
export async function removeTimeOff(transaction, context, timeOffId, {returnSessions}) {
  await lockSchedule(transaction, context.business.id);
  const timeOff = await deleteTimeOff(transaction, timeOffId);
  if (!timeOff) {
    throw createNotFoundError('timeOffId', timeOffId);
  }
  if (!returnSessions) {
    return {returnedCount: 0};
  }

  const {membershipId, startDate: from, endDate: to} = timeOff;
  const sessionIds = await listSubstitutedSessionIds(transaction, context, membershipId, {
    from,
    to,
  });
  const sessions = await lockSessionRecords(transaction, sessionIds);
  const changes = await storeCoachChanges(
    transaction,
    context,
    sessions.map(session => ({before: session, after: assignRegularCoach(session, membershipId)})),
  );
  await notifySessionChanges(transaction, context, 'COACH_CHANGED', changes);
  return {returnedCount: changes.length};
}
