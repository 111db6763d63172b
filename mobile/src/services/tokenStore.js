import * as Keychain from 'react-native-keychain';

import {storage} from './storage';

const KEYCHAIN_SERVICE = 'sg.otterlane.app.token';
// iOS keeps the keychain when the app is deleted. `storage` is deleted, so without this key in it,
// the token belongs to an earlier installation.
const HAS_SIGNED_IN_KEY = 'hasSignedIn';

export const tokenStore = {
  async readToken() {
    if (!(await storage.getItem(HAS_SIGNED_IN_KEY))) {
      return null;
    }
    try {
      const credentials = await Keychain.getGenericPassword({service: KEYCHAIN_SERVICE});
      return credentials ? credentials.password : null;
    } catch (error) {
      // Android's Keystore can lose its key for good. Signing in again writes a new one.
      console.warn(`cannot read keychain service ${KEYCHAIN_SERVICE}: ${error.message}`);
      return null;
    }
  },

  async writeToken(token) {
    // Background fetch reads the token while the phone is locked, so neither option needs the user.
    await Keychain.setGenericPassword('token', token, {
      service: KEYCHAIN_SERVICE,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    await storage.setItem(HAS_SIGNED_IN_KEY, 'true');
  },

  async clearToken() {
    await Keychain.resetGenericPassword({service: KEYCHAIN_SERVICE});
  },
};
