import {Linking} from 'react-native';

const listeners = new Set();
let pendingUrl = null;

// After a background launch, the link that opens the app is an event rather than the initial URL,
// and it can arrive before any screen has subscribed.
Linking.addEventListener('url', ({url}) => {
  pendingUrl = listeners.size === 0 ? url : null;
  listeners.forEach(listener => listener(url));
});

async function reportInitialUrl(listener) {
  const initialUrl = await Linking.getInitialURL();
  const url = pendingUrl ?? initialUrl;
  if (url && listeners.has(listener)) {
    pendingUrl = null;
    listener(url);
  }
}

export const links = {
  subscribe(listener) {
    listeners.add(listener);
    reportInitialUrl(listener);
    return () => {
      listeners.delete(listener);
    };
  },
};
