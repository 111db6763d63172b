import {useTranslation} from 'react-i18next';

import {ChoiceChips} from '../../components/ChoiceChips';
import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/layout/PagedList';
import {InvoiceRow} from '../../components/payments/InvoiceRow';
import {getFamilyInvoicesQuery} from '../../src/api/familyInvoices';
import {usePagedQuery} from '../../src/hooks/useApiQuery';

const FILTERS = ['ALL', 'SENT', 'PAID'];

export function ParentInvoicesScreen({navigation, route}) {
  const filter = route.params?.filter ?? 'ALL';
  const {t} = useTranslation('payments');
  const invoicesQuery = usePagedQuery(
    getFamilyInvoicesQuery(filter === 'ALL' ? undefined : filter),
  );
  const header = (
    <ChoiceChips
      options={FILTERS.map(value => ({value, label: t(`filter.${value}`)}))}
      value={filter}
      onChange={value => navigation.setParams({filter: value})}
    />
  );
  return (
    <PagedList
      query={invoicesQuery}
      header={header}
      renderItem={invoice => (
        <InvoiceRow
          invoice={invoice}
          onPress={() => navigation.navigate('Invoice', {invoiceId: invoice.id})}
        />
      )}
      emptyState={
        <EmptyState
          icon="receipt-text-outline"
          title={t(`empty.${filter}.title`)}
          message={t(`empty.${filter}.message`)}
        />
      }
    />
  );
}
