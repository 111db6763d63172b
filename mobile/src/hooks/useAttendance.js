import {formatDay} from '@otterlane/domain/dateFormats';
import {getLocalDate} from '@otterlane/domain/dates';
import {useTranslation} from 'react-i18next';

import {confirmAction} from '../../components/sheets/confirmAction';
import {markAttendance} from '../api/sessions';
import {displayToast} from '../stores/toastStore';
import {useSave} from './useSave';
import {useWorkspace} from './useWorkspace';

function reverseMark({studentId, outcome, previousOutcome}) {
  return {studentId, outcome: previousOutcome, previousOutcome: outcome};
}

/** Returns `markStudents(students, outcome)` for entries of the session's roster. null unmarks. */
export function useAttendance(session) {
  const {t} = useTranslation('lessons');
  const {business, today} = useWorkspace();
  const save = useSave({
    request: ({marks}, options) =>
      markAttendance(session.id, {version: session.version, marks}, options),
    onSuccess: (response, {marks, message}) => {
      if (message) {
        const undoMarks = () => save.submit({marks: marks.map(reverseMark)});
        displayToast({message, action: {label: t('undo'), onPress: undoMarks}});
      }
    },
  });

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
    save.submit({
      marks: students.map(student => ({
        studentId: student.id,
        outcome,
        previousOutcome: student.outcome,
      })),
      message: t(outcome ? 'attendance.marked' : 'attendance.unmarked', {
        count: students.length,
        name: students[0].name,
        outcome: outcome && t(`outcome.${outcome}`),
      }),
    });
  };
}
