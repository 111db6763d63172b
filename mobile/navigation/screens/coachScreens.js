import {BusinessSettingsScreen} from '../../screens/coach/BusinessSettingsScreen';
import {CloseBusinessScreen} from '../../screens/coach/CloseBusinessScreen';
import {CoachHomeScreen} from '../../screens/coach/CoachHomeScreen';
import {MoreScreen} from '../../screens/coach/MoreScreen';
import {ReportScreen} from '../../screens/coach/ReportScreen';
import {TransferBusinessScreen} from '../../screens/coach/TransferBusinessScreen';
import {ACCOUNT_SCREENS} from './accountScreens';
import {CANCELLATION_SCREENS} from './cancellationScreens';
import {INVOICE_SCREENS} from './invoiceScreens';
import {LESSON_SCREENS} from './lessonScreens';
import {restrictScreens} from './restrictScreens';
import {SPREADSHEET_SCREENS} from './spreadsheetScreens';
import {STUDENT_SCREENS} from './studentScreens';
import {TEAM_SCREENS} from './teamScreens';

export const COACH_SCREENS = [
  {name: 'Home', component: CoachHomeScreen, titleKey: 'tabs.home'},
  {name: 'More', component: MoreScreen, titleKey: 'tabs.more'},
  ...restrictScreens('manageBusiness', [
    {
      name: 'BusinessSettings',
      component: BusinessSettingsScreen,
      titleKey: 'business:settings.title',
    },
    {
      name: 'TransferBusiness',
      component: TransferBusinessScreen,
      titleKey: 'ownership:transfer.title',
    },
    {name: 'CloseBusiness', component: CloseBusinessScreen, titleKey: 'ownership:closing.title'},
  ]),
  {
    name: 'Report',
    component: ReportScreen,
    titleKey: 'reports:menu.title',
    permission: 'viewReports',
  },
  ...ACCOUNT_SCREENS,
  ...LESSON_SCREENS,
  ...STUDENT_SCREENS,
  ...CANCELLATION_SCREENS,
  ...INVOICE_SCREENS,
  ...TEAM_SCREENS,
  ...SPREADSHEET_SCREENS,
];
