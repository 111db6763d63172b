import {ParentInvoiceScreen} from '../../screens/parent/ParentInvoiceScreen';
import {ParentInvoicesScreen} from '../../screens/parent/ParentInvoicesScreen';

export const PARENT_INVOICE_SCREENS = [
  {name: 'Invoices', component: ParentInvoicesScreen, titleKey: 'tabs.invoices'},
  {name: 'Invoice', component: ParentInvoiceScreen, titleKey: 'payments:title'},
];
