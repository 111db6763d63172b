import {useTranslation} from 'react-i18next';

import {WorkspaceGroup} from '../../components/account/WorkspaceGroup';
import {DetailGroup, DetailItem} from '../../components/DetailGroup';
import {GroupHeading} from '../../components/GroupHeading';
import {Hero} from '../../components/Hero';
import {Column} from '../../components/layout/Flex';
import {ScrollScreen} from '../../components/layout/ScrollScreen';
import {NotificationSettingsGroup} from '../../components/notifications/NotificationSettingsGroup';
import {OwnershipGroup} from '../../components/ownership/OwnershipGroup';
import {SegmentedControl} from '../../components/SegmentedControl';
import {useSignOut} from '../../src/hooks/useSignOut';
import {useWorkspace} from '../../src/hooks/useWorkspace';
import {selectAppearance, usePreferencesStore} from '../../src/stores/preferencesStore';

export function SettingsScreen({navigation}) {
  const {t} = useTranslation('account');
  const {account, hasPermission} = useWorkspace();
  const confirmSignOut = useSignOut();
  const appearance = usePreferencesStore(state => state.appearance);
  const appearanceOptions = ['system', 'light', 'dark'].map(value => ({
    value,
    label: t(`appearance.${value}`),
  }));
  return (
    <ScrollScreen>
      <Hero name={account.user.name} detail={account.user.email} />
      <NotificationSettingsGroup />
      <Column gap={8}>
        <GroupHeading title={t('appearance.title')} />
        <SegmentedControl
          options={appearanceOptions}
          value={appearance}
          onChange={selectAppearance}
        />
      </Column>
      <WorkspaceGroup />
      {hasPermission('manageBusiness') && <OwnershipGroup />}
      <DetailGroup title={t('account')}>
        <DetailItem
          icon="account-edit-outline"
          title={t('profile.title')}
          onPress={() => navigation.navigate('EditProfile')}
        />
        <DetailItem icon="logout" title={t('signOut.action')} onPress={confirmSignOut} />
        <DetailItem
          icon="delete-outline"
          tone="error"
          title={t('ownership:deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </DetailGroup>
    </ScrollScreen>
  );
}
