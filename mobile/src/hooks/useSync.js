import {focusManager, onlineManager} from '@tanstack/react-query';
import {useEffect} from 'react';

import {isAccessError, queryClient} from '../api/queryClient';
import {clearNotifications, syncNotifications} from '../notifications/syncNotifications';
import {useServices} from '../services/ServicesContext';

const SYNC_INTERVAL_MS = 30 * 1000;

// A paged query refetches every loaded page, so a list that is scrolled further is not polled.
const MAX_POLLED_PAGE_COUNT = 4;

function isPollable({state}) {
  const pageCount = state.data?.pages?.length ?? 1;
  return pageCount <= MAX_POLLED_PAGE_COUNT && !isAccessError(state.error);
}

function refetchVisibleQueries() {
  // A response that overlaps a write could replace its result with older data.
  if (queryClient.isMutating() === 0) {
    queryClient.refetchQueries({type: 'active', predicate: isPollable}, {cancelRefetch: false});
  }
}

function canSync() {
  return focusManager.isFocused() && onlineManager.isOnline();
}

/** Returns the function that stops it. Queries refetch on focus and reconnection by themselves. */
function startForegroundSync(services) {
  const handleStateChange = () => canSync() && syncNotifications(services);
  const unsubscribeFromFocus = focusManager.subscribe(handleStateChange);
  const unsubscribeFromNetwork = onlineManager.subscribe(handleStateChange);
  // A write, such as a new lead time or a reported absence, can change the reminders.
  const unsubscribeFromWrites = queryClient
    .getMutationCache()
    .subscribe(event => event.action?.type === 'success' && syncNotifications(services));
  const interval = setInterval(() => {
    if (canSync()) {
      refetchVisibleQueries();
      syncNotifications(services);
    }
  }, SYNC_INTERVAL_MS);
  syncNotifications(services);

  return () => {
    unsubscribeFromFocus();
    unsubscribeFromNetwork();
    unsubscribeFromWrites();
    clearInterval(interval);
  };
}

/** Keeps the open screen and the phone's notifications current, and clears the latter on sign-out. */
export function useSync(isSignedIn) {
  const services = useServices();
  useEffect(() => {
    if (!isSignedIn) {
      clearNotifications(services);
      return undefined;
    }
    services.backgroundFetch.scheduleTask(() => syncNotifications(services));
    return startForegroundSync(services);
  }, [isSignedIn, services]);
}
