import {updateSessionRecords} from '../scheduling/sessionRecordsSql.js';
import {updateCoachColumns} from './assignmentSql.js';

function isTeachingCoachChanged({before, after}) {
  return before.status !== 'CANCELLED' && before.coachMembershipId !== after.coachMembershipId;
}

/**
 * Stores `{before, after}` pairs of locked session records that differ only in their coaches, and
 * returns those that need a notice. The others are cancelled or keep the coach who teaches them,
 * so parents do not see them as changed.
 */
export async function storeCoachChanges(transaction, context, changes) {
  const notifiableChanges = changes.filter(isTeachingCoachChanged);
  const silentChanges = changes.filter(change => !isTeachingCoachChanged(change));
  await updateSessionRecords(
    transaction,
    context,
    notifiableChanges.map(change => change.after),
  );
  await updateCoachColumns(
    transaction,
    silentChanges.map(change => change.after),
  );
  return notifiableChanges;
}
