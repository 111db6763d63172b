import {TurboModuleRegistry} from 'react-native';

const DEVELOPMENT_API_PORT = 3000;

/**
 * The development API runs on the same computer as Metro, whose host is `10.0.2.2` on the Android
 * emulator, a LAN address on an iPhone, and `localhost` on the iOS simulator or over `adb reverse`.
 */
function getDevelopmentApiUrl() {
  const {scriptURL} = TurboModuleRegistry.getEnforcing('SourceCode').getConstants();
  const {hostname} = new URL(scriptURL);
  if (!hostname) {
    throw new Error(`OTTERLANE_API_URL is required when Metro does not serve ${scriptURL}`);
  }
  return `http://${hostname}:${DEVELOPMENT_API_PORT}`;
}

// babel.config.js inlines OTTERLANE_API_URL, and fails a release build that lacks it.
export const apiUrl = process.env.OTTERLANE_API_URL || getDevelopmentApiUrl();
