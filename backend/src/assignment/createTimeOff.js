import {listUniqueValues} from '@otterlane/domain/collections';
import {getLocalDate} from '@otterlane/domain/dates';

import {createFieldError, createNotFoundError} from '../http/ApiError.js';
import {assignCoachOnce} from '../scheduling/coachAssignment.js';
import {notifySessionChanges} from '../scheduling/notifySessionChanges.js';
import {assertSessionAssignable, assertSessionVersion} from '../scheduling/sessionAssertions.js';
import {lockSchedule} from '../scheduling/sessionLocksSql.js';
import {lockSessionRecords} from '../scheduling/sessionScope.js';
import {assertActiveCoach, assertReplacementCoach} from '../team/assertActiveCoach.js';
import {filterBusinessSessionIds} from './assignmentSql.js';
import {storeCoachChanges} from './storeCoachChanges.js';
import {findTimeOffView, mergeTimeOff} from './timeOffSql.js';

function assertSessionAffected({business}, session, {membershipId, startDate, endDate}) {
  const date = getLocalDate(session.startsAt, business.timezone);
  if (session.coachMembershipId !== membershipId || date < startDate || date > endDate) {
    const message = `expected a session of membershipId from startDate to endDate, received ${session.id}`;
    throw createFieldError('INVALID_INPUT', 'assignments.sessionId', message);
  }
}

async function planSubstitutions(transaction, context, input) {
  const requestedIds = input.assignments.map(assignment => assignment.sessionId);
  const sessionIds = await filterBusinessSessionIds(transaction, context, requestedIds);
  const sessions = await lockSessionRecords(transaction, sessionIds);
  const sessionsById = new Map(sessions.map(session => [session.id, session]));

  return input.assignments.map(({sessionId, version, coachMembershipId}) => {
    const session = sessionsById.get(sessionId);
    if (!session) {
      throw createNotFoundError('assignments.sessionId', sessionId);
    }
    assertSessionVersion(session, version);
    assertSessionAssignable(session);
    assertSessionAffected(context, session, input);
    return {before: session, after: assignCoachOnce(session, coachMembershipId)};
  });
}

/** Records the time off and its substitutes. A session without an assignment stays uncovered. */
export async function createTimeOff(transaction, context, input) {
  const {membershipId, endDate, assignments} = input;
  if (endDate < context.today) {
    const message = `expected a date on or after ${context.today}`;
    throw createFieldError('TIME_OFF_ENDED', 'endDate', message);
  }
  await lockSchedule(transaction, context.business.id);
  await assertActiveCoach(transaction, context, membershipId, 'membershipId');
  for (const replacementId of listUniqueValues(assignments.map(row => row.coachMembershipId))) {
    const field = 'assignments.coachMembershipId';
    await assertReplacementCoach(transaction, context, {membershipId, replacementId}, field);
  }

  const substitutions = await planSubstitutions(transaction, context, input);
  const changes = await storeCoachChanges(transaction, context, substitutions);
  await notifySessionChanges(transaction, context, 'COACH_CHANGED', changes);
  const {id} = await mergeTimeOff(transaction, context, input);
  return findTimeOffView(transaction, context, id);
}
