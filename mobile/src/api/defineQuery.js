import {apiClient} from './client';

const SEARCH_GC_TIME_MS = 5 * 60 * 1000;

/** Describes a GET request for useApiQuery. Its cache key is its path and parameters. */
export function defineQuery(path, params = {}) {
  return {queryKey: [path, params], queryFn: () => apiClient.get(path, {params})};
}

/** Describes a paged GET request for usePagedQuery. */
export function definePagedQuery(path, params = {}) {
  return {
    queryKey: [path, params, 'paged'],
    queryFn: ({pageParam}) =>
      apiClient.get(path, {params: {limit: 50, ...params, cursor: pageParam}}),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    ...(params.search && {gcTime: SEARCH_GC_TIME_MS}),
  };
}

/** Describes a POST request that saves nothing. It waits while `input` is undefined. */
export function definePreviewQuery(path, input) {
  return {
    queryKey: [path, input],
    queryFn: () => apiClient.post(path, input),
    enabled: input !== undefined,
    placeholderData: previousData => input && previousData,
    gcTime: 0,
  };
}
