export function UnpaidInvoices() {
  return null;
}
