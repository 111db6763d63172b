import {QueryClient} from '@tanstack/react-query';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 10 * 1000,
      retry: (failureCount, error) => error.isRetryable && failureCount < 1,
    },
    // A write fails at once without a network, instead of waiting to be sent at an unknown time.
    mutations: {networkMode: 'always', gcTime: 0},
  },
});
