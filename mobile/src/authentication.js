import {revokeToken} from './api/account';
import {queryClient} from './api/queryClient';
import {startOfflineSync, stopOfflineSync} from './offline/offlineSync';
import {removeStoredCache} from './offline/storedCache';
import {getAttendanceQueue, getQueueEntries} from './stores/attendanceQueueStore';
import {useAuthStore} from './stores/authStore';
import {selectWorkspace} from './stores/preferencesStore';
import {useSheetStore} from './stores/sheetStore';
import {useToastStore} from './stores/toastStore';

export async function completeSignIn(services, token) {
  // A phone restored from a backup can have a previous user's cache without their token.
  await removeStoredCache(services.storage);
  await services.tokenStore.writeToken(token);
  startOfflineSync(services.storage);
  useAuthStore.setState({token, invitedEmail: null});
}

/** Removes the signed-in user's token and data. Their queued marks wait for their next sign-in. */
export async function clearSignedInUser(services) {
  stopOfflineSync();
  useAuthStore.setState({token: null});
  useSheetStore.getState().sheet?.resolveSheet();
  useToastStore.setState({toast: null});
  selectWorkspace(null);
  queryClient.clear();
  await Promise.all([services.tokenStore.clearToken(), removeStoredCache(services.storage)]);
}

/** Removes everything that the phone holds about the signed-in user, queued marks included. */
export async function signOut(services) {
  const {token} = useAuthStore.getState();
  await getAttendanceQueue()?.discardEntries(getQueueEntries());
  await clearSignedInUser(services);
  // Signing out must work offline. A token that is not revoked is gone from the phone, and expires.
  await revokeToken(token).catch(() => {});
}
