import {hashKey, onlineManager} from '@tanstack/react-query';

import {queryClient} from '../api/queryClient';
import {requestOfflineData} from './requestOfflineData';

/** Its data is the hashes of the prefetched queries. A write invalidates it, like any query. */
export const PREFETCH_QUERY_KEY = ['prefetch'];

const PREFETCH_INTERVAL_MS = 5 * 60 * 1000;

function storeResult({queryKey, data}, requestedAt) {
  const filters = {queryKey, exact: true};
  const query = queryClient.getQueryCache().find(filters);
  const isNewer = query?.state.dataUpdatedAt > requestedAt;
  const hasMorePages = query?.state.data?.pages?.length > 1;
  if (query?.isActive() || isNewer || hasMorePages) {
    return;
  }
  queryClient.setQueryData(queryKey, data, {updatedAt: requestedAt});
  // A screen that opens on prefetched data still refreshes it.
  queryClient.invalidateQueries({...filters, refetchType: 'none'});
}

async function runPrefetch(account, signal) {
  const requestedAt = Date.now();
  const settlements = await Promise.allSettled(requestOfflineData(account));
  const results = settlements.flatMap(settlement => settlement.value ?? []);
  // Clearing the cache aborts `signal`, so a late result cannot reach the next user.
  if (!signal.aborted) {
    results.forEach(result => storeResult(result, requestedAt));
  }
  const failure = settlements.find(settlement => settlement.status === 'rejected');
  if (failure) {
    throw failure.reason;
  }
  return results.map(result => hashKey(result.queryKey));
}

/** Fills the cache for offline use, unless that was done within PREFETCH_INTERVAL_MS. */
export async function prefetchQueries(account) {
  if (!onlineManager.isOnline()) {
    return;
  }
  const prefetch = queryClient.query({
    queryKey: PREFETCH_QUERY_KEY,
    queryFn: ({signal}) => runPrefetch(account, signal),
    staleTime: PREFETCH_INTERVAL_MS,
  });
  // No screen waits for the result, and the next refresh of the account tries again.
  await prefetch.catch(() => {});
}
