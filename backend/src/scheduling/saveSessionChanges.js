import {clearMovedAbsences} from '../families/clearMovedAbsences.js';
import {deleteQueuedReminderEmails} from '../notifications/deliverySql.js';
import {listCoaches} from '../team/coachesSql.js';
import {assignRegularCoach} from './coachAssignment.js';
import {notifySessionChanges} from './notifySessionChanges.js';
import {updateSessionRecords} from './sessionRecordsSql.js';

// Deactivation leaves a coach's past sessions with them. One that is later restored or moved needs
// a coach who can teach it, and gets the Owner.
async function replaceDeactivatedCoaches(database, {business}, changes) {
  const coaches = await listCoaches(database, business.id);
  const owner = coaches.find(coach => coach.role === 'OWNER');
  const deactivatedIds = coaches.filter(({status}) => status === 'DEACTIVATED').map(({id}) => id);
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
