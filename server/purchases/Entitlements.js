import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../common/time.js';
import {findUserId, getAccessTopic} from '../account/users.js';
import {HttpError} from '../http/HttpError.js';
import {Stores} from './Stores.js';
import {
  claimCheck,
  findOwnerId,
  readDueSubscriptions,
  readSubscriptions,
  saveSubscription,
} from './subscriptions.js';

const ACTIVE_CHECK_INTERVAL_MS = DAY_MS;
const RETRY_INTERVAL_MS = 10 * MINUTE_MS;
/** Access granted at a time while a renewal is expected but has no new expiry yet. */
const PROVISIONAL_PERIOD_MS = HOUR_MS;
/** How long after its expiry a renewing subscription counts without an answer from the store. */
const MAX_UNCONFIRMED_MS = 3 * DAY_MS;
const CHECK_BATCH_SIZE = 5;

function getAccessEnd({expiresAt, willRenew, checkedAt}, now) {
  const isUnconfirmed = willRenew && checkedAt < expiresAt && expiresAt <= now;
  return isUnconfirmed
    ? Math.min(now + PROVISIONAL_PERIOD_MS, expiresAt + MAX_UNCONFIRMED_MS)
    : expiresAt;
}

/** The store's status overrides its date: a refund ends access early, and renewals can lag. */
function getEffectiveExpiry({isActive, expiresAt, checkedAt}) {
  if (!isActive) {
    return Math.min(expiresAt, checkedAt);
  }
  return expiresAt > checkedAt ? expiresAt : checkedAt + PROVISIONAL_PERIOD_MS;
}

/** Decides who has Pro, from the subscriptions that the stores have confirmed. */
export class Entitlements {
  constructor({pool, notifications, log}, verifiers) {
    this.pool = pool;
    this.notifications = notifications;
    this.log = log;
    this.stores = new Stores(verifiers);
  }

  /** Returns `{proActive, proExpiresAt}`. Asks the store before it reports a lapse. */
  async getEntitlement(userId) {
    let subscriptions = await readSubscriptions(this.pool, userId);
    const dueSubscriptions = subscriptions.filter(
      ({nextCheckAt}) => nextCheckAt <= Date.now(),
    );
    if (
      dueSubscriptions.length > 0 &&
      subscriptions.every(({expiresAt}) => expiresAt <= Date.now())
    ) {
      await this.#refreshSubscriptions(dueSubscriptions);
      subscriptions = await readSubscriptions(this.pool, userId);
    }
    const now = Date.now();
    const accessEnd = Math.max(
      0,
      ...subscriptions.map(subscription => getAccessEnd(subscription, now)),
    );
    return {proActive: accessEnd > now, proExpiresAt: accessEnd || null};
  }

  async describeAccount(user) {
    return {...user, ...(await this.getEntitlement(user.userId))};
  }

  /** Verifies `receipt` and binds its purchase to `userId`, unless another account owns it. */
  async claimPurchase(userId, {store, receipt}) {
    const purchase = await this.stores.fetchPurchaseByReceipt(store, receipt);
    await this.#savePurchase(userId, purchase);
    if ((await findOwnerId(this.pool, store, purchase.purchaseId)) !== userId) {
      throw new HttpError(
        409,
        'purchase_in_use',
        'The purchase belongs to another account',
      );
    }
  }

  async handleNotification(store, request) {
    const purchase = await this.stores.fetchPurchaseByNotification(
      store,
      request,
    );
    if (!purchase) {
      return;
    }
    const ownerId =
      (await findOwnerId(this.pool, store, purchase.purchaseId)) ??
      (await findOwnerId(this.pool, store, purchase.replacedPurchaseId));
    await this.#savePurchase(ownerId, purchase);
  }

  /** Catches the renewals and refunds whose notifications were lost. */
  async refreshDueSubscriptions({signal}) {
    const startedAt = Date.now();
    while (!signal.aborted) {
      const subscriptions = await readDueSubscriptions(
        this.pool,
        startedAt,
        CHECK_BATCH_SIZE,
      );
      if (subscriptions.length === 0) {
        return;
      }
      await this.#refreshSubscriptions(subscriptions);
    }
  }

  #refreshSubscriptions(subscriptions) {
    return Promise.all(subscriptions.map(this.#refreshSubscription, this));
  }

  async #refreshSubscription(subscription) {
    const {store, userId} = subscription;
    const checkedAt = Date.now();
    const retryAt = checkedAt + RETRY_INTERVAL_MS;
    if (!(await claimCheck(this.pool, subscription, retryAt))) {
      return;
    }
    try {
      const purchase = await this.stores.fetchPurchase(store, subscription);
      if (purchase) {
        await this.#savePurchase(userId, purchase);
      } else if (subscription.expiresAt <= checkedAt) {
        // Google deletes a purchase token 60 days after it expires.
        await this.#savePurchase(userId, {
          ...subscription,
          checkedAt,
          isActive: false,
        });
      }
    } catch (error) {
      this.log.warn({store, err: error}, 'Subscription check failed');
    }
  }

  /**
   * Saves `purchase` for the account that paid for it or, if that is unknown, for `defaultUserId`.
   * Apple keeps the `purchaseId` when the same Apple Account subscribes again for another user.
   */
  async #savePurchase(defaultUserId, purchase) {
    const buyerId = await findUserId(this.pool, purchase.buyerId);
    const userId = buyerId ?? defaultUserId;
    if (!userId) {
      return;
    }
    const {store, isActive, needsAcknowledgement, checkedAt} = purchase;
    const expiresAt = getEffectiveExpiry(purchase);
    // Google refunds a purchase that is not acknowledged in three days, so that is rechecked soon.
    const nextCheckAt =
      isActive && !needsAcknowledgement
        ? Math.min(expiresAt, checkedAt + ACTIVE_CHECK_INTERVAL_MS)
        : checkedAt + RETRY_INTERVAL_MS;
    await saveSubscription(
      this.pool,
      {...purchase, userId, expiresAt, nextCheckAt},
      {allowOwnerChange: Boolean(buyerId)},
    );
    await this.notifications.publish(this.pool, getAccessTopic(userId));
    if (needsAcknowledgement) {
      await this.stores
        .acknowledgePurchase(purchase)
        .catch(error =>
          this.log.warn({store, err: error}, 'Acknowledgement failed'),
        );
    }
  }
}
