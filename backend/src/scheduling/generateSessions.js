import {randomUUID} from 'node:crypto';

import {createInstant} from '@otterlane/domain/dates';
import {getGenerationHorizon, listOccurrences} from '@otterlane/domain/recurrence';

import {listClosures, updateSeriesProgress} from './seriesSql.js';
import {insertSessions} from './sessionRecordsSql.js';

/** Returns the sessions that `series` lacks up to its horizon, and its progress once they exist. */
export function planSeriesSessions({business, today}, series, closures) {
  const horizon = getGenerationHorizon(series.startDate, today);
  const {occurrences, skippedDates, isFinished} = listOccurrences(series, horizon, closures);
  const sessions = occurrences.map(({patternDate, date}) => ({
    id: randomUUID(),
    seriesId: series.id,
    patternDate,
    startsAt: createInstant(date, series.startTime, business.timezone),
    durationMin: series.durationMin,
    location: series.location,
    coachMembershipId: series.coachMembershipId,
    studentIds: series.studentIds,
  }));
  const progress = {
    id: series.id,
    // A change of timezone can move `today`, and so the horizon, back by a day.
    generatedThrough: series.generatedThrough > horizon ? series.generatedThrough : horizon,
    generatedCount: series.generatedCount + sessions.length,
    isFinished,
  };
  return {sessions, skippedDates, progress};
}

/** The caller holds the schedule lock. */
export async function generateSessions(transaction, context, seriesList) {
  const closures = await listClosures(transaction, context.business.id);
  const plans = seriesList.map(series => planSeriesSessions(context, series, closures));
  const sessions = plans.flatMap(plan => plan.sessions);
  const progressRows = plans.map(plan => plan.progress);
  await insertSessions(transaction, context.business.id, sessions);
  await updateSeriesProgress(transaction, progressRows);
}
