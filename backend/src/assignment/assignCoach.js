import {updateRecord} from '../database/updateRecord.js';
import {
  assignCoachOnce,
  assignRegularCoach,
  replaceRegularCoach,
} from '../scheduling/coachAssignment.js';
import {listConflicts} from '../scheduling/conflictsSql.js';
import {notifySessionChanges} from '../scheduling/notifySessionChanges.js';
import {assertSessionAssignable} from '../scheduling/sessionAssertions.js';
import {lockSessionScope} from '../scheduling/sessionScope.js';
import {findSessionView} from '../scheduling/sessionViewsSql.js';
import {assertActiveCoach} from '../team/assertActiveCoach.js';
import {storeCoachChanges} from './storeCoachChanges.js';

function planCoachChanges({selected, following, isSeriesChange}, coachMembershipId) {
  if (!isSeriesChange) {
    return [{before: selected, after: assignCoachOnce(selected, coachMembershipId)}];
  }
  return [
    {before: selected, after: assignRegularCoach(selected, coachMembershipId)},
    ...following
      .filter(session => session.status !== 'COMPLETED')
      .map(session => ({before: session, after: replaceRegularCoach(session, coachMembershipId)})),
  ];
}

/** Changes the coach without moving the session. THIS_ONLY makes them a substitute. */
export async function assignCoach(transaction, context, sessionId, input) {
  const {coachMembershipId} = input;
  const sessionScope = await lockSessionScope(transaction, context, sessionId, input);
  assertSessionAssignable(sessionScope.selected);
  await assertActiveCoach(transaction, context, coachMembershipId, 'coachMembershipId');

  const plannedChanges = planCoachChanges(sessionScope, coachMembershipId);
  const changes = await storeCoachChanges(transaction, context, plannedChanges);
  if (sessionScope.isSeriesChange) {
    await updateRecord(transaction, 'series', sessionScope.selected.seriesId, {coachMembershipId});
  }
  await notifySessionChanges(transaction, context, 'COACH_CHANGED', changes);

  const reassignedSessions = changes.map(change => change.after);
  const conflicts = await listConflicts(transaction, context, reassignedSessions);
  return {...(await findSessionView(transaction, context, sessionId)), conflicts};
}
