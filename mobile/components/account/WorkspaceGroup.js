import {formatList} from '@otterlane/domain/textFormats';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useWorkspace} from '../../src/hooks/useWorkspace';
import {PARENT_WORKSPACE_ID, selectWorkspace} from '../../src/stores/preferencesStore';
import {DetailGroup, DetailItem} from '../DetailGroup';
import {Icon} from '../Icon';
import {LeaveBusinessItem} from '../team/LeaveBusinessItem';

function WorkspaceItem({id, ...props}) {
  const isSelected = useWorkspace().workspaceId === id;
  return (
    <DetailItem
      role="radio"
      aria-checked={isSelected}
      trailing={isSelected && <Icon name="check" tone="primary" size={22} />}
      onPress={() => selectWorkspace(id)}
      {...props}
    />
  );
}

/** Switches between the user's businesses and their children. */
export function WorkspaceGroup() {
  const {t} = useTranslation('account');
  const navigation = useNavigation();
  const {account, membership} = useWorkspace();
  const {memberships, children} = account;
  const canLeave = membership?.role === 'COACH' && membership.status === 'ACTIVE';
  return (
    <DetailGroup title={t('workspaces.title')}>
      {memberships.map(({business, role, status}) => (
        <WorkspaceItem
          key={business.id}
          id={business.id}
          icon="storefront-outline"
          title={business.name}
          detail={t(`workspaces.${status === 'ACTIVE' ? role : status}`)}
        />
      ))}
      {children.length > 0 && (
        <WorkspaceItem
          id={PARENT_WORKSPACE_ID}
          icon="account-child-outline"
          title={formatList(children.map(child => child.name))}
          detail={t('workspaces.PARENT')}
        />
      )}
      <DetailItem
        icon="plus"
        title={t('workspaces.add')}
        onPress={() => navigation.navigate('BusinessSetup')}
      />
      {canLeave && <LeaveBusinessItem business={membership.business} />}
    </DetailGroup>
  );
}
