import {ParentHomeScreen} from '../../screens/parent/ParentHomeScreen';
import {ACCOUNT_SCREENS} from './accountScreens';

export const PARENT_SCREENS = [
  {name: 'Home', component: ParentHomeScreen, titleKey: 'tabs.home'},
  ...ACCOUNT_SCREENS,
];
