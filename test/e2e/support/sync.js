import {DESKTOP} from '../../support/chromium.js';
import {signIn} from './account.js';
import {openApp} from './app.js';

/** Waits until a sync has completed and nothing is pending. */
export function waitUntilSynced(page, options) {
  return page.waitForFunction(
    () => {
      const {status, pendingCount} = globalThis.minuted.store.sync;
      return status === 'idle' && pendingCount === 0;
    },
    null,
    {polling: 100, ...options},
  );
}

/** Opens `path` in a new browser profile that is signed in as `email` and has synced. */
export async function openSyncedProfile(
  {browser, baseURL},
  email,
  {path = '/settings', contextOptions = DESKTOP} = {},
) {
  const context = await browser.newContext({...contextOptions, baseURL});
  const page = await context.newPage();
  await openApp(page, path);
  await signIn(page, email);
  await waitUntilSynced(page);
  return page;
}
