import {apiClient} from './client';
import {definePagedQuery} from './defineQuery';
import {getInvoiceQuery} from './invoices';
import {queryClient} from './queryClient';

const LIST_PATH = '/family/invoices';

export function getFamilyInvoicesQuery(status) {
  return definePagedQuery(LIST_PATH, {status});
}

/** Returns the invoice from the most recently loaded list that has it. */
function findLatestListedInvoice(invoiceId) {
  return queryClient
    .getQueryCache()
    .findAll({queryKey: [LIST_PATH]})
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .flatMap(query => query.state.data?.pages ?? [])
    .flatMap(page => page.items)
    .find(invoice => invoice.id === invoiceId);
}

/**
 * Starts from the listed invoice, so that it opens at once and offline, and then reloads it. With
 * `gcTime: 0`, no older copy survives to show a QR for an invoice that the list knows is paid.
 */
export function getFamilyInvoiceQuery(invoiceId) {
  const {queryKey, queryFn} = getInvoiceQuery(invoiceId);
  return {
    queryKey: [...queryKey, 'family'],
    queryFn,
    initialData: () => findLatestListedInvoice(invoiceId),
    initialDataUpdatedAt: 0,
    gcTime: 0,
  };
}

export function claimPayment(invoiceId, options) {
  return apiClient.post(`/invoices/${invoiceId}/claim-payment`, {}, options);
}
