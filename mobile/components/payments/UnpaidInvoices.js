import {formatDate} from '@otterlane/domain/dateFormats';
import {formatMoney} from '@otterlane/domain/money';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {getFamilyInvoicesQuery} from '../../src/api/familyInvoices';
import {usePagedQuery} from '../../src/hooks/useApiQuery';
import {AppText} from '../AppText';
import {Callout} from '../Callout';
import {DetailItem} from '../DetailGroup';
import {IconTile} from '../IconTile';
import {PreviewGroup} from '../PreviewGroup';

function UnpaidInvoiceItem({invoice}) {
  const {id, studentName, totalCents, dueDate, isOverdue} = invoice;
  const {t} = useTranslation('payments');
  const navigation = useNavigation();
  return (
    <DetailItem
      leading={<IconTile icon="qrcode" tone={isOverdue ? 'error' : 'primary'} />}
      title={t('unpaid.item', {total: formatMoney(totalCents), studentName})}
      onPress={() => navigation.navigate('Invoice', {invoiceId: id})}
    >
      <AppText variant="detail" tone={isOverdue ? 'error' : 'secondaryText'}>
        {t(isOverdue ? 'unpaid.overdueSince' : 'dueOn', {date: formatDate(dueDate)})}
      </AppText>
    </DetailItem>
  );
}

/** The invoices that a parent still has to pay. Renders nothing when there are none. */
export function UnpaidInvoices() {
  const {t} = useTranslation('payments');
  const navigation = useNavigation();
  const invoicesQuery = usePagedQuery(getFamilyInvoicesQuery('SENT'));
  if (invoicesQuery.isLoadingError) {
    return (
      <Callout
        icon="alert-circle-outline"
        tone="warning"
        title={t('unpaid.loadFailed')}
        message={t('unpaid.retry')}
        onPress={invoicesQuery.refetch}
      />
    );
  }
  if (!invoicesQuery.data?.length) {
    return null;
  }
  return (
    <PreviewGroup
      title={t('unpaid.title')}
      query={invoicesQuery}
      renderItem={invoice => <UnpaidInvoiceItem invoice={invoice} />}
      onSeeAll={() => navigation.navigate('Invoices', {filter: 'SENT'})}
    />
  );
}
