import {setTimeout} from 'node:timers/promises';

const POLL_INTERVAL_MS = 25;
const TIMEOUT_MS = 90000;

/** Polls `isSatisfied` until it returns a truthy value. The timeout only ends a failing test. */
export async function waitUntil(isSatisfied) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await isSatisfied())) {
    if (Date.now() > deadline) {
      throw new Error(`condition is still false after ${TIMEOUT_MS} ms: ${isSatisfied}`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}
