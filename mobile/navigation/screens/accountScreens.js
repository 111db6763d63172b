import {DeleteAccountScreen} from '../../screens/account/DeleteAccountScreen';
import {EditProfileScreen} from '../../screens/account/EditProfileScreen';
import {InboxScreen} from '../../screens/account/InboxScreen';
import {SettingsScreen} from '../../screens/account/SettingsScreen';
import {BusinessSetupScreen} from '../../screens/auth/BusinessSetupScreen';

/** The screens that every signed-in user has. */
export const ACCOUNT_SCREENS = [
  {name: 'Settings', component: SettingsScreen, titleKey: 'tabs.settings'},
  {name: 'Inbox', component: InboxScreen, titleKey: 'notifications:inbox.title'},
  {name: 'EditProfile', component: EditProfileScreen, titleKey: 'account:profile.title'},
  {name: 'DeleteAccount', component: DeleteAccountScreen, titleKey: 'ownership:deletion.title'},
  {name: 'BusinessSetup', component: BusinessSetupScreen, titleKey: 'business:setup.title'},
];
