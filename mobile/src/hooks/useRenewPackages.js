import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {renewPackages} from '../api/sales';
import {displayToast} from '../stores/toastStore';
import {useSave} from './useSave';
import {useWorkspace} from './useWorkspace';

const RENEWALS_PER_REQUEST = 25;

/**
 * A useSave for `{previews, offerId?}` that sends them in chunks. While it runs, `progress` is
 * `{doneCount, totalCount}`. `onAllSent` is called when the server skipped none.
 */
export function useRenewPackages({onAllSent}) {
  const {t} = useTranslation('sales');
  const {business} = useWorkspace();
  const [progress, setProgress] = useState(null);

  async function sendChunks({previews, offerId}, {headers}) {
    let sentCount = 0;
    for (let start = 0; start < previews.length; start += RENEWALS_PER_REQUEST) {
      setProgress({doneCount: start, totalCount: previews.length});
      const chunk = previews.slice(start, start + RENEWALS_PER_REQUEST);
      // Each chunk has its own key, so on Retry a finished chunk returns its first result.
      const options = {headers: {'Idempotency-Key': `${headers['Idempotency-Key']}:${start}`}};
      const {sent} = await renewPackages(business.id, {previews: chunk, offerId}, options);
      sentCount += sent.length;
    }
    return {sentCount, skippedCount: previews.length - sentCount};
  }

  function reportResult({sentCount, skippedCount}) {
    setProgress(null);
    const sent = t('result.sent', {count: sentCount});
    if (skippedCount > 0) {
      displayToast({message: t('result.skipped', {sent, count: skippedCount}), tone: 'warning'});
    } else {
      displayToast({message: sent});
      onAllSent();
    }
  }

  const save = useSave({request: sendChunks, onSuccess: reportResult});
  return {...save, progress: save.isPending ? progress : null};
}
