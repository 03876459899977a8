import {E2E_INBOX_PORT} from '../../../dev/ports.js';
import {expect, getButton} from './app.js';

/** Returns an unused address. The dev server makes those with the prefix `pro` Pro. */
export const createEmail = (prefix = 'pro') =>
  `${prefix}-${crypto.randomUUID().slice(0, 8)}@example.com`;

async function readMessages(email) {
  const response = await fetch(
    `http://127.0.0.1:${E2E_INBOX_PORT}/messages?to=${encodeURIComponent(email)}`,
  );
  return response.json();
}

/** Calls `requestCode` and resolves to the code that then arrives for `email` in the dev inbox. */
export async function receiveCode(email, requestCode) {
  const previousCount = (await readMessages(email)).length;
  await requestCode();
  await expect.poll(() => readMessages(email)).toHaveLength(previousCount + 1);
  return (await readMessages(email))[0].code;
}

/** Signs the open app in as `email` through its store, without leaving the current screen. */
export async function signIn(page, email) {
  const code = await receiveCode(email, () =>
    page.evaluate(
      address => globalThis.minuted.store.account.requestCode(address),
      email,
    ),
  );
  await page.evaluate(
    args => globalThis.minuted.store.account.signIn(...args),
    [email, code],
  );
}

/** Sends a code to `email` from the open Sign-in screen and resolves to that code. */
export async function submitEmail(page, email) {
  await page.getByRole('textbox', {name: 'Email'}).fill(email);
  return receiveCode(email, () => getButton(page, 'Send code').click());
}

export const enterCode = (page, code) =>
  page.getByRole('textbox', {name: 'Code'}).fill(code);

/** Completes the open Sign-in screen as `email`. */
export async function completeSignIn(page, email) {
  await enterCode(page, await submitEmail(page, email));
  await expect(page.getByText(`Signed in as ${email}`)).toBeVisible();
}
