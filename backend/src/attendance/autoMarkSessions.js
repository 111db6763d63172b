import {addHours} from '@otterlane/domain/dates';

import {sql} from '../database/query.js';
import {runTransaction} from '../database/runTransaction.js';
import {runForEachBusiness} from '../jobs/runForEachBusiness.js';
import {lockSchedule, lockSessions} from '../scheduling/sessionLocksSql.js';
import {lockStudents} from '../students/studentsSql.js';
import {listAutoMarkSessionIds, listRosterMarks, recordAutoMarking} from './attendanceSql.js';
import {saveMarks} from './saveMarks.js';

const AUTO_MARK_DELAY_HOURS = 24;
const MAX_SESSIONS_PER_RUN = 1000;

async function autoMarkBusinessSessions(transaction, context) {
  await lockSchedule(transaction, context.business.id);
  const sessionIds = await listAutoMarkSessionIds(transaction, context.business, {
    endedBefore: addHours(context.now, -AUTO_MARK_DELAY_HOURS),
    limit: MAX_SESSIONS_PER_RUN,
  });
  const sessions = await lockSessions(transaction, sessionIds);
  const heldSessionIds = sessions.filter(({status}) => status !== 'CANCELLED').map(({id}) => id);

  const marks = (await listRosterMarks(transaction, heldSessionIds))
    .filter(mark => mark.outcome === null && !mark.isAbsenceReported)
    .map(mark => ({...mark, outcome: 'ATTENDED'}));
  const studentIds = marks.map(mark => mark.studentId);
  await lockStudents(transaction, studentIds);
  await saveMarks(transaction, context, marks);
  await recordAutoMarking(transaction, sessionIds, context.now);
}

export function autoMarkSessions(dependencies) {
  return runForEachBusiness(
    dependencies,
    context =>
      runTransaction(dependencies.databasePool, transaction =>
        autoMarkBusinessSessions(transaction, context),
      ),
    sql`auto_mark_enabled_at IS NOT NULL`,
  );
}
