import {useTranslation} from 'react-i18next';

import {confirmAction} from '../../components/sheets/confirmAction';
import {signOut} from '../authentication';
import {countMarks} from '../offline/queueEntries';
import {useServices} from '../services/ServicesContext';
import {getQueueEntries} from '../stores/attendanceQueueStore';

/** Returns a function that asks for confirmation, then signs out. */
export function useSignOut() {
  const {t} = useTranslation('account');
  const services = useServices();

  function createQuestion() {
    const count = countMarks(getQueueEntries());
    if (count > 0) {
      return {
        title: t('offline:signOut.title', {count}),
        message: t('offline:signOut.message', {count}),
        confirmLabel: t('offline:signOut.confirm'),
        cancelLabel: t('offline:signOut.cancel'),
        tone: 'error',
      };
    }
    return {
      title: t('signOut.title'),
      message: t('signOut.message'),
      confirmLabel: t('signOut.action'),
    };
  }

  return async function confirmSignOut() {
    if (await confirmAction(createQuestion())) {
      await signOut(services);
    }
  };
}
