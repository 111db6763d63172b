import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '../EmptyState';
import {PagedList} from '../layout/PagedList';
import {InvoiceRow} from '../payments/InvoiceRow';

/** `emptyKey` leads to the `title` and `message` of the empty state. */
export function InvoiceList({emptyKey, emptyAction, ...listProps}) {
  const {t} = useTranslation('invoices');
  const navigation = useNavigation();
  return (
    <PagedList
      renderItem={invoice => (
        <InvoiceRow
          invoice={invoice}
          onPress={() => navigation.navigate('Invoice', {invoiceId: invoice.id})}
        />
      )}
      emptyState={
        <EmptyState
          icon="receipt-text-outline"
          title={t(`${emptyKey}.title`)}
          message={t(`${emptyKey}.message`)}
          action={emptyAction}
        />
      }
      {...listProps}
    />
  );
}
