import {clearMovedAbsences} from '../families/clearMovedAbsences.js';
import {deleteQueuedReminderEmails} from '../notifications/deliverySql.js';
import {findOwner, listCoachesById} from '../team/coachesSql.js';
import {assignRegularCoach} from './coachAssignment.js';
import {notifySessionChanges} from './notifySessionChanges.js';
import {updateSessionRecords} from './sessionRecordsSql.js';

// Deactivation leaves a coach's past sessions with them. One that is later restored or moved needs
// a coach who can teach it, and gets the Owner.
async function replaceDeactivatedCoaches(database, {business}, changes) {
  const coachIds = changes.map(change => change.after.coachMembershipId);
  const coaches = await listCoachesById(database, coachIds);
  const deactivatedIds = coaches.filter(({status}) => status === 'DEACTIVATED').map(({id}) => id);
  if (deactivatedIds.length === 0) {
    return changes;
  }
  const owner = await findOwner(database, business.id);
  return changes.map(change =>
    !change.after.cancelledAt && deactivatedIds.includes(change.after.coachMembershipId)
      ? {...change, after: assignRegularCoach(change.after, owner.id)}
      : change,
  );
}

/**
 * Stores `changes`, which are `{before, after}` pairs of locked session records, and sends each
 * affected parent and coach one notice of `noticeType`. A change's optional `note` ends its line
 * in the notice.
 */
export async function saveSessionChanges(transaction, context, noticeType, changes) {
  const finalChanges = await replaceDeactivatedCoaches(transaction, context, changes);
  const sessions = finalChanges.map(change => change.after);
  const sessionIds = sessions.map(session => session.id);
  await updateSessionRecords(transaction, context, sessions);
  await clearMovedAbsences(transaction, context, finalChanges);
  // A queued reminder has a lower priority, and would arrive after the notice that outdates it.
  await deleteQueuedReminderEmails(transaction, sessionIds);
  await notifySessionChanges(transaction, context, noticeType, finalChanges);
}
