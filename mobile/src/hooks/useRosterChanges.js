import {formatDay} from '@otterlane/domain/dateFormats';
import {formatList} from '@otterlane/domain/textFormats';
import {useTranslation} from 'react-i18next';

import {SCOPES} from '../../components/lessons/LessonFields';
import {chooseOption} from '../../components/sheets/chooseOption';
import {confirmAction} from '../../components/sheets/confirmAction';
import {StudentPickerSheet} from '../../components/students/StudentPickerSheet';
import {addSessionStudent, removeSessionStudent} from '../api/sessions';
import {openSheet} from '../stores/sheetStore';
import {displayToast} from '../stores/toastStore';
import {useSave} from './useSave';

const SCOPE_ICONS = {
  THIS_ONLY: 'calendar-today-outline',
  THIS_AND_FOLLOWING: 'calendar-sync-outline',
};

/** Returns the flows that add a student to the session or remove one. */
export function useRosterChanges(session) {
  const {t} = useTranslation('lessons');
  const {version} = session;
  const removalSave = useSave({
    request: (input, options) => removeSessionStudent(session.id, input, options),
  });
  const additionSave = useSave({
    request: (input, options) => addSessionStudent(session.id, input, options),
    onSuccess: ({conflicts}) => {
      const days = conflicts
        .filter(({type}) => type === 'STUDENT')
        .map(({date}) => formatDay(date));
      if (days.length > 0) {
        displayToast({
          message: t('roster.addedWithConflict', {days: formatList(days)}),
          tone: 'warning',
        });
      }
    },
  });

  function chooseScope(textKey, {name}, message) {
    const options = SCOPES.map(value => ({
      value,
      icon: SCOPE_ICONS[value],
      label: t(`scope.${value}`),
      detail: t(`${textKey}.${value}`),
    }));
    return chooseOption({title: t(`${textKey}.title`, {name}), message, options});
  }

  async function addStudent() {
    const student = await openSheet(StudentPickerSheet, {
      title: t('roster.add'),
      excludedIds: session.studentIds,
    });
    if (!student) {
      return;
    }
    const scope = session.seriesId ? await chooseScope('roster.addScope', student) : 'THIS_ONLY';
    if (scope) {
      additionSave.submit({version, studentId: student.id, scope});
    }
  }

  async function chooseRemovalScope(student) {
    const message = student.outcome && t('roster.markedWarning');
    if (session.seriesId) {
      return chooseScope('roster.removeScope', student, message);
    }
    const question = {
      title: t('roster.removeScope.title', {name: student.name}),
      message,
      confirmLabel: t('roster.remove'),
      tone: 'error',
    };
    return (await confirmAction(question)) ? 'THIS_ONLY' : undefined;
  }

  async function removeStudent(student) {
    const scope = await chooseRemovalScope(student);
    if (scope) {
      removalSave.submit({
        version,
        studentId: student.id,
        scope,
        discardMarks: student.outcome !== null,
      });
    }
  }

  return {addStudent, removeStudent};
}
