import {withTimeout} from 'es-toolkit';
import {HttpError} from '../http/HttpError.js';

const STORE_TIMEOUT_MS = 8000;

const createInvalidReceiptError = () =>
  new HttpError(
    400,
    'invalid_receipt',
    'body.receipt: Not a subscription to this app in this store',
  );

const createStoreUnavailableError = (store, cause) =>
  new HttpError(
    503,
    'store_unavailable',
    `Store ${store} is unreachable or not configured`,
    {cause},
  );

/**
 * Queries the stores and converts their failures to HTTP errors. `verifiers` maps a store's name
 * to null, if it is not configured, or to an object with these methods:
 *
 * - `parseReceipt(receipt)` and `parseNotification(request)` reject input that is not authentic.
 *   They resolve to a reference, `{purchaseId, isSandbox}`, or to null for an irrelevant
 *   notification.
 * - `fetchPurchase(reference)` resolves to null if the store has no such subscription, otherwise
 *   to `{purchaseId, isSandbox, productId, isActive, expiresAt, willRenew}` and optionally
 *   `replacedPurchaseId`, `buyerId` (the user id that the app attached) and `needsAcknowledgement`.
 * - `acknowledgePurchase(purchase)`, if it ever sets `needsAcknowledgement`.
 */
export class Stores {
  #verifiers;

  constructor(verifiers) {
    this.#verifiers = verifiers;
  }

  /** Adds `store`, and `checkedAt`, which orders the results of concurrent queries. */
  async fetchPurchase(store, reference) {
    const verifier = this.#getVerifier(store);
    const checkedAt = Date.now();
    try {
      const purchase = await withTimeout(
        () => verifier.fetchPurchase(reference),
        STORE_TIMEOUT_MS,
      );
      return purchase && {...purchase, store, checkedAt};
    } catch (error) {
      throw createStoreUnavailableError(store, error);
    }
  }

  async fetchPurchaseByReceipt(store, receipt) {
    const reference = await this.#getVerifier(store)
      .parseReceipt(receipt)
      .catch(() => null);
    const purchase = reference && (await this.fetchPurchase(store, reference));
    if (!purchase) {
      throw createInvalidReceiptError();
    }
    return purchase;
  }

  /** Notifications can be late, repeated or reordered, so each one only triggers a query. */
  async fetchPurchaseByNotification(store, request) {
    const reference = await this.#getVerifier(store)
      .parseNotification(request)
      .catch(() => {
        throw new HttpError(
          401,
          'invalid_notification',
          `The notification is not signed by store ${store}`,
        );
      });
    return reference && this.fetchPurchase(store, reference);
  }

  acknowledgePurchase(purchase) {
    return withTimeout(
      () => this.#getVerifier(purchase.store).acknowledgePurchase(purchase),
      STORE_TIMEOUT_MS,
    );
  }

  #getVerifier(store) {
    if (!this.#verifiers[store]) {
      throw createStoreUnavailableError(store);
    }
    return this.#verifiers[store];
  }
}
