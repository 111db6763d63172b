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

  /** First lets the app store what it prefetches at launch. */
  async function disconnect() {
    await page.waitForFunction(() => localStorage.getItem('queryCache')?.includes('["prefetch"]'));
    await setOnline(false);
  }

  return {disconnect, reconnect: () => setOnline(true)};
}
