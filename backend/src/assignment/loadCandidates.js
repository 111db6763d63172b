import {groupByKey, listUniqueValues} from '@otterlane/domain/collections';
import {addMinutes, getLocalDate, getWeekStart} from '@otterlane/domain/dates';

import {listActiveCoaches, listSessionsOnDates, listTaughtStudents} from './availabilitySql.js';

/**
 * Returns the `candidates` and `sessions` that the functions of coachAvailability take. `records`
 * are in time order and need not be stored. Their own stored rows do not make a coach busy.
 */
export async function loadCandidates(database, context, records) {
  const {timezone} = context.business;
  const sessions = records.map(record => ({
    ...record,
    date: getLocalDate(record.startsAt, timezone),
    endsAt: addMinutes(record.startsAt, record.durationMin),
  }));
  const sessionIds = new Set(sessions.map(session => session.id));
  const studentIds = listUniqueValues(sessions.flatMap(session => session.studentIds));
  const dates = listUniqueValues(
    sessions.flatMap(({date, endsAt}) => [date, getLocalDate(endsAt, timezone)]),
  );

  const coaches = await listActiveCoaches(
    database,
    context,
    getWeekStart(dates[0] ?? context.today),
  );
  const taughtStudents = await listTaughtStudents(database, studentIds);
  const storedSessions = await listSessionsOnDates(database, context, dates);
  const sessionsByCoach = groupByKey(
    storedSessions.filter(session => !sessionIds.has(session.id)),
    session => session.coachMembershipId,
  );

  const candidates = coaches.map(coach => ({
    ...coach,
    sessions: sessionsByCoach.get(coach.id) ?? [],
    taughtStudentIds:
      taughtStudents.find(row => row.coachMembershipId === coach.id)?.studentIds ?? [],
  }));
  return {candidates, sessions};
}
