import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useWorkspace} from '../../src/hooks/useWorkspace';
import {DetailGroup, DetailItem} from '../DetailGroup';

/** The two ways in which an Owner gives up the current business. */
export function OwnershipGroup() {
  const {t} = useTranslation('ownership');
  const navigation = useNavigation();
  return (
    <DetailGroup title={useWorkspace().business.name}>
      <DetailItem
        icon="key-outline"
        title={t('transfer.title')}
        detail={t('transfer.detail')}
        onPress={() => navigation.navigate('TransferBusiness')}
      />
      <DetailItem
        icon="store-remove-outline"
        tone="error"
        title={t('closing.title')}
        detail={t('closing.detail')}
        onPress={() => navigation.navigate('CloseBusiness')}
      />
    </DetailGroup>
  );
}
