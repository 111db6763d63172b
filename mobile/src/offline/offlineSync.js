import {focusManager, matchQuery, onlineManager} from '@tanstack/react-query';

import {ACCOUNT_QUERY} from '../api/account';
import {queryClient} from '../api/queryClient';
import {
  closeAttendanceQueue,
  getAttendanceQueue,
  useAttendanceQueueStore,
} from '../stores/attendanceQueueStore';
import {createAttendanceQueue} from './createAttendanceQueue';
import {hasLostAccess} from './hasLostAccess';
import {prefetchQueries} from './prefetchQueries';
import {hasNewRefusal} from './queueEntries';
import {storeSession} from './sessionCache';
import {startSavingCache} from './storedCache';

let stopFunctions = [];

function getCachedAccount() {
  return queryClient.getQueryData(ACCOUNT_QUERY.queryKey);
}

function isAccountQuery(query) {
  return matchQuery({queryKey: ACCOUNT_QUERY.queryKey, exact: true}, query);
}

// A cache key does not name the permission that its data needs, so all of it must be read again.
function discardCachedData() {
  const predicate = query => !isAccountQuery(query);
  queryClient.removeQueries({predicate, type: 'inactive'});
  queryClient.invalidateQueries({predicate});
}

function replayMarks() {
  getAttendanceQueue()?.replayEntries();
}

// A refused mark shows that the cached schedule is out of date.
function refreshAfterRefusal(state, previousState) {
  if (hasNewRefusal(state.entries, previousState.entries)) {
    queryClient.invalidateQueries();
  }
}

function openAttendanceQueue(storage, userId) {
  const queue = createAttendanceQueue({
    storage,
    userId,
    isOnline: () => onlineManager.isOnline(),
    onChange: useAttendanceQueueStore.setState,
    onSessionReceived: storeSession,
    // Prefetching comes after the replay, so that its data includes the marks.
    onReplayed: () => prefetchQueries(getCachedAccount()),
  });
  useAttendanceQueueStore.setState({queue});
}

function subscribeToAccount(storage) {
  let previousAccount;

  function handleAccount(account) {
    if (!previousAccount) {
      openAttendanceQueue(storage, account.user.id);
    } else if (hasLostAccess(previousAccount, account)) {
      discardCachedData();
    }
    previousAccount = account;
    replayMarks();
  }

  if (getCachedAccount()) {
    handleAccount(getCachedAccount());
  }
  return queryClient.getQueryCache().subscribe(({query, action}) => {
    if (action?.type === 'success' && isAccountQuery(query)) {
      handleAccount(query.state.data);
    }
  });
}

/** Keeps the signed-in user's data on the phone, and sends their queued marks. */
export function startOfflineSync(storage) {
  stopOfflineSync();
  stopFunctions = [
    startSavingCache(storage),
    subscribeToAccount(storage),
    onlineManager.subscribe(replayMarks),
    focusManager.subscribe(replayMarks),
    useAttendanceQueueStore.subscribe(refreshAfterRefusal),
    closeAttendanceQueue,
  ];
}

export function stopOfflineSync() {
  stopFunctions.forEach(stopFunction => stopFunction());
  stopFunctions = [];
}
