import {
  APIError,
  AppStoreServerAPIClient,
  AutoRenewStatus,
  Environment,
  SignedDataVerifier,
  Status,
} from '@apple/app-store-server-library';
import {PRODUCT_IDS} from '../../common/products.js';

const UNKNOWN_PURCHASE_ERRORS = [
  APIError.INVALID_TRANSACTION_ID,
  APIError.TRANSACTION_ID_NOT_FOUND,
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
  APIError.ACCOUNT_NOT_FOUND,
];

// Online checks validate a certificate at the current time instead of the signing time, which
// refuses a months-old receipt of a yearly plan. A receipt only identifies the purchase; its
// state always comes from Apple's API.
const ENABLE_ONLINE_CHECKS = false;

/** Verifies App Store purchases. TestFlight and App Review use the sandbox, so it is accepted. */
export class AppleVerifier {
  constructor(
    {bundleId, appId, issuerId, keyId, privateKey, rootCertificates},
    ApiClient = AppStoreServerAPIClient,
  ) {
    const createClients = environment => ({
      api: new ApiClient(privateKey, keyId, issuerId, bundleId, environment),
      decoder: new SignedDataVerifier(
        rootCertificates,
        ENABLE_ONLINE_CHECKS,
        environment,
        bundleId,
        appId,
      ),
    });
    this.production = createClients(Environment.PRODUCTION);
    this.sandbox = createClients(Environment.SANDBOX);
  }

  async parseReceipt(signedTransaction) {
    const transaction = await this.#decodeInAnyEnvironment(decoder =>
      decoder.verifyAndDecodeTransaction(signedTransaction),
    );
    return {
      purchaseId: transaction.originalTransactionId,
      isSandbox: transaction.environment === Environment.SANDBOX,
    };
  }

  async parseNotification({body}) {
    const {data} = await this.#decodeInAnyEnvironment(decoder =>
      decoder.verifyAndDecodeNotification(body.signedPayload),
    );
    return data?.signedTransactionInfo
      ? this.parseReceipt(data.signedTransactionInfo)
      : null;
  }

  async fetchPurchase({purchaseId, isSandbox}) {
    const {api, decoder} = isSandbox ? this.sandbox : this.production;
    let response;
    try {
      response = await api.getAllSubscriptionStatuses(purchaseId);
    } catch (error) {
      if (UNKNOWN_PURCHASE_ERRORS.includes(error.apiError)) {
        return null;
      }
      throw error;
    }
    const item = response.data
      .flatMap(group => group.lastTransactions)
      .find(({originalTransactionId}) => originalTransactionId === purchaseId);
    if (!item) {
      return null;
    }
    const [transaction, renewal] = await Promise.all([
      decoder.verifyAndDecodeTransaction(item.signedTransactionInfo),
      decoder.verifyAndDecodeRenewalInfo(item.signedRenewalInfo),
    ]);
    if (!PRODUCT_IDS.includes(transaction.productId)) {
      return null;
    }
    const isInGracePeriod = item.status === Status.BILLING_GRACE_PERIOD;
    return {
      purchaseId,
      isSandbox,
      productId: transaction.productId,
      isActive: item.status === Status.ACTIVE || isInGracePeriod,
      expiresAt: isInGracePeriod
        ? renewal.gracePeriodExpiresDate
        : (transaction.revocationDate ?? transaction.expiresDate),
      willRenew: renewal.autoRenewStatus === AutoRenewStatus.ON,
      buyerId: transaction.appAccountToken,
    };
  }

  #decodeInAnyEnvironment(decodePayload) {
    return Promise.any(
      [this.production, this.sandbox].map(({decoder}) =>
        decodePayload(decoder),
      ),
    );
  }
}
