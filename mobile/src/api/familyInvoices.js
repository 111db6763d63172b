import {apiClient} from './client';
import {definePagedQuery, defineQuery} from './defineQuery';
import {queryClient} from './queryClient';

const LIST_PATH = '/family/invoices';

export function getFamilyInvoicesQuery(status) {
  return definePagedQuery(LIST_PATH, {status});
}

// A list holds whole invoices, so any listed invoice opens at once, and offline too.
function findListedInvoice(invoiceId) {
  return queryClient
    .getQueriesData({queryKey: [LIST_PATH]})
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap(page => page.items)
    .find(invoice => invoice.id === invoiceId);
}

export function getFamilyInvoiceQuery(invoiceId) {
  return {
    ...defineQuery(`/invoices/${invoiceId}`),
    placeholderData: () => findListedInvoice(invoiceId),
  };
}

export function claimPayment(invoiceId, options) {
  return apiClient.post(`/invoices/${invoiceId}/claim-payment`, {}, options);
}
