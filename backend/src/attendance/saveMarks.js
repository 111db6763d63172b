import {listUniqueValues} from '@otterlane/domain/collections';

import {settleCredits} from '../credits/settleCredits.js';
import {updateSessionCompletion} from '../scheduling/sessionRecordsSql.js';
import {writeMarks} from './attendanceSql.js';

/**
 * Stores marks and updates credits and session statuses to match. Each mark is a row of
 * listRosterMarks, read under the session and student locks, with the session's `startsAt` and the
 * new `outcome`.
 */
export async function saveMarks(transaction, context, marks) {
  if (marks.length === 0) {
    return;
  }
  const studentIds = listUniqueValues(marks.map(mark => mark.studentId));
  const sessionIds = listUniqueValues(marks.map(mark => mark.sessionId));
  const reversedMarks = marks.filter(({outcome}) => outcome === null || outcome === 'EXCUSED');

  await writeMarks(transaction, context, marks);
  await settleCredits(transaction, context, studentIds, reversedMarks);
  await updateSessionCompletion(transaction, sessionIds);
}
