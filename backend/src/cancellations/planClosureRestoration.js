import {getLocalDate} from '@otterlane/domain/dates';
import {findCoveringClosure} from '@otterlane/domain/recurrence';

import {buildSeriesSession} from '../scheduling/generateSessions.js';
import {listClosures} from '../scheduling/seriesSql.js';
import {listRestorableClosedSessionIds} from './closuresSql.js';
import {listIdsBeyondOccurrenceCount} from './seriesCountsSql.js';
import {listSkippedOccurrences} from './skippedOccurrencesSql.js';

async function planSkippedSessions(database, {business, now}, closure) {
  const closures = await listClosures(database, business.id);
  const otherClosures = closures.filter(({id}) => id !== closure.id);
  const occurrences = await listSkippedOccurrences(database, closure);
  return occurrences.flatMap(({patternDate, ...series}) => {
    const session = buildSeriesSession(series, patternDate, business.timezone);
    const date = getLocalDate(session.startsAt, business.timezone);
    const isRestorable =
      session.startsAt > now &&
      (series.cancelledFrom === null || session.startsAt < series.cancelledFrom) &&
      !findCoveringClosure(otherClosures, date, session.location);
    return isRestorable ? [session] : [];
  });
}

/**
 * Returns what removing `closure` can restore: `cancelledIds` of stored sessions, and unsaved
 * `skippedSessions` for the dates that generation skipped. Neither is within another closure.
 */
export async function planClosureRestoration(database, context, closure) {
  const cancelledIds = await listRestorableClosedSessionIds(database, context, closure);
  const skippedSessions = await planSkippedSessions(database, context, closure);
  // A closure that outlasts a counted series also covers dates that the series never had.
  const excludedIds = new Set(
    await listIdsBeyondOccurrenceCount(database, cancelledIds, skippedSessions),
  );
  return {
    cancelledIds: cancelledIds.filter(id => !excludedIds.has(id)),
    skippedSessions: skippedSessions.filter(({id}) => !excludedIds.has(id)),
  };
}
