import {ParentHomeScreen} from '../../screens/parent/ParentHomeScreen';
import {ACCOUNT_SCREENS} from './accountScreens';
import {PARENT_INVOICE_SCREENS} from './parentInvoiceScreens';

export const PARENT_SCREENS = [
  {name: 'Home', component: ParentHomeScreen, titleKey: 'tabs.home'},
  ...ACCOUNT_SCREENS,
  ...PARENT_INVOICE_SCREENS,
];
