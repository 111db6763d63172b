import {randomUUID} from 'node:crypto';

import {createInstant} from '@otterlane/domain/dates';
import {
  getGenerationHorizon,
  getOccurrenceDate,
  listOccurrences,
} from '@otterlane/domain/recurrence';

import {insertSkippedOccurrences} from '../cancellations/skippedOccurrencesSql.js';
import {listClosures, updateSeriesProgress} from './seriesSql.js';
import {insertSessions} from './sessionRecordsSql.js';

export function buildSeriesSession(series, patternDate, timezone) {
  const date = getOccurrenceDate(patternDate, series.dayOffsets);
  return {
    id: randomUUID(),
    seriesId: series.id,
    patternDate,
    startsAt: createInstant(date, series.startTime, timezone),
    durationMin: series.durationMin,
    location: series.location,
    coachMembershipId: series.coachMembershipId,
    studentIds: series.studentIds,
  };
}

/** Returns the sessions that `series` lacks up to its horizon, and its progress once they exist. */
export function planSeriesSessions({business, today}, series, closures) {
  const horizon = getGenerationHorizon(series.startDate, today);
  const {occurrences, skippedDates, ...progress} = listOccurrences(series, horizon, closures);
  const sessions = occurrences.map(({patternDate}) =>
    buildSeriesSession(series, patternDate, business.timezone),
  );
  return {
    sessions,
    skippedDates: skippedDates.map(skippedDate => ({...skippedDate, seriesId: series.id})),
    progress: {...progress, id: series.id, generatedCount: series.generatedCount + sessions.length},
  };
}

/** Stores results of planSeriesSessions, and returns the new sessions. */
export async function saveGenerationPlans(transaction, context, plans) {
  const sessions = plans.flatMap(plan => plan.sessions);
  const progressRows = plans.map(plan => plan.progress);
  const closedDates = plans
    .flatMap(plan => plan.skippedDates)
    .filter(skippedDate => skippedDate.closureName !== null);
  await insertSessions(transaction, context.business.id, sessions);
  await insertSkippedOccurrences(transaction, closedDates);
  await updateSeriesProgress(transaction, progressRows);
  return sessions;
}

/** Returns the new sessions. The caller holds the schedule lock. */
export async function generateSessions(transaction, context, seriesList) {
  const closures = await listClosures(transaction, context.business.id);
  const plans = seriesList.map(series => planSeriesSessions(context, series, closures));
  return saveGenerationPlans(transaction, context, plans);
}
