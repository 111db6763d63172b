import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {describeError} from '../i18n/describeError';
import {useServices} from '../services/ServicesContext';
import {displayToast} from '../stores/toastStore';

// Without it, Excel does not read the file as UTF-8.
const BYTE_ORDER_MARK = '\uFEFF';

/** `shareCsv()` opens the share sheet with the text that `loadCsv()` resolves to. */
export function useShareCsv(fileName, loadCsv) {
  const {t} = useTranslation();
  const {sharing} = useServices();
  const {mutate, isPending} = useMutation({
    mutationFn: async () => {
      const text = `${BYTE_ORDER_MARK}${await loadCsv()}`;
      await sharing.shareTextFile({fileName, mimeType: 'text/csv', text});
    },
    onError: error => {
      const action = {label: t('retry'), onPress: () => mutate()};
      displayToast({message: describeError(error), tone: 'error', action});
    },
  });
  return {shareCsv: () => mutate(), isPending};
}
