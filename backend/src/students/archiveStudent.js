import {listAffectedBookings, notifyRosterChange} from '../scheduling/notifyRosterChange.js';
import {listFutureUnmarkedSessionIds, removeFromRosters} from '../scheduling/rosterSql.js';
import {removeStudentFromSeries} from '../scheduling/seriesSql.js';
import {lockSchedule} from '../scheduling/sessionLocksSql.js';
import {lockSessionRecords} from '../scheduling/sessionScope.js';
import {updateStudent} from './updateStudent.js';

export async function archiveStudent(transaction, context, studentId) {
  await lockSchedule(transaction, context.business.id);
  const sessionIds = await listFutureUnmarkedSessionIds(transaction, studentId, context.now);
  const sessions = await lockSessionRecords(transaction, sessionIds);
  await removeFromRosters(transaction, sessionIds, studentId);
  await removeStudentFromSeries(transaction, {businessId: context.business.id, studentId});
  const bookings = listAffectedBookings(sessions, id => id === studentId);
  await notifyRosterChange(transaction, context, 'STUDENT_REMOVED', bookings);
  return updateStudent(transaction, context, studentId, {archived: true});
}
