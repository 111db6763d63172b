import {formatMoney} from '@otterlane/domain/money';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../../components/AppText';
import {EmptyState} from '../../../components/EmptyState';
import {FloatingAddButton} from '../../../components/FloatingAddButton';
import {IconTile} from '../../../components/IconTile';
import {PagedList} from '../../../components/layout/PagedList';
import {ListRow} from '../../../components/ListRow';
import {describePackageTerms} from '../../../components/sales/describePackage';
import {getPackageOffersQuery} from '../../../src/api/sales';
import {usePagedQuery} from '../../../src/hooks/useApiQuery';
import {useWorkspace} from '../../../src/hooks/useWorkspace';

export function PackageOffersScreen({navigation}) {
  const {t} = useTranslation('sales');
  const offersQuery = usePagedQuery(getPackageOffersQuery(useWorkspace().business.id));
  const openOffer = offerId => navigation.navigate('PackageOffer', {offerId});
  const addAction = {label: t('offer.add'), onPress: openOffer};
  return (
    <>
      <PagedList
        query={offersQuery}
        renderItem={offer => (
          <ListRow
            leading={<IconTile icon="ticket-outline" size={46} />}
            title={offer.name}
            detail={describePackageTerms(offer)}
            onPress={() => openOffer(offer.id)}
          >
            <AppText variant="bodyStrong" tone="primary">
              {formatMoney(offer.priceCents)}
            </AppText>
          </ListRow>
        )}
        emptyState={
          <EmptyState
            icon="ticket-outline"
            title={t('offer.empty.title')}
            message={t('offer.empty.message')}
            action={addAction}
          />
        }
      />
      {offersQuery.data?.length > 0 && <FloatingAddButton {...addAction} />}
    </>
  );
}
