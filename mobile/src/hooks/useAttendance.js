import {formatDay} from '@otterlane/domain/dateFormats';
import {getLocalDate} from '@otterlane/domain/dates';
import {useTranslation} from 'react-i18next';

import {confirmAction} from '../../components/sheets/confirmAction';
import {getAttendanceQueue} from '../stores/attendanceQueueStore';
import {displayToast} from '../stores/toastStore';
import {useWorkspace} from './useWorkspace';

function reverseMark({studentId, outcome, previousOutcome}) {
  return {studentId, outcome: previousOutcome, previousOutcome: outcome};
}

/**
 * Returns `markStudents(students, outcome)`, which queues marks for entries of the roster of a
 * useQueuedMarks `session`. A null `outcome` unmarks.
 */
export function useAttendance(session) {
  const {t} = useTranslation('lessons');
  const {business, today} = useWorkspace();

  async function enqueueMarks(marks, successToast) {
    try {
      await getAttendanceQueue().enqueueMarks(session, business.timezone, marks);
      if (successToast) {
        displayToast(successToast);
      }
    } catch {
      const action = {label: t('retry'), onPress: () => enqueueMarks(marks, successToast)};
      displayToast({message: t('offline:storageFailed'), tone: 'error', action});
    }
  }

  function confirmEarlyMark(date) {
    return confirmAction({
      title: t('attendance.earlyTitle'),
      message: t('attendance.earlyMessage', {day: formatDay(date)}),
      confirmLabel: t('attendance.earlyConfirm'),
    });
  }

  return async function markStudents(students, outcome) {
    const date = getLocalDate(session.startsAt, business.timezone);
    if (outcome !== null && date > today && !(await confirmEarlyMark(date))) {
      return;
    }
    const marks = students.map(student => ({
      studentId: student.id,
      outcome,
      previousOutcome: student.outcome,
    }));
    const message = t(outcome ? 'attendance.marked' : 'attendance.unmarked', {
      count: students.length,
      name: students[0].name,
      outcome: outcome && t(`outcome.${outcome}`),
    });
    const action = {label: t('undo'), onPress: () => enqueueMarks(marks.map(reverseMark))};
    await enqueueMarks(marks, {message, action});
  };
}
