import {useTranslation} from 'react-i18next';

import {reissueInvoices} from '../../src/api/invoices';
import {useSave} from '../../src/hooks/useSave';
import {useWorkspace} from '../../src/hooks/useWorkspace';
import {displayToast} from '../../src/stores/toastStore';
import {Button} from '../Button';
import {SheetBody} from '../sheets/SheetBody';

/** Offers to replace the `count` unpaid invoices that name an earlier PayNow proxy. */
export function ReissueSheet({count, onClose}) {
  const {t} = useTranslation('invoices');
  const {business} = useWorkspace();
  const save = useSave({
    request: reissueInvoices,
    onSuccess: ({reissuedCount}) => {
      displayToast({message: t('reissue.done', {count: reissuedCount})});
      onClose();
    },
  });
  return (
    <SheetBody
      title={t('reissue.title', {count})}
      message={t('reissue.message', {count})}
      onClose={onClose}
    >
      <Button
        label={t('reissue.submit')}
        requiresNetwork
        isLoading={save.isPending}
        onPress={() => save.submit(business.id)}
      />
      <Button label={t('notNow')} variant="tinted" tone="secondaryText" onPress={onClose} />
    </SheetBody>
  );
}
