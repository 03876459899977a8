// The `Billing` interface over modules/store-billing. A purchase is `{state, store, receipt}`;
// `state` is `purchased`, `pending` or `cancelled`, and only `purchased` implies the other fields.
import {requireNativeModule} from 'expo';
import {Platform} from 'react-native';
import {PRODUCT_IDS} from '../../common/products';

const isIos = Platform.OS === 'ios';
const getModule = () => requireNativeModule('StoreBilling');

export const isAvailable = true;
export const storeName = isIos ? 'App Store' : 'Google Play';
export const managementUrl = isIos
  ? 'https://apps.apple.com/account/subscriptions'
  : 'https://play.google.com/store/account/subscriptions';

/** Resolves to the `{id, displayPrice}` of each product that the store sells to this user. */
export const getProducts = () => getModule().getProducts(PRODUCT_IDS);

/** Shows the store's payment sheet and resolves to a purchase. */
export const purchase = (productId, userId = null) =>
  getModule().purchaseProduct(productId, userId);

/** Resolves to the store account's active purchase, else to its pending one, else to null. */
export async function entitlement() {
  const purchases = await getModule().getPurchases(PRODUCT_IDS);
  return (
    purchases.find(({state}) => state === 'purchased') ?? purchases[0] ?? null
  );
}

/** Like `entitlement`, but on iOS it first reloads the purchases, which asks for a password. */
export async function restore() {
  if (isIos) {
    await getModule().syncPurchases();
  }
  return entitlement();
}

/** Tells StoreKit that the server has recorded a purchase. The server itself tells Google Play. */
export async function finishPurchase({originalTransactionId}) {
  if (isIos) {
    await getModule().finishTransactions(originalTransactionId);
  }
}

/** Calls `listener` when a purchase changes outside a `purchase` call. */
export function subscribe(listener) {
  const subscription = getModule().addListener('onPurchasesChange', listener);
  return () => subscription.remove();
}
