import {DeactivatedScreen} from '../../screens/auth/DeactivatedScreen';
import {NameScreen} from '../../screens/auth/NameScreen';
import {RoleChoiceScreen} from '../../screens/auth/RoleChoiceScreen';
import {SignInCodeScreen} from '../../screens/auth/SignInCodeScreen';
import {SignInScreen} from '../../screens/auth/SignInScreen';
import {ACCOUNT_SCREENS} from './accountScreens';

export const SIGN_IN_SCREENS = [
  {name: 'SignIn', component: SignInScreen},
  {name: 'SignInCode', component: SignInCodeScreen},
];

export const NAME_SCREENS = [{name: 'Name', component: NameScreen}];

export const ROLE_SCREENS = [{name: 'RoleChoice', component: RoleChoiceScreen}, ...ACCOUNT_SCREENS];

export const DEACTIVATED_SCREENS = [
  {name: 'Deactivated', component: DeactivatedScreen},
  ...ACCOUNT_SCREENS,
];
