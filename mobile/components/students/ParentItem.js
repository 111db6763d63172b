import {useTranslation} from 'react-i18next';

import {inviteParentLink, revokeParentLink} from '../../src/api/students';
import {useSave} from '../../src/hooks/useSave';
import {openSheet} from '../../src/stores/sheetStore';
import {DetailItem} from '../DetailGroup';
import {Icon} from '../Icon';
import {Row} from '../layout/Flex';
import {chooseOption} from '../sheets/chooseOption';
import {confirmAction} from '../sheets/confirmAction';
import {StatusChip} from '../StatusChip';
import {ParentEmailSheet} from './ParentEmailSheet';

const STATUS_TONES = {LINKED: 'success', PENDING: 'warning', UNINVITED: 'secondaryText'};

export function ParentItem({student, parentLink, canEdit}) {
  const {t} = useTranslation('students');
  const {parentName, inviteEmail, invitedAt} = parentLink;
  const displayName = parentName ?? inviteEmail;
  const status = invitedAt === null ? 'UNINVITED' : parentLink.status;
  const invitationSave = useSave({
    request: inviteParentLink,
    successMessage: t('parents.add.done'),
  });
  const revocationSave = useSave({
    request: revokeParentLink,
    successMessage: t('parents.revoke.done'),
  });

  async function confirmRevoke() {
    const question = {
      title: t('parents.revoke.title'),
      message: t('parents.revoke.message', {parent: displayName, name: student.name}),
      confirmLabel: t('parents.revoke.action'),
      tone: 'error',
    };
    if (await confirmAction(question)) {
      revocationSave.submit(parentLink);
    }
  }

  async function chooseAction() {
    const pendingOptions = [
      {value: 'INVITE', label: t(`parents.invite.${status}`), icon: 'email-fast-outline'},
      {value: 'CORRECT', label: t('parents.correct.title'), icon: 'pencil-outline'},
    ];
    const options = [
      ...(status === 'LINKED' ? [] : pendingOptions),
      {value: 'REVOKE', label: t('parents.revoke.action'), icon: 'link-variant-off', tone: 'error'},
    ].map(option => ({...option, requiresNetwork: true}));
    const action = await chooseOption({
      title: t('parents.parentOf', {name: student.name}),
      message: displayName,
      options,
    });
    if (action === 'INVITE') {
      invitationSave.submit(parentLink);
    } else if (action === 'CORRECT') {
      openSheet(ParentEmailSheet, {student, parentLink});
    } else if (action === 'REVOKE') {
      confirmRevoke();
    }
  }

  return (
    <DetailItem
      icon="account-child-outline"
      title={displayName}
      detail={parentName && inviteEmail}
      trailing={canEdit && <Icon name="dots-horizontal" />}
      isDisabled={invitationSave.isPending || revocationSave.isPending}
      onPress={canEdit ? chooseAction : undefined}
    >
      <Row>
        <StatusChip label={t(`parents.${status}`)} tone={STATUS_TONES[status]} />
      </Row>
    </DetailItem>
  );
}
