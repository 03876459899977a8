import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../common/time.js';
import {getAccessTopic} from '../account/users.js';
import {HttpError} from '../http/HttpError.js';
import {createInvalidReceiptError} from './errors.js';
import {
  claimCheck,
  findSubscription,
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
function getEffectiveExpiry({isActive, expiresAt}, checkedAt) {
  if (!isActive) {
    return Math.min(expiresAt, checkedAt);
  }
  return expiresAt > Date.now() ? expiresAt : checkedAt + PROVISIONAL_PERIOD_MS;
}

/**
 * Decides who has Pro. `verifiers` maps a store's name to an object with these methods:
 *
 * - `parseReceipt(receipt)` and `parseNotification(request)` authenticate their input and
 *   resolve to a reference, `{purchaseId, isSandbox}`.
 * - `fetchPurchase(reference)` asks the store, and resolves to `{purchaseId, productId,
 *   isSandbox, isActive, expiresAt, willRenew, replacedPurchaseId, needsAcknowledgement}`, or to
 *   null if the store has no such subscription.
 * - `acknowledgePurchase(purchase)` is called when `needsAcknowledgement` is set.
 */
export class Entitlements {
  constructor({pool, notifications, log}, verifiers) {
    this.pool = pool;
    this.notifications = notifications;
    this.log = log;
    this.verifiers = verifiers;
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
    if (subscriptions.length === 0) {
      return {proActive: false, proExpiresAt: null};
    }
    const now = Date.now();
    const proExpiresAt = Math.max(
      ...subscriptions.map(subscription => getAccessEnd(subscription, now)),
    );
    return {proActive: proExpiresAt > now, proExpiresAt};
  }

  async describeAccount(user) {
    return {...user, ...(await this.getEntitlement(user.userId))};
  }

  /** Verifies `receipt` and binds its purchase to `userId`. */
  async claimPurchase(userId, {store, receipt}) {
    const reference = await this.verifiers[store].parseReceipt(receipt);
    const purchase = await this.#fetchPurchase(store, reference);
    if (!purchase) {
      throw createInvalidReceiptError();
    }
    if ((await this.#savePurchase(userId, purchase)) !== userId) {
      throw new HttpError(
        409,
        'purchase_in_use',
        'The purchase belongs to another account',
      );
    }
  }

  /** Notifications can be late, repeated or reordered, so each one only triggers a query. */
  async handleNotification(store, request) {
    const reference = await this.verifiers[store].parseNotification(request);
    const purchase = reference && (await this.#fetchPurchase(store, reference));
    if (!purchase) {
      return;
    }
    const subscription =
      (await findSubscription(this.pool, store, purchase.purchaseId)) ??
      (await findSubscription(this.pool, store, purchase.replacedPurchaseId));
    if (subscription) {
      await this.#savePurchase(subscription.userId, purchase);
    }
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
    return Promise.all(
      subscriptions.map(subscription =>
        this.#refreshSubscription(subscription),
      ),
    );
  }

  async #refreshSubscription(subscription) {
    const {store, userId} = subscription;
    const checkedAt = Date.now();
    const retryAt = checkedAt + RETRY_INTERVAL_MS;
    if (!(await claimCheck(this.pool, subscription, retryAt))) {
      return;
    }
    try {
      const purchase = await this.#fetchPurchase(store, subscription);
      if (purchase) {
        await this.#savePurchase(userId, purchase);
      } else if (subscription.expiresAt <= checkedAt) {
        // Google forgets a purchase token 60 days after it expires.
        await this.#savePurchase(userId, {...subscription, checkedAt});
      }
    } catch (error) {
      this.log.warn({store, err: error}, 'Subscription check failed');
    }
  }

  async #fetchPurchase(store, reference) {
    const checkedAt = Date.now();
    const purchase = await this.verifiers[store].fetchPurchase(reference);
    return purchase && {...purchase, store, checkedAt};
  }

  /** Returns the id of the user who owns the purchase afterwards. */
  async #savePurchase(userId, purchase) {
    const {store, purchaseId, isActive, checkedAt} = purchase;
    const expiresAt = getEffectiveExpiry(purchase, checkedAt);
    await saveSubscription(this.pool, {
      ...purchase,
      userId,
      expiresAt,
      nextCheckAt: isActive
        ? Math.min(expiresAt, checkedAt + ACTIVE_CHECK_INTERVAL_MS)
        : checkedAt + RETRY_INTERVAL_MS,
    });
    await this.notifications.publish(this.pool, getAccessTopic(userId));
    if (purchase.needsAcknowledgement) {
      // Google allows three days, so the daily check retries a failure in time.
      await this.verifiers[store]
        .acknowledgePurchase(purchase)
        .catch(error =>
          this.log.warn({store, err: error}, 'Acknowledgement failed'),
        );
    }
    return (await findSubscription(this.pool, store, purchaseId))?.userId;
  }
}
