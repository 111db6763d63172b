// A session that a closure cancels does not use up the occurrence count of its series. The series
// gets a replacement session at its end, and loses it again when the original is restored.
import {groupByKey, listUniqueValues} from '@otterlane/domain/collections';
import {formatInstant} from '@otterlane/domain/dateFormats';

import {generateSessions} from '../scheduling/generateSessions.js';
import {listAffectedBookings, notifyRosterChange} from '../scheduling/notifyRosterChange.js';
import {isUnmarkedAndActive, lockSessionRecords} from '../scheduling/sessionScope.js';
import {
  adjustGeneratedCounts,
  deleteSessions,
  listSurplusSessionIds,
  reopenSeries,
  rewindSeries,
} from './seriesCountsSql.js';

function listSeriesIds(sessions) {
  return listUniqueValues(sessions.map(session => session.seriesId));
}

/** Pairs originals with the replacements of their series in time order. Maps original id to note. */
function createNotes({business}, originals, replacements, prefix) {
  const replacementsBySeries = groupByKey(replacements, session => session.seriesId);
  const notesById = new Map();
  for (const {id, seriesId} of originals) {
    const replacement = replacementsBySeries.get(seriesId)?.shift();
    if (replacement) {
      notesById.set(id, `(${prefix} ${formatInstant(replacement.startsAt, business.timezone)})`);
    }
  }
  return notesById;
}

/** A student who joined the series after every original gets no notice that has their notes. */
function notifyLaterStudents(transaction, context, type, {originals, replacements}) {
  const notifiedIds = new Set(originals.flatMap(session => session.studentIds));
  const bookings = listAffectedBookings(replacements, id => !notifiedIds.has(id));
  return notifyRosterChange(transaction, context, type, bookings);
}

/** Call with the records that a closure is about to cancel. Returns the notes for their notice. */
export async function addReplacementSessions(transaction, context, originals) {
  await adjustGeneratedCounts(transaction, originals, -1);
  const seriesList = await reopenSeries(transaction, listSeriesIds(originals), context.today);
  const replacements = await generateSessions(transaction, context, seriesList);
  await notifyLaterStudents(transaction, context, 'STUDENT_ADDED', {originals, replacements});
  return createNotes(context, originals, replacements, 'replaced by');
}

/**
 * Call with the records that are about to be restored, after resetting is_cancelled_by_closure.
 * Returns the notes for their notice.
 */
export async function removeReplacementSessions(transaction, context, originals) {
  if (originals.length === 0) {
    return new Map();
  }
  const seriesIds = listSeriesIds(originals);
  await adjustGeneratedCounts(transaction, originals, 1);
  const surplusIds = await listSurplusSessionIds(transaction, seriesIds, context.now);
  const surplusSessions = await lockSessionRecords(transaction, surplusIds);
  const replacements = surplusSessions.filter(isUnmarkedAndActive);
  const replacementIds = replacements.map(session => session.id);
  await deleteSessions(transaction, replacementIds);
  await adjustGeneratedCounts(transaction, replacements, -1);
  await rewindSeries(transaction, seriesIds);
  await notifyLaterStudents(transaction, context, 'STUDENT_REMOVED', {originals, replacements});
  return createNotes(context, originals, replacements, 'instead of');
}
