import {useEffect, useState} from 'react';

/** Counts against the clock, so time that the app spends in the background counts too. */
export function useCountdown(totalSeconds) {
  const [startedAt, setStartedAt] = useState(Date.now);
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const interval = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(interval);
  }, []);

  const elapsedSeconds = Math.max(0, Math.round((now - startedAt) / 1000));
  return {
    remainingSeconds: Math.max(0, totalSeconds - elapsedSeconds),
    restartCountdown: () => setStartedAt(Date.now()),
  };
}
