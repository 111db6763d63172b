import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {reactivateCoach, resendCoachInvitation, withdrawCoachInvitation} from '../../src/api/team';
import {useSave} from '../../src/hooks/useSave';
import {openSheet} from '../../src/stores/sheetStore';
import {DetailGroup, DetailItem} from '../DetailGroup';
import {confirmAction} from '../sheets/confirmAction';
import {DeactivateCoachSheet} from './DeactivateCoachSheet';

function InvitedActions({member: {id, email}}) {
  const {t} = useTranslation('team');
  const invitationSave = useSave({
    request: resendCoachInvitation,
    successMessage: t('invite.done'),
  });
  const withdrawalSave = useSave({
    request: withdrawCoachInvitation,
    successMessage: t('withdraw.done'),
    onSuccess: useNavigation().goBack,
  });

  async function confirmWithdrawal() {
    const isConfirmed = await confirmAction({
      title: t('withdraw.title'),
      message: t('withdraw.message', {email}),
      confirmLabel: t('withdraw.confirm'),
      tone: 'error',
    });
    if (isConfirmed) {
      withdrawalSave.submit(id);
    }
  }

  return (
    <>
      <DetailItem
        icon="email-sync-outline"
        title={t('invite.resend')}
        isDisabled={invitationSave.isPending}
        requiresNetwork
        onPress={() => invitationSave.submit(id)}
      />
      <DetailItem
        icon="email-remove-outline"
        tone="error"
        title={t('withdraw.action')}
        isDisabled={withdrawalSave.isPending}
        requiresNetwork
        onPress={confirmWithdrawal}
      />
    </>
  );
}

function ActiveActions({member}) {
  const {t} = useTranslation('team');
  return (
    <DetailItem
      icon="account-off-outline"
      tone="error"
      title={t('deactivate.action')}
      detail={t('deactivate.detail')}
      requiresNetwork
      onPress={() => openSheet(DeactivateCoachSheet, {member})}
    />
  );
}

function DeactivatedActions({member: {id, name, email, hasLeft}}) {
  const {t} = useTranslation('team');
  const navigation = useNavigation();
  const save = useSave({request: reactivateCoach, successMessage: t('reactivate.done', {name})});
  return hasLeft ? (
    <DetailItem
      icon="email-plus-outline"
      title={t('invite.again')}
      detail={t('invite.againDetail')}
      onPress={() => navigation.navigate('InviteCoach', {email})}
    />
  ) : (
    <DetailItem
      icon="account-check-outline"
      title={t('reactivate.action')}
      detail={t('reactivate.detail')}
      isDisabled={save.isPending}
      requiresNetwork
      onPress={() => save.submit(id)}
    />
  );
}

const ACTIONS_BY_STATUS = {
  INVITED: InvitedActions,
  ACTIVE: ActiveActions,
  DEACTIVATED: DeactivatedActions,
};

export function MemberActions({member}) {
  const Actions = ACTIONS_BY_STATUS[member.status];
  return (
    <DetailGroup>
      <Actions member={member} />
    </DetailGroup>
  );
}
