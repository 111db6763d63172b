import {InvoiceActions} from '../../../components/invoices/InvoiceActions';
import {InvoiceButtons} from '../../../components/invoices/InvoiceButtons';
import {InvoiceCallouts} from '../../../components/invoices/InvoiceCallouts';
import {InvoiceDetails} from '../../../components/invoices/InvoiceDetails';
import {QueryState} from '../../../components/layout/QueryState';
import {ScrollScreen} from '../../../components/layout/ScrollScreen';
import {InvoiceLines} from '../../../components/payments/InvoiceLines';
import {InvoiceSummary} from '../../../components/payments/InvoiceSummary';
import {PayNowCard} from '../../../components/payments/PayNowCard';
import {findListedInvoice, getInvoiceQuery} from '../../../src/api/invoices';
import {useApiQuery} from '../../../src/hooks/useApiQuery';
import {useWorkspace} from '../../../src/hooks/useWorkspace';

export function InvoiceScreen({route}) {
  const {invoiceId} = route.params;
  const {business} = useWorkspace();
  // A listed invoice opens at once, and offline too.
  const invoiceQuery = useApiQuery(getInvoiceQuery(invoiceId), {
    placeholderData: () => findListedInvoice(business.id, invoiceId),
  });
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
          {!invoiceQuery.isPlaceholderData && <InvoiceActions invoice={invoice} />}
        </ScrollScreen>
      )}
    </QueryState>
  );
}
