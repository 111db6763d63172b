// Browser stand-ins for the device services that mobile/src/services/ServicesContext.js describes.
import {openNotice} from '../../mobile/src/notifications/openNotice';
import {previewFilePicker, previewPhotoLibrary, previewSharing} from './previewFiles';
import {PreviewDateTimePicker} from './PreviewDateTimePicker';
import {createPreviewNotifications, previewBackgroundFetch} from './previewNotifications';

const TOKEN_KEY = 'token';

const network = {
  subscribe(listener) {
    const reportState = () => listener(navigator.onLine);
    const subscription = new AbortController();
    window.addEventListener('online', reportState, {signal: subscription.signal});
    window.addEventListener('offline', reportState, {signal: subscription.signal});
    reportState();
    return () => subscription.abort();
  },
};

// The address /?link=otterlane://inbox opens the preview as that link would open the app.
const links = {
  subscribe(listener) {
    const url = new URLSearchParams(location.search).get('link');
    if (url) {
      listener(url);
    }
    return () => {};
  },
};

export const previewServices = {
  apiUrl: `${location.origin}/api`,
  tokenStore: {
    readToken: async () => localStorage.getItem(TOKEN_KEY),
    writeToken: async token => localStorage.setItem(TOKEN_KEY, token),
    clearToken: async () => localStorage.removeItem(TOKEN_KEY),
  },
  storage: {
    getItem: async key => localStorage.getItem(key),
    setItem: async (key, text) => localStorage.setItem(key, text),
    removeItem: async key => localStorage.removeItem(key),
  },
  network,
  links,
  localNotifications: createPreviewNotifications(openNotice),
  backgroundFetch: previewBackgroundFetch,
  systemAppearance: {
    applyAppearance(appearance) {
      document.documentElement.style.colorScheme =
        appearance === 'system' ? 'light dark' : appearance;
    },
  },
  clipboard: {copyText: text => navigator.clipboard.writeText(text)},
  sharing: previewSharing,
  photoLibrary: previewPhotoLibrary,
  filePicker: previewFilePicker,
  DateTimePicker: PreviewDateTimePicker,
};
