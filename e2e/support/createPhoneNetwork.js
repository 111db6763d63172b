const OFFLINE_KEY = 'isOffline';

function defineOnlineState(offlineKey) {
  Object.defineProperty(navigator, 'onLine', {
    get: () => sessionStorage.getItem(offlineKey) !== 'true',
  });
}

function reportOnlineState({offlineKey, isOnline}) {
  sessionStorage.setItem(offlineKey, String(!isOnline));
  window.dispatchEvent(new Event(isOnline ? 'online' : 'offline'));
}

/** Waits until the app has stored what it prefetches at launch. */
export function waitForStoredPrefetch(page) {
  return page.waitForFunction(() => localStorage.getItem('queryCache')?.includes('["prefetch"]'));
}

/**
 * Controls the previewed phone's connection. Call it before the app is launched. Unlike the
 * browser's offline mode, it blocks only the API, so the page can reload as an app would restart.
 */
export async function createPhoneNetwork(page) {
  let isOnline = true;
  await page.addInitScript(defineOnlineState, OFFLINE_KEY);
  await page.route('**/api/**', route => (isOnline ? route.fallback() : route.abort()));

  function setOnline(newState) {
    isOnline = newState;
    return page.evaluate(reportOnlineState, {offlineKey: OFFLINE_KEY, isOnline});
  }

  async function disconnect() {
    await waitForStoredPrefetch(page);
    await setOnline(false);
  }

  return {disconnect, reconnect: () => setOnline(true)};
}
