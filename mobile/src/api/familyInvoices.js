import {apiClient} from './client';
import {definePagedQuery} from './defineQuery';
import {findListedItem} from './findListedItem';
import {getInvoiceQuery} from './invoices';

const LIST_PATH = '/family/invoices';

export function getFamilyInvoicesQuery(status) {
  return definePagedQuery(LIST_PATH, {status});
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
    initialData: () => findListedItem({queryKey: [LIST_PATH]}, invoiceId),
    initialDataUpdatedAt: 0,
    gcTime: 0,
  };
}

export function claimPayment(invoiceId, options) {
  return apiClient.post(`/invoices/${invoiceId}/claim-payment`, {}, options);
}
