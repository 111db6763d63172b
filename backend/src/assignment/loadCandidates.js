import {listUniqueValues} from '@otterlane/domain/collections';
import {addMinutes, getLocalDate, getWeekStart} from '@otterlane/domain/dates';

import {listActiveCoaches, listCoachDays, listTaughtStudents} from './availabilitySql.js';

function addDates(record, timezone) {
  const endsAt = addMinutes(record.startsAt, record.durationMin);
  const date = getLocalDate(record.startsAt, timezone);
  return {...record, endsAt, date, endDate: getLocalDate(endsAt, timezone)};
}

/**
 * Returns the `candidates` and `sessions` that the functions of coachAvailability take. `records`
 * are in time order and need not be stored. Their own stored rows do not make a coach busy.
 */
export async function loadCandidates(database, context, records) {
  const {timezone} = context.business;
  const sessions = records.map(record => addDates(record, timezone));
  const sessionIds = sessions.map(session => session.id).filter(Boolean);
  const studentIds = listUniqueValues(sessions.flatMap(session => session.studentIds));
  const dates = listUniqueValues(sessions.flatMap(({date, endDate}) => [date, endDate]));

  const coaches = await listActiveCoaches(
    database,
    context,
    getWeekStart(dates[0] ?? context.today),
  );
  const taughtStudents = await listTaughtStudents(database, studentIds);
  const coachDays = await listCoachDays(database, context, dates, sessionIds);
  const findRow = (rows, coach) => rows.find(row => row.coachMembershipId === coach.id);

  const candidates = coaches.map(coach => ({
    ...coach,
    sessionsByDate: new Map(findRow(coachDays, coach)?.days),
    taughtStudentIds: findRow(taughtStudents, coach)?.studentIds ?? [],
  }));
  return {candidates, sessions};
}
