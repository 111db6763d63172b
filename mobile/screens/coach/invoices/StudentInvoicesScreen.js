import {InvoiceList} from '../../../components/invoices/InvoiceList';
import {getInvoicesQuery} from '../../../src/api/invoices';
import {usePagedQuery} from '../../../src/hooks/useApiQuery';
import {useWorkspace} from '../../../src/hooks/useWorkspace';

export function StudentInvoicesScreen({route}) {
  const {studentId} = route.params;
  const invoicesQuery = usePagedQuery(getInvoicesQuery(useWorkspace().business.id, {studentId}));
  return <InvoiceList query={invoicesQuery} emptyKey="empty.ALL" />;
}
