import {PRODUCTS} from '../common/products';
import {DAY_MS} from '../common/time';
import {createEmitter} from '../src/utils/emitter';
import {createId} from '../src/utils/ids';

const STORAGE_KEY = 'fakeSubscription';

const PLANS = {
  year: {displayPrice: '$29.99', durationMs: 365 * DAY_MS},
  month: {displayPrice: '$3.99', durationMs: 30 * DAY_MS},
};

const getPlan = productId =>
  PLANS[PRODUCTS.find(({id}) => id === productId).period];

const buildPurchase = ({state, ...receipt}) => ({
  state,
  store: 'fake',
  receipt: JSON.stringify(receipt),
});

/**
 * Creates a `Billing` that sells fixed products, with commands that play the store's part.
 * `storage` keeps the subscription; `notifyServer(purchase)` replaces a store's server notification.
 */
export function createFakeBilling({storage, notifyServer, getEmail}) {
  const emitter = createEmitter();
  let nextResult = 'purchased';

  const readSubscription = async () =>
    JSON.parse(await storage.getItem(STORAGE_KEY));

  async function saveSubscription(subscription) {
    await storage.setItem(STORAGE_KEY, JSON.stringify(subscription));
    return buildPurchase(subscription);
  }

  async function entitlement() {
    const subscription = await readSubscription();
    return subscription?.expiresAt > Date.now()
      ? buildPurchase(subscription)
      : null;
  }

  async function updateSubscription(getChanges) {
    // The dev server gives a Pro test login a subscription whose id is its address.
    const subscription = (await readSubscription()) ?? {
      purchaseId: getEmail(),
      productId: PRODUCTS[0].id,
      expiresAt: Date.now(),
    };
    if (!subscription.purchaseId) {
      throw new Error('No fake subscription exists; buy one or sign in first');
    }
    await notifyServer(
      await saveSubscription({
        ...subscription,
        state: 'purchased',
        ...getChanges(subscription),
      }),
    );
    emitter.emit();
  }

  return {
    isAvailable: true,
    storeName: 'test store',
    entitlement,
    restore: entitlement,
    subscribe: emitter.subscribe,
    async finishPurchase() {},
    getProducts: async () =>
      PRODUCTS.map(({id}) => ({id, displayPrice: getPlan(id).displayPrice})),
    async purchase(productId) {
      const state = nextResult;
      nextResult = 'purchased';
      if (state === 'failed') {
        throw new Error('The fake store refused the purchase');
      }
      return state === 'cancelled'
        ? {state}
        : saveSubscription({
            state,
            purchaseId: createId(),
            productId,
            expiresAt: Date.now() + getPlan(productId).durationMs,
          });
    },

    refuseNextPurchase() {
      nextResult = 'failed';
    },
    cancelNextPurchase() {
      nextResult = 'cancelled';
    },
    deferNextPurchase() {
      nextResult = 'pending';
    },
    approvePurchase: () => updateSubscription(() => ({})),
    renewSubscription: () =>
      updateSubscription(({productId, expiresAt}) => ({
        expiresAt:
          Math.max(expiresAt, Date.now()) + getPlan(productId).durationMs,
      })),
    /** Ends the subscription `delayMs` from now. */
    lapseSubscription: (delayMs = 0) =>
      updateSubscription(() => ({expiresAt: Date.now() + delayMs})),
  };
}
