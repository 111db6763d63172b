import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';

// By default NetInfo polls a Google address on iOS, for `isInternetReachable`, which is not used.
NetInfo.configure({reachabilityShouldRun: () => false});

// iOS sends no connectivity events to an app in the background.
function refreshInForeground(appState) {
  if (appState === 'active') {
    NetInfo.refresh();
  }
}

export const network = {
  subscribe(listener) {
    // `isConnected` is null while it is unknown, and a request is then worth trying.
    const unsubscribe = NetInfo.addEventListener(state => listener(state.isConnected !== false));
    const appStateSubscription = AppState.addEventListener('change', refreshInForeground);
    return () => {
      unsubscribe();
      appStateSubscription.remove();
    };
  },
};
