import {useTranslation} from 'react-i18next';

import {confirmAction} from '../../components/sheets/confirmAction';
import {signOut} from '../authentication';
import {useServices} from '../services/ServicesContext';

/** Returns a function that asks for confirmation, then signs out. */
export function useSignOut() {
  const {t} = useTranslation('account');
  const services = useServices();

  return async function confirmSignOut() {
    const isConfirmed = await confirmAction({
      title: t('signOut.title'),
      message: t('signOut.message'),
      confirmLabel: t('signOut.action'),
    });
    if (isConfirmed) {
      await signOut(services);
    }
  };
}
