import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {ACCOUNT_QUERY} from '../../src/api/account';
import {answerTransfer} from '../../src/api/ownership';
import {queryClient} from '../../src/api/queryClient';
import {useSave} from '../../src/hooks/useSave';
import {useWorkspace} from '../../src/hooks/useWorkspace';
import {displayToast} from '../../src/stores/toastStore';
import {OfferCard} from '../account/OfferCard';

export function TransferOfferCard() {
  const {t} = useTranslation('ownership');
  const navigation = useNavigation();
  const {business} = useWorkspace();
  const save = useSave({
    request: (input, options) => answerTransfer(business.id, input, options),
    onSuccess: (account, {isAccepted}) => {
      queryClient.setQueryData(ACCOUNT_QUERY.queryKey, account);
      if (isAccepted) {
        displayToast({message: t('offer.accepted')});
        navigation.navigate('BusinessSettings');
      }
    },
  });
  return (
    <OfferCard
      icon="key-outline"
      title={t('offer.title', {businessName: business.name})}
      message={t('offer.message')}
      save={save}
    />
  );
}
