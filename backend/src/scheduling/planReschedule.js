import {
  countDaysBetween,
  createInstant,
  getLocalDate,
  getLocalTime,
  getWeekday,
} from '@otterlane/domain/dates';
import {getOccurrenceDate, listCurrentWeekdays} from '@otterlane/domain/recurrence';

import {createConflictError, createFieldError} from '../http/ApiError.js';
import {assertActiveCoach} from '../team/assertActiveCoach.js';
import {assignCoachOnce, assignRegularCoach, replaceRegularCoach} from './coachAssignment.js';
import {planSkippedDates} from './planSkippedDates.js';
import {findSeries} from './seriesSql.js';
import {assertSessionNotCancelled} from './sessionAssertions.js';
import {isUnmarkedAndActive} from './sessionScope.js';

function moveSession(session, startsAt, input, assignCoach) {
  const moved = {
    ...session,
    startsAt,
    originalStartsAt: session.originalStartsAt ?? session.startsAt,
    location: input.location ?? session.location,
    durationMin: input.durationMin ?? session.durationMin,
  };
  return input.coachMembershipId ? assignCoach(moved, input.coachMembershipId) : moved;
}

// A session that was moved on its own can be weeks from its place in the series. The series then
// takes only its new weekday, and not the whole distance.
function calculateDayOffset(series, selected, newDate) {
  if (!selected.isException) {
    return countDaysBetween(selected.patternDate, newDate);
  }
  const regularDate = getOccurrenceDate(selected.patternDate, series.dayOffsets);
  const weekdayShift = getWeekday(newDate) - getWeekday(regularDate);
  return countDaysBetween(selected.patternDate, regularDate) + weekdayShift;
}

function assertDistinctWeekdays(series) {
  const weekdays = listCurrentWeekdays(series);
  if (new Set(weekdays).size < weekdays.length) {
    const message = 'expected a weekday that the series does not already use';
    throw createFieldError('WEEKDAY_IN_USE', 'startsAt', message);
  }
}

async function planSeriesMove(database, context, {selected, following}, input) {
  const {timezone} = context.business;
  const series = await findSeries(database, selected.seriesId);
  const newDate = getLocalDate(input.startsAt, timezone);
  const startTime = getLocalTime(input.startsAt, timezone);
  const movedWeekday = getWeekday(selected.patternDate);
  const dayOffsets = {
    ...series.dayOffsets,
    [movedWeekday]: calculateDayOffset(series, selected, newDate),
  };
  assertDistinctWeekdays({...series, dayOffsets});

  const followingChanges = following
    .filter(session => isUnmarkedAndActive(session) || session.isCancelledByClosure)
    .filter(session => !session.isException)
    .map(session => {
      const date =
        getWeekday(session.patternDate) === movedWeekday
          ? getOccurrenceDate(session.patternDate, dayOffsets)
          : getLocalDate(session.startsAt, timezone);
      const startsAt = createInstant(date, startTime, timezone);
      return {before: session, after: moveSession(session, startsAt, input, replaceRegularCoach)};
    });
  const moved = moveSession(selected, input.startsAt, input, assignRegularCoach);
  const isException = newDate !== getOccurrenceDate(selected.patternDate, dayOffsets);
  const changes = [{before: selected, after: {...moved, isException}}, ...followingChanges];
  const seriesChanges = {
    startTime,
    dayOffsets,
    location: input.location ?? series.location,
    durationMin: input.durationMin ?? series.durationMin,
    coachMembershipId: input.coachMembershipId ?? series.coachMembershipId,
  };
  const movedSeries = {...series, ...seriesChanges};
  return {seriesChanges, ...(await planSkippedDates(database, context, movedSeries, changes))};
}

/**
 * Validates a move, and returns `changes` as `{before, after}` records. A series move also has
 * `seriesChanges` and the fields of planSkippedDates.
 */
export async function planReschedule(database, context, sessionScope, input) {
  const {selected, isSeriesChange} = sessionScope;
  assertSessionNotCancelled(selected);
  if (selected.markedStudentIds.length > 0) {
    throw createConflictError('SESSION_MARKED', `session ${selected.id} has marks and cannot move`);
  }
  if (input.coachMembershipId) {
    await assertActiveCoach(database, context, input.coachMembershipId, 'coachMembershipId');
  }

  if (isSeriesChange) {
    return planSeriesMove(database, context, sessionScope, input);
  }
  const moved = moveSession(selected, input.startsAt, input, assignCoachOnce);
  return {changes: [{before: selected, after: {...moved, isException: true}}]};
}
