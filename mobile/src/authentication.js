import {revokeToken} from './api/account';
import {queryClient} from './api/queryClient';
import {useAuthStore} from './stores/authStore';
import {selectWorkspace} from './stores/preferencesStore';

export async function completeSignIn(services, token) {
  await services.tokenStore.writeToken(token);
  useAuthStore.setState({token, invitedEmail: null});
}

/** Removes everything that the phone holds about the signed-in user. */
export async function clearSignedInUser(services) {
  useAuthStore.setState({token: null});
  selectWorkspace(null);
  queryClient.clear();
  await services.tokenStore.clearToken();
}

export async function signOut(services) {
  const {token} = useAuthStore.getState();
  await clearSignedInUser(services);
  // Signing out must work offline. A token that is not revoked is gone from the phone, and expires.
  await revokeToken(token).catch(() => {});
}
