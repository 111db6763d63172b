import {BusinessSettingsScreen} from '../../screens/coach/BusinessSettingsScreen';
import {CoachHomeScreen} from '../../screens/coach/CoachHomeScreen';
import {MoreScreen} from '../../screens/coach/MoreScreen';
import {ReportScreen} from '../../screens/coach/ReportScreen';
import {ACCOUNT_SCREENS} from './accountScreens';
import {CANCELLATION_SCREENS} from './cancellationScreens';
import {INVOICE_SCREENS} from './invoiceScreens';
import {LESSON_SCREENS} from './lessonScreens';
import {SPREADSHEET_SCREENS} from './spreadsheetScreens';
import {STUDENT_SCREENS} from './studentScreens';
import {TEAM_SCREENS} from './teamScreens';

export const COACH_SCREENS = [
  {name: 'Home', component: CoachHomeScreen, titleKey: 'tabs.home'},
  {name: 'More', component: MoreScreen, titleKey: 'tabs.more'},
  {
    name: 'BusinessSettings',
    component: BusinessSettingsScreen,
    titleKey: 'business:settings.title',
    permission: 'manageBusiness',
  },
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
