import {INVOICE_FILTERS} from '@otterlane/domain/schemas/invoices';
import {keepPreviousData} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {ChoiceChips} from '../../../components/ChoiceChips';
import {FloatingAddButton} from '../../../components/FloatingAddButton';
import {InvoiceList} from '../../../components/invoices/InvoiceList';
import {InvoiceOverview} from '../../../components/invoices/InvoiceOverview';
import {Column} from '../../../components/layout/Flex';
import {SearchField} from '../../../components/SearchField';
import {getInvoicesQuery} from '../../../src/api/invoices';
import {usePagedQuery} from '../../../src/hooks/useApiQuery';
import {useSearchText} from '../../../src/hooks/useSearchText';
import {useWorkspace} from '../../../src/hooks/useWorkspace';

export function InvoicesScreen({navigation, route}) {
  const status = route.params?.status;
  const {t} = useTranslation('invoices');
  const {business} = useWorkspace();
  const {text, setText, search} = useSearchText();
  const invoicesQuery = usePagedQuery(getInvoicesQuery(business.id, {status, search}), {
    placeholderData: keepPreviousData,
  });
  const setStatus = value => navigation.setParams({status: value});
  const addAction = {label: t('editor.newTitle'), onPress: () => navigation.navigate('NewInvoice')};
  const isUnfiltered = !status && search === '' && !invoicesQuery.isPlaceholderData;
  const hasNoInvoices = isUnfiltered && invoicesQuery.data?.length === 0;
  const statusOptions = [
    {value: undefined, label: t('list.all')},
    ...INVOICE_FILTERS.map(value => ({value, label: t(`payments:status.${value}`)})),
  ];

  const header = (
    <Column gap={10}>
      {text === '' && <InvoiceOverview onFilter={setStatus} />}
      {!hasNoInvoices && (
        <Column gap={6}>
          <SearchField label={t('list.search')} value={text} onChangeText={setText} />
          <ChoiceChips options={statusOptions} value={status} onChange={setStatus} isScrolling />
        </Column>
      )}
    </Column>
  );
  return (
    <>
      <InvoiceList
        query={invoicesQuery}
        header={header}
        emptyKey={search ? 'noResults' : `empty.${status ?? 'ALL'}`}
        emptyAction={hasNoInvoices && addAction}
      />
      {!hasNoInvoices && <FloatingAddButton {...addAction} />}
    </>
  );
}
