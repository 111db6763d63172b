import {useTranslation} from 'react-i18next';

import {InvitationCards} from '../../components/account/InvitationCards';
import {EmptyState} from '../../components/EmptyState';
import {ScrollScreen} from '../../components/layout/ScrollScreen';
import {useWorkspace} from '../../src/hooks/useWorkspace';

export function DeactivatedScreen({navigation}) {
  const {t} = useTranslation('account');
  const {business} = useWorkspace();
  return (
    <ScrollScreen>
      <InvitationCards />
      <EmptyState
        icon="lock-outline"
        title={t('noAccess.title')}
        message={t('deactivated', {businessName: business.name})}
        action={{label: t('accountSettings'), onPress: () => navigation.navigate('Settings')}}
      />
    </ScrollScreen>
  );
}
