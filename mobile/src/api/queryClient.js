import {QueryCache, QueryClient} from '@tanstack/react-query';

export function isAccessError(error) {
  return [403, 404].includes(error?.status);
}

function discardRefusedData(error, query) {
  if (isAccessError(error)) {
    query.setState({data: undefined});
  }
}

export const queryClient = new QueryClient({
  queryCache: new QueryCache({onError: discardRefusedData}),
  defaultOptions: {
    queries: {
      // Data stays for offline use. A query that sets a finite gcTime is not stored on the phone.
      gcTime: Infinity,
      staleTime: 10 * 1000,
      retry: (failureCount, error) => error.isRetryable && failureCount < 1,
    },
    // A write fails at once without a network, instead of waiting to be sent at an unknown time.
    mutations: {networkMode: 'always', gcTime: 0},
  },
});
