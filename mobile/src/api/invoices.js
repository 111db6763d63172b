import {apiClient} from './client';
import {definePagedQuery, defineQuery} from './defineQuery';

/** `filters` is `{status?, search?, studentId?}`. */
export function getInvoicesQuery(businessId, filters) {
  return definePagedQuery(`/businesses/${businessId}/invoices`, filters);
}

export function getInvoiceSummaryQuery(businessId) {
  return defineQuery(`/businesses/${businessId}/invoice-summary`);
}

export function getInvoiceQuery(invoiceId) {
  return defineQuery(`/invoices/${invoiceId}`);
}

export function createInvoice(businessId, input, options) {
  return apiClient.post(`/businesses/${businessId}/invoices`, input, options);
}

export function updateDraft(invoiceId, changes, options) {
  return apiClient.patch(`/invoices/${invoiceId}`, changes, options);
}

export function deleteDraft(invoiceId, options) {
  return apiClient.delete(`/invoices/${invoiceId}`, options);
}

export function sendInvoice(invoiceId, options) {
  return apiClient.post(`/invoices/${invoiceId}/send`, {}, options);
}

export function resendInvoice(invoiceId, options) {
  return apiClient.post(`/invoices/${invoiceId}/resend`, {}, options);
}

export function copyInvoice(invoiceId, options) {
  return apiClient.post(`/invoices/${invoiceId}/copy`, {}, options);
}

export function voidInvoice(invoiceId, input, options) {
  return apiClient.post(`/invoices/${invoiceId}/void`, input, options);
}

export function markInvoicePaid(invoiceId, payment, options) {
  return apiClient.post(`/invoices/${invoiceId}/mark-paid`, payment, options);
}

export function undoPayment(invoiceId, options) {
  return apiClient.post(`/invoices/${invoiceId}/undo-payment`, {}, options);
}

export function rejectClaim(invoiceId, input, options) {
  return apiClient.post(`/invoices/${invoiceId}/reject-claim`, input, options);
}

export function reissueInvoices(businessId, options) {
  return apiClient.post(`/businesses/${businessId}/invoice-reissues`, {}, options);
}
