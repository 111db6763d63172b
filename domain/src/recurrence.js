// A series' `patternWeekdays`, `startDate`, `endDate` and `occurrences` never change. They give
// each occurrence a fixed `patternDate`. Moving a weekday only changes `dayOffsets`, the days from
// a pattern weekday to the lesson, so no move can add, drop or repeat an occurrence.
import {addDays, getWeekday} from './dates.js';

export const GENERATED_WEEK_COUNT = 12;

/** Returns the last pattern date that should have a session on `today`. */
export function getGenerationHorizon(startDate, today) {
  return addDays(startDate > today ? startDate : today, GENERATED_WEEK_COUNT * 7 - 1);
}

export function getOccurrenceDate(patternDate, dayOffsets = {}) {
  return addDays(patternDate, dayOffsets[getWeekday(patternDate)] ?? 0);
}

/** Returns the weekdays that the series' lessons fall on now, with a repeat if two coincide. */
export function listCurrentWeekdays({patternWeekdays, dayOffsets}) {
  const shiftWeekday = (weekday, offset = 0) => ((((weekday - 1 + offset) % 7) + 7) % 7) + 1;
  return patternWeekdays.map(weekday => shiftWeekday(weekday, dayOffsets[weekday])).sort();
}

function isInFifthWeek(date) {
  return Number(date.slice(-2)) > 28;
}

/** Returns the first of `closures` that closes `location` on `date`, or undefined. */
export function findCoveringClosure(closures, date, location) {
  return closures.find(
    closure =>
      closure.startDate <= date &&
      date <= closure.endDate &&
      (closure.location === null || closure.location.toLowerCase() === location.toLowerCase()),
  );
}

/** Returns `{closureName}` if `series` skips `date`. The name is null for a fifth week. */
export function findSkipReason(series, date, closures) {
  if (series.skipFifthWeek && isInFifthWeek(date)) {
    return {closureName: null};
  }
  const closure = findCoveringClosure(closures, date, series.location);
  return closure && {closureName: closure.name};
}

/**
 * Lists the `{patternDate, date}` of each occurrence after `series.generatedThrough`, up to
 * `horizon`. Dates skipped for a closure or a fifth week do not count towards `occurrences`.
 * Any `series.storedPatternDates` are left out.
 * The returned `generatedThrough` is the last pattern date that was examined.
 */
export function listOccurrences(series, horizon, closures) {
  const lastDate = series.endDate && series.endDate < horizon ? series.endDate : horizon;
  const remainingCount = (series.occurrences ?? Infinity) - (series.generatedCount ?? 0);
  const occurrences = [];
  const skippedDates = [];

  let patternDate = series.generatedThrough ?? addDays(series.startDate, -1);
  while (patternDate < lastDate && occurrences.length < remainingCount) {
    patternDate = addDays(patternDate, 1);
    const isStored = series.storedPatternDates?.includes(patternDate);
    if (isStored || !series.patternWeekdays.includes(getWeekday(patternDate))) {
      continue;
    }
    const date = getOccurrenceDate(patternDate, series.dayOffsets);
    const skipReason = findSkipReason(series, date, closures);
    if (skipReason) {
      skippedDates.push({patternDate, date, ...skipReason});
    } else {
      occurrences.push({patternDate, date});
    }
  }

  const isFinished = lastDate === series.endDate || occurrences.length >= remainingCount;
  return {occurrences, skippedDates, generatedThrough: patternDate, isFinished};
}
