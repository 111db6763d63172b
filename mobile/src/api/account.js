import {apiClient} from './client';

export const ACCOUNT_QUERY = {queryKey: ['account'], queryFn: () => apiClient.get('/me')};

export function requestSignInCode(input) {
  return apiClient.post('/auth/code', input);
}

export function verifySignInCode(input) {
  return apiClient.post('/auth/verify', input);
}

export function revokeToken(token) {
  return apiClient.post('/auth/sign-out', {}, {headers: {Authorization: `Bearer ${token}`}});
}

export function updateOwnAccount(changes, options) {
  return apiClient.patch('/me', changes, options);
}

export function deleteAccount() {
  return apiClient.delete('/me');
}

export function answerInvitation(invitationId, input, options) {
  return apiClient.post(`/invitations/${invitationId}/answer`, input, options);
}
