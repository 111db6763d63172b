import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {EntryHeading} from '../../components/account/EntryHeading';
import {InvitationCards} from '../../components/account/InvitationCards';
import {RoleOption} from '../../components/account/RoleOption';
import {Button} from '../../components/Button';
import {ScrollScreen} from '../../components/layout/ScrollScreen';
import {useWorkspace} from '../../src/hooks/useWorkspace';
import {PARENT_WORKSPACE_ID, selectWorkspace} from '../../src/stores/preferencesStore';

const ROLE_ICONS = {OWNER: 'whistle-outline', PARENT: 'account-child-outline'};

function RoleOptions({navigation}) {
  const {t} = useTranslation('account');
  const [selectedRole, setSelectedRole] = useState(null);

  function continueWithRole() {
    if (selectedRole === 'OWNER') {
      navigation.navigate('BusinessSetup');
    } else {
      selectWorkspace(PARENT_WORKSPACE_ID);
    }
  }

  return (
    <>
      {Object.entries(ROLE_ICONS).map(([role, icon]) => (
        <RoleOption
          key={role}
          icon={icon}
          title={t(`role.${role}.title`)}
          detail={t(`role.${role}.detail`)}
          isSelected={role === selectedRole}
          onPress={() => setSelectedRole(role)}
        />
      ))}
      <Button label={t('continue')} isDisabled={selectedRole === null} onPress={continueWithRole} />
    </>
  );
}

export function RoleChoiceScreen({navigation}) {
  const {t} = useTranslation('account');
  const isInvited = useWorkspace().account.invitations.length > 0;
  return (
    <ScrollScreen>
      <EntryHeading
        icon="swim"
        title={t('role.title')}
        message={t(isInvited ? 'role.invitedMessage' : 'role.message')}
      />
      {isInvited ? <InvitationCards /> : <RoleOptions navigation={navigation} />}
      <Button
        label={t('accountSettings')}
        variant="plain"
        isCompact
        onPress={() => navigation.navigate('Settings')}
      />
    </ScrollScreen>
  );
}
