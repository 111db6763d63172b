export const PARENT_INVOICE_SCREENS = [];
