import {InvoiceForm} from '../../../components/invoices/InvoiceForm';
import {createInvoice} from '../../../src/api/invoices';
import {buildNewInvoiceValues} from '../../../src/forms/invoiceForm';
import {useWorkspace} from '../../../src/hooks/useWorkspace';

export function NewInvoiceScreen({navigation, route, isSale}) {
  const {business, today} = useWorkspace();
  return (
    <InvoiceForm
      initialValues={buildNewInvoiceValues({studentId: route.params?.studentId, isSale}, today)}
      request={(input, options) => createInvoice(business.id, input, options)}
      onSaved={invoice => navigation.replace('Invoice', {invoiceId: invoice.id})}
    />
  );
}

export function SellPackageScreen(props) {
  return <NewInvoiceScreen {...props} isSale />;
}
