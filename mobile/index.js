import {AppRegistry} from 'react-native';

import {App} from './App';
import {name as appName} from './app.json';
import {openNotice} from './src/notifications/openNotice';
import {syncNotifications} from './src/notifications/syncNotifications';
import {apiUrl} from './src/services/apiUrl';
import {backgroundFetch, registerHeadlessTask} from './src/services/backgroundFetch';
import {clipboard} from './src/services/clipboard';
import {DateTimePicker} from './src/services/DateTimePicker';
import {filePicker} from './src/services/filePicker';
import {links} from './src/services/links';
import {localNotifications, registerPressListener} from './src/services/localNotifications';
import {network} from './src/services/network';
import {photoLibrary} from './src/services/photoLibrary';
import {sharing} from './src/services/sharing';
import {storage} from './src/services/storage';
import {systemAppearance} from './src/services/systemAppearance';
import {tokenStore} from './src/services/tokenStore';

const services = {
  apiUrl,
  backgroundFetch,
  clipboard,
  DateTimePicker,
  filePicker,
  links,
  localNotifications,
  network,
  photoLibrary,
  sharing,
  storage,
  systemAppearance,
  tokenStore,
};

function PhoneApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
registerHeadlessTask(() => syncNotifications(services));
registerPressListener(openNotice);
