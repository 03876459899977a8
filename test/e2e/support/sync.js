import {DESKTOP} from '../../support/chromium.js';
import {signIn} from './account.js';
import {openApp} from './app.js';

/** Waits until a sync has completed and nothing is pending. */
export function waitUntilSynced(page) {
  return page.waitForFunction(() => {
    const {status, pendingCount} = globalThis.minuted.store.sync;
    return status === 'idle' && pendingCount === 0;
  });
}

/** Opens Settings in a new browser profile that is signed in as `email` and has synced. */
export async function openSyncedProfile({browser, baseURL}, email) {
  const context = await browser.newContext({
    ...DESKTOP,
    baseURL,
    serviceWorkers: 'block',
  });
  const page = await context.newPage();
  await openApp(page, '/settings');
  await signIn(page, email);
  await waitUntilSynced(page);
  return page;
}
