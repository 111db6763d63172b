import {addDays} from '@otterlane/domain/dates';

import {createFieldError} from '../http/ApiError.js';
import {assertParticipants} from './assertParticipants.js';
import {listConflicts} from './conflictsSql.js';
import {planSeriesSessions} from './generateSessions.js';
import {listClosures} from './seriesSql.js';

const MAX_BACKDATED_DAYS = 366;

/** Validates a new series, and returns the sessions that saving it would generate. */
export async function previewSeries(database, context, input) {
  await assertParticipants(database, context, input);
  const earliestDate = addDays(context.today, -MAX_BACKDATED_DAYS);
  if (input.startDate < earliestDate) {
    const message = `expected a date on or after ${earliestDate}`;
    throw createFieldError('START_TOO_EARLY', 'startDate', message);
  }

  const closures = await listClosures(database, context.business.id);
  const series = {...input, patternWeekdays: input.weekdays, generatedCount: 0};
  const {sessions, skippedDates, progress} = planSeriesSessions(context, series, closures);
  if (sessions.length === 0 && progress.isFinished) {
    const message = 'expected at least one occurrence from startDate to endDate';
    throw createFieldError('NO_OCCURRENCES', 'endDate', message);
  }
  const conflicts = await listConflicts(database, context, sessions);
  return {sessions, skippedDates, isFinished: progress.isFinished, conflicts};
}
