import {BusinessSettingsScreen} from '../../screens/coach/BusinessSettingsScreen';
import {CoachHomeScreen} from '../../screens/coach/CoachHomeScreen';
import {MoreScreen} from '../../screens/coach/MoreScreen';
import {ACCOUNT_SCREENS} from './accountScreens';
import {LESSON_SCREENS} from './lessonScreens';
import {STUDENT_SCREENS} from './studentScreens';

export const COACH_SCREENS = [
  {name: 'Home', component: CoachHomeScreen, titleKey: 'tabs.home'},
  {name: 'More', component: MoreScreen, titleKey: 'tabs.more'},
  {
    name: 'BusinessSettings',
    component: BusinessSettingsScreen,
    titleKey: 'business:settings.title',
    permission: 'manageBusiness',
  },
  ...ACCOUNT_SCREENS,
  ...LESSON_SCREENS,
  ...STUDENT_SCREENS,
];
