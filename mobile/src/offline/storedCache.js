import {focusManager, hashKey} from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import {version as appVersion} from '../../package.json';
import {ACCOUNT_QUERY} from '../api/account';
import {queryClient} from '../api/queryClient';
import {limitStoredQueries, MAX_CACHE_AGE_MS} from './limitStoredQueries';
import {PREFETCH_QUERY_KEY} from './prefetchQueries';

// The stored cache belongs to the user of the stored token, and is removed with that token.
const STORAGE_KEY = 'queryCache';
const SAVE_DELAY_MS = 500;

function serializeClient(client) {
  const prefetchedHashes = queryClient.getQueryData(PREFETCH_QUERY_KEY) ?? [];
  const priorityHashes = [
    hashKey(ACCOUNT_QUERY.queryKey),
    hashKey(PREFETCH_QUERY_KEY),
    ...prefetchedHashes,
  ];
  const queries = limitStoredQueries(client.clientState.queries, priorityHashes);
  return JSON.stringify({...client, clientState: {queries}});
}

function createPersistOptions(storage) {
  return {
    queryClient,
    // A new release may read fields that the responses cached by an earlier one lack.
    buster: appVersion,
    maxAge: MAX_CACHE_AGE_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: query => query.state.data !== undefined && query.gcTime === Infinity,
    },
    persister: {
      persistClient: client => storage.setItem(STORAGE_KEY, serializeClient(client)),
      restoreClient: async () => JSON.parse(await storage.getItem(STORAGE_KEY)),
      removeClient: () => removeStoredCache(storage),
    },
  };
}

export function removeStoredCache(storage) {
  return storage.removeItem(STORAGE_KEY);
}

export function restoreStoredCache(storage) {
  // An unreadable cache is removed, and its data is fetched again.
  return persistQueryClientRestore(createPersistOptions(storage)).catch(() => {});
}

/** Saves the cache soon after its data changes. Returns the function that stops this. */
export function startSavingCache(storage) {
  let saveTimeout = null;

  function saveCache() {
    clearTimeout(saveTimeout);
    saveTimeout = null;
    // If the phone is full, the previous copy stays and the next change tries again.
    persistQueryClientSave(createPersistOptions(storage)).catch(() => {});
  }

  const unsubscribeFromCache = queryClient.getQueryCache().subscribe(({type, action}) => {
    if (type === 'removed' || ['success', 'setState'].includes(action?.type)) {
      saveTimeout ??= setTimeout(saveCache, SAVE_DELAY_MS);
    }
  });
  // Timers stop in the background, where the system may end the app.
  const unsubscribeFromFocus = focusManager.subscribe(() => saveTimeout && saveCache());

  return function stopSavingCache() {
    clearTimeout(saveTimeout);
    unsubscribeFromCache();
    unsubscribeFromFocus();
  };
}
