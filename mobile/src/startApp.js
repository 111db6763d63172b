import {focusManager, onlineManager} from '@tanstack/react-query';
import i18next from 'i18next';
import {AppState} from 'react-native';

import {ACCOUNT_QUERY} from './api/account';
import {configureApiClient} from './api/client';
import {queryClient} from './api/queryClient';
import {clearSignedInUser} from './authentication';
import {startOfflineSync} from './offline/offlineSync';
import {restoreStoredCache} from './offline/storedCache';
import {getQueueEntries} from './stores/attendanceQueueStore';
import {useAuthStore} from './stores/authStore';
import {loadPreferences} from './stores/preferencesStore';
import {displayToast} from './stores/toastStore';

function handleExpiredToken(services) {
  const hasQueuedMarks = getQueueEntries().length > 0;
  clearSignedInUser(services);
  if (hasQueuedMarks) {
    displayToast({message: i18next.t('offline:signInToSend'), tone: 'warning'});
  }
}

function handleRequestError(services, error) {
  if (error.code === 'UNAUTHENTICATED' && useAuthStore.getState().token) {
    handleExpiredToken(services);
  } else if (error.status === 403) {
    // The user's permissions have changed, and the tabs and buttons must follow.
    queryClient.invalidateQueries({queryKey: ACCOUNT_QUERY.queryKey});
  }
}

function subscribeToForeground(setFocused) {
  const subscription = AppState.addEventListener('change', state => setFocused(state === 'active'));
  return () => subscription.remove();
}

/** Connects the API client and the stores to `services`, and loads the stored state. */
export async function startApp(services) {
  configureApiClient({
    apiUrl: services.apiUrl,
    onError: error => handleRequestError(services, error),
  });
  onlineManager.setEventListener(setOnline => services.network.subscribe(setOnline));
  focusManager.setEventListener(subscribeToForeground);

  await loadPreferences(services.storage);
  const token = await services.tokenStore.readToken();
  useAuthStore.setState({token});
  if (token) {
    await restoreStoredCache(services.storage);
    startOfflineSync(services.storage);
  }
}
