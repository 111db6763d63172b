import {CreditHistoryScreen} from '../../screens/coach/students/CreditHistoryScreen';
import {ChildScreen} from '../../screens/parent/ChildScreen';
import {ParentHomeScreen} from '../../screens/parent/ParentHomeScreen';
import {ScheduleScreen} from '../../screens/parent/ScheduleScreen';
import {ACCOUNT_SCREENS} from './accountScreens';
import {PARENT_INVOICE_SCREENS} from './parentInvoiceScreens';

export const PARENT_SCREENS = [
  {name: 'Home', component: ParentHomeScreen, titleKey: 'tabs.home'},
  {name: 'Schedule', component: ScheduleScreen, titleKey: 'tabs.schedule'},
  {name: 'Child', component: ChildScreen, titleKey: 'students:detail.left'},
  {name: 'CreditHistory', component: CreditHistoryScreen, titleKey: 'students:history.title'},
  ...ACCOUNT_SCREENS,
  ...PARENT_INVOICE_SCREENS,
];
