import {useTranslation} from 'react-i18next';

import {assignCoach} from '../api/assignment';
import {displayToast} from '../stores/toastStore';
import {useSave} from './useSave';

/** A useSave whose input is `{version, coachMembershipId, scope}`. */
export function useAssignCoach(sessionId, onAssigned) {
  const {t} = useTranslation('team');
  return useSave({
    request: (input, options) => assignCoach(sessionId, input, options),
    onSuccess: ({coachName: name, conflicts}) => {
      displayToast(
        conflicts.length > 0
          ? {message: t('assign.doneWithConflict', {name}), tone: 'warning'}
          : {message: t('assign.done', {name})},
      );
      onAssigned?.();
    },
  });
}
