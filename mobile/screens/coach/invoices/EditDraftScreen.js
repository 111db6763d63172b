import {InvoiceForm} from '../../../components/invoices/InvoiceForm';
import {QueryState} from '../../../components/layout/QueryState';
import {getInvoiceQuery, updateDraft} from '../../../src/api/invoices';
import {buildDraftValues} from '../../../src/forms/invoiceForm';
import {useApiQuery} from '../../../src/hooks/useApiQuery';

export function EditDraftScreen({navigation, route}) {
  const draftQuery = useApiQuery(getInvoiceQuery(route.params.invoiceId));
  return (
    <QueryState query={draftQuery}>
      {draft => (
        <InvoiceForm
          draft={draft}
          initialValues={buildDraftValues(draft)}
          request={(input, options) => updateDraft(draft.id, input, options)}
          onSaved={navigation.goBack}
        />
      )}
    </QueryState>
  );
}
