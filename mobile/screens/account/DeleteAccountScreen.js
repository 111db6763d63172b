import {formatList} from '@otterlane/domain/textFormats';
import {useTranslation} from 'react-i18next';

import {ConsequenceGroup} from '../../components/account/ConsequenceGroup';
import {Button} from '../../components/Button';
import {Callout} from '../../components/Callout';
import {KeyboardAwareScreen} from '../../components/layout/KeyboardAwareScreen';
import {OwnershipGroup} from '../../components/ownership/OwnershipGroup';
import {confirmAction} from '../../components/sheets/confirmAction';
import {deleteAccount} from '../../src/api/account';
import {signOut} from '../../src/authentication';
import {useSave} from '../../src/hooks/useSave';
import {useWorkspace} from '../../src/hooks/useWorkspace';
import {countMarks} from '../../src/offline/queueEntries';
import {useServices} from '../../src/services/ServicesContext';
import {getQueueEntries} from '../../src/stores/attendanceQueueStore';
import {displayToast} from '../../src/stores/toastStore';

export function DeleteAccountScreen() {
  const {t} = useTranslation('ownership');
  const services = useServices();
  const {account, hasPermission} = useWorkspace();
  const ownedNames = account.memberships
    .filter(({role}) => role === 'OWNER')
    .map(({business}) => business.name);
  const consequenceIcons = {
    erasure: 'delete-outline',
    ...(account.children.length > 0 && {children: 'account-child-outline'}),
    ...(account.memberships.length > 0 && {lessons: 'whistle-outline'}),
    invoices: 'receipt-text-outline',
  };
  const save = useSave({
    request: deleteAccount,
    onSuccess: async () => {
      await signOut(services);
      displayToast({message: t('deletion.done')});
    },
  });

  async function confirmDeletion() {
    const question = {
      title: t('deletion.question'),
      message: t('deletion.warning', {count: countMarks(getQueueEntries())}),
      confirmLabel: t('deletion.confirm'),
      cancelLabel: t('deletion.cancel'),
      tone: 'error',
    };
    if (await confirmAction(question)) {
      save.submit();
    }
  }

  const deleteButton = (
    <Button
      label={t('deletion.action')}
      tone="error"
      requiresNetwork
      isDisabled={ownedNames.length > 0}
      isLoading={save.isPending}
      onPress={confirmDeletion}
    />
  );
  return (
    <KeyboardAwareScreen footer={deleteButton}>
      {ownedNames.length > 0 && (
        <Callout
          icon="storefront-outline"
          tone="warning"
          title={t('deletion.owner.title', {businessNames: formatList(ownedNames)})}
          message={t('deletion.owner.message', {count: ownedNames.length})}
        />
      )}
      {hasPermission('manageBusiness') && <OwnershipGroup />}
      <ConsequenceGroup textKey="deletion" icons={consequenceIcons} />
    </KeyboardAwareScreen>
  );
}
