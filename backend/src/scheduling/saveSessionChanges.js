import {notifySessionChanges} from './notifySessionChanges.js';
import {updateSessionRecords} from './sessionRecordsSql.js';

/**
 * Stores `changes`, which are `{before, after}` pairs of locked session records, and sends each
 * affected parent and coach one notice of `noticeType`.
 */
export async function saveSessionChanges(transaction, context, noticeType, changes) {
  const sessions = changes.map(change => change.after);
  await updateSessionRecords(transaction, context, sessions);
  await notifySessionChanges(transaction, context, noticeType, changes);
}
