import {useTranslation} from 'react-i18next';

import {undoBulkCancellation} from '../../src/api/cancellations';
import {useSave} from '../../src/hooks/useSave';
import {describeRestoration} from '../../src/i18n/describeCancellation';
import {displayToast} from '../../src/stores/toastStore';
import {DetailItem} from '../DetailGroup';
import {confirmAction} from '../sheets/confirmAction';

export function UndoCancellationItem({bulkCancellation: {id, restorableCount, extensionDays}}) {
  const {t} = useTranslation('cancellations');
  const save = useSave({
    request: (input, options) => undoBulkCancellation(id, options),
    onSuccess: restoration => displayToast({message: describeRestoration(restoration)}),
  });

  async function confirmUndo() {
    const isConfirmed = await confirmAction({
      title: t('undoing.question', {count: restorableCount}),
      message: t(extensionDays ? 'undoing.messageWithExtension' : 'undoing.message'),
      confirmLabel: t('undoing.confirm'),
    });
    if (isConfirmed) {
      save.submit();
    }
  }

  return (
    <DetailItem
      icon="undo-variant"
      title={t('undoing.action')}
      detail={t('undoing.hint', {count: restorableCount})}
      requiresNetwork
      isDisabled={save.isPending}
      onPress={confirmUndo}
    />
  );
}
