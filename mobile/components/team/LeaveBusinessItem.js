import {useTranslation} from 'react-i18next';

import {leaveBusiness} from '../../src/api/team';
import {useSave} from '../../src/hooks/useSave';
import {DetailItem} from '../DetailGroup';
import {confirmAction} from '../sheets/confirmAction';

export function LeaveBusinessItem({business: {id, name}}) {
  const {t} = useTranslation('team');
  const save = useSave({request: leaveBusiness, successMessage: t('leave.done', {name})});

  async function confirmLeave() {
    const isConfirmed = await confirmAction({
      title: t('leave.title', {name}),
      message: t('leave.message'),
      confirmLabel: t('leave.confirm'),
      tone: 'error',
    });
    if (isConfirmed) {
      save.submit(id);
    }
  }

  return (
    <DetailItem
      icon="account-arrow-right-outline"
      tone="error"
      title={t('leave.action', {name})}
      isDisabled={save.isPending}
      requiresNetwork
      onPress={confirmLeave}
    />
  );
}
