import {listFutureUnmarkedSessionIds, removeFromRosters} from '../scheduling/rosterSql.js';
import {removeStudentFromSeries} from '../scheduling/seriesSql.js';
import {lockSchedule, lockSessions} from '../scheduling/sessionLocksSql.js';
import {updateStudent} from './updateStudent.js';

export async function archiveStudent(transaction, context, studentId) {
  await lockSchedule(transaction, context.business.id);
  const sessionIds = await listFutureUnmarkedSessionIds(transaction, studentId, context.now);
  await lockSessions(transaction, sessionIds);
  await removeFromRosters(transaction, sessionIds, studentId);
  await removeStudentFromSeries(transaction, {businessId: context.business.id, studentId});
  return updateStudent(transaction, context, studentId, {archived: true});
}
