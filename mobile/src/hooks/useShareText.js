import {useTranslation} from 'react-i18next';

import {useServices} from '../services/ServicesContext';
import {displayToast} from '../stores/toastStore';

/**
 * `shareText(text)` opens the share sheet, and reports a failure in a toast.
 * `offerSharing(confirmation, text)` shows `confirmation` in a toast with a button that does so.
 */
export function useShareText() {
  const {t} = useTranslation('cancellations');
  const {sharing} = useServices();

  async function shareText(text) {
    try {
      await sharing.shareText(text);
    } catch {
      displayToast({message: t('share.failed'), tone: 'error'});
    }
  }

  function offerSharing(confirmation, text) {
    const action = {label: t('share.action'), onPress: () => shareText(text)};
    displayToast({message: confirmation, action});
  }

  return {shareText, offerSharing};
}
