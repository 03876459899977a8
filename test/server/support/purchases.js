import assert from 'node:assert/strict';

export const sendReceipt = (user, store, receipt) =>
  user.sendRequest('POST', '/purchases', {json: {store, receipt}});

/** Signs in a new free user, who sends `receipt`. The user's `response` is the answer to it. */
export async function signInWithReceipt(app, store, receipt) {
  const user = await app.signIn({isPro: false});
  return {...user, response: await sendReceipt(user, store, receipt)};
}

export const readAccount = async user =>
  (await user.sendRequest('GET', '/account')).body;

export async function assertProUntil(user, expectedExpiry) {
  const {proActive, proExpiresAt} = await readAccount(user);
  assert.deepEqual([proActive, proExpiresAt], [true, expectedExpiry]);
}

export async function assertNotPro(user) {
  assert.equal((await readAccount(user)).proActive, false);
}
