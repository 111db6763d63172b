import {getLocalDate} from '@otterlane/domain/dates';
import {focusManager} from '@tanstack/react-query';
import {useSyncExternalStore} from 'react';

function subscribeToClock(listener) {
  const interval = setInterval(listener, 30 * 1000);
  const unsubscribeFromFocus = focusManager.subscribe(listener);
  return () => {
    clearInterval(interval);
    unsubscribeFromFocus();
  };
}

/** Returns the date in `timezone`, and renders again when it changes. */
export function useToday(timezone) {
  return useSyncExternalStore(subscribeToClock, () =>
    getLocalDate(new Date().toISOString(), timezone),
  );
}
