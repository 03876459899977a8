import {createStoreUnavailableError} from './errors.js';

const rejectAsUnavailable = () => Promise.reject(createStoreUnavailableError());

const UNCONFIGURED_VERIFIER = {
  parseReceipt: rejectAsUnavailable,
  parseNotification: rejectAsUnavailable,
  fetchPurchase: rejectAsUnavailable,
};

/** Returns a verifier for each store. One without credentials answers 503 and grants nothing. */
export async function createVerifiers() {
  return {apple: UNCONFIGURED_VERIFIER, google: UNCONFIGURED_VERIFIER};
}
