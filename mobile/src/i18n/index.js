import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';

import * as namespaces from './namespaces';

// Each feature has a namespace. A key that it lacks is read from `common`.
i18next.use(initReactI18next).init({
  lng: 'en',
  resources: {en: {...namespaces}},
  ns: Object.keys(namespaces),
  defaultNS: 'common',
  fallbackNS: 'common',
  initAsync: false,
  interpolation: {escapeValue: false},
});
