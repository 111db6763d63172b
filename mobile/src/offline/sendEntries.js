import {getSessionQuery, markAttendance} from '../api/sessions';
import {findSendableEntry, listSessionEntries, listUnsavedMarks} from './queueEntries';

const REJECTION_STATUSES = [400, 403, 404];

// An answer without a `code` comes from a proxy or a Wi-Fi portal, not from the API.
function isRejection(error) {
  return REJECTION_STATUSES.includes(error.status) && error.code !== undefined;
}

function updateEntry(entries, entryId, changes) {
  return entries.map(entry => (entry.id === entryId ? {...entry, ...changes} : entry));
}

function recordConflict(entries, entryId, currentSession) {
  const sessionEntries = listSessionEntries(entries, currentSession.id);
  // Marks that were undone again, or that someone else has saved too, leave nothing to review.
  return listUnsavedMarks(sessionEntries, currentSession).length === 0
    ? entries.filter(entry => !sessionEntries.includes(entry))
    : updateEntry(entries, entryId, {status: 'CONFLICT', currentSession});
}

async function requestMarks({id, session, marks}) {
  try {
    const input = {version: session.version, marks};
    const options = {headers: {'Idempotency-Key': id}};
    return {isSaved: true, currentSession: await markAttendance(session.id, input, options)};
  } catch (error) {
    if (error.status !== 409) {
      throw error;
    }
    return {isSaved: false, currentSession: await getSessionQuery(session.id).queryFn()};
  }
}

async function sendEntry(queueStorage, entry, onSessionReceived) {
  try {
    const {isSaved, currentSession} = await requestMarks(entry);
    await onSessionReceived(currentSession);
    await queueStorage.updateEntries(entries =>
      isSaved
        ? entries.filter(({id}) => id !== entry.id)
        : recordConflict(entries, entry.id, currentSession),
    );
  } catch (error) {
    if (!isRejection(error)) {
      throw error;
    }
    await queueStorage.updateEntries(entries =>
      updateEntry(entries, entry.id, {status: 'REJECTED', errorCode: error.code}),
    );
  }
}

/**
 * Sends the pending entries one at a time, oldest first, while `canSend()` is true. Resolves to
 * false when an entry failed and needs another attempt.
 */
export async function sendEntries(queueStorage, {canSend, onSessionReceived}) {
  const deferredSessionIds = [];
  while (true) {
    let entry;
    try {
      entry = findSendableEntry(await queueStorage.readEntries(), deferredSessionIds);
      if (!entry || !canSend()) {
        return deferredSessionIds.length === 0;
      }
      await sendEntry(queueStorage, entry, onSessionReceived);
    } catch (error) {
      // A 500 may be caused by this session alone. Any other failure would repeat for the rest.
      if (error.status !== 500) {
        return false;
      }
      deferredSessionIds.push(entry.session.id);
    }
  }
}
