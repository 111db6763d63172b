import {useTranslation} from 'react-i18next';

import {useServices} from '../services/ServicesContext';
import {displayToast} from '../stores/toastStore';

/**
 * `shareMessage(text)` opens the share sheet. `offerMessage(confirmation, text)` shows
 * `confirmation` in a toast with a button that does so.
 */
export function useParentMessage() {
  const {t} = useTranslation('cancellations');
  const {sharing} = useServices();

  async function shareMessage(text) {
    try {
      await sharing.shareText(text);
    } catch {
      displayToast({message: t('share.failed'), tone: 'error'});
    }
  }

  function offerMessage(confirmation, text) {
    const action = {label: t('share.action'), onPress: () => shareMessage(text)};
    displayToast({message: confirmation, action});
  }

  return {shareMessage, offerMessage};
}
