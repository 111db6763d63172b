import {InvoiceActions} from '../../../components/invoices/InvoiceActions';
import {InvoiceButtons} from '../../../components/invoices/InvoiceButtons';
import {InvoiceCallouts} from '../../../components/invoices/InvoiceCallouts';
import {InvoiceDetails} from '../../../components/invoices/InvoiceDetails';
import {QueryState} from '../../../components/layout/QueryState';
import {ScrollScreen} from '../../../components/layout/ScrollScreen';
import {InvoiceLines} from '../../../components/payments/InvoiceLines';
import {InvoiceSummary} from '../../../components/payments/InvoiceSummary';
import {PayNowCard} from '../../../components/payments/PayNowCard';
import {getInvoiceQuery, getInvoicesQuery} from '../../../src/api/invoices';
import {useListedRecordQuery} from '../../../src/hooks/useListedRecordQuery';
import {useWorkspace} from '../../../src/hooks/useWorkspace';

export function InvoiceScreen({route}) {
  const {invoiceId} = route.params;
  const {business} = useWorkspace();
  const invoiceQuery = useListedRecordQuery(
    getInvoiceQuery(invoiceId),
    getInvoicesQuery(business.id),
    invoiceId,
  );
  return (
    <QueryState query={invoiceQuery}>
      {invoice => (
        <ScrollScreen>
          <InvoiceSummary invoice={invoice} />
          <InvoiceCallouts invoice={invoice} />
          <InvoiceButtons invoice={invoice} />
          <InvoiceLines invoice={invoice} />
          <PayNowCard invoice={invoice} />
          <InvoiceDetails invoice={invoice} />
          {!invoiceQuery.isPartial && <InvoiceActions invoice={invoice} />}
        </ScrollScreen>
      )}
    </QueryState>
  );
}
