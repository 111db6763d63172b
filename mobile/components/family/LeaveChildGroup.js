import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {leaveChild} from '../../src/api/family';
import {useSave} from '../../src/hooks/useSave';
import {DetailGroup, DetailItem} from '../DetailGroup';
import {confirmAction} from '../sheets/confirmAction';

export function LeaveChildGroup({child}) {
  const {t} = useTranslation('parent');
  const navigation = useNavigation();
  const {name, businessName} = child;
  const save = useSave({
    request: leaveChild,
    successMessage: t('leave.done', {name}),
    onSuccess: () => navigation.popToTop(),
  });

  async function confirmLeave() {
    const question = {
      title: t('leave.title', {name}),
      message: t('leave.message', {businessName}),
      confirmLabel: t('leave.action'),
      tone: 'error',
    };
    if (await confirmAction(question)) {
      save.submit(child.id);
    }
  }

  return (
    <DetailGroup>
      <DetailItem
        icon="link-variant-off"
        tone="error"
        title={t('leave.action')}
        isDisabled={save.isPending}
        requiresNetwork
        onPress={confirmLeave}
      />
    </DetailGroup>
  );
}
