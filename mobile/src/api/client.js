import axios from 'axios';

import {useAuthStore} from '../stores/authStore';

const REQUEST_TIMEOUT_MS = 15000;

/** `status` is undefined, and `code` is NETWORK_ERROR, when no response arrived. */
export class RequestError extends Error {
  constructor({message, response}) {
    super(response?.data?.message ?? message);
    this.status = response?.status;
    this.code = response ? response.data?.code : 'NETWORK_ERROR';
    this.fields = response?.data?.fields ?? {};
    this.isRetryable = !response || response.status >= 500;
  }
}

/** Each method resolves to the response body, and rejects with a RequestError. */
export const apiClient = axios.create({timeout: REQUEST_TIMEOUT_MS});

let handleRequestError;

export function configureApiClient({apiUrl, onError}) {
  apiClient.defaults.baseURL = apiUrl;
  handleRequestError = onError;
}

function getAuthorization() {
  const {token} = useAuthStore.getState();
  return token ? `Bearer ${token}` : undefined;
}

apiClient.interceptors.request.use(config => {
  config.headers.Authorization ??= getAuthorization();
  return config;
});

apiClient.interceptors.response.use(
  response => response.data,
  axiosError => {
    const error = new RequestError(axiosError);
    // A late answer to a previous user's request must not sign the current user out.
    if (axiosError.config?.headers.Authorization === getAuthorization()) {
      handleRequestError(error);
    }
    throw error;
  },
);
