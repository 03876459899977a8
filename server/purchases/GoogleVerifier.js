import {androidpublisher, auth} from '@googleapis/androidpublisher';
import {maxBy} from 'es-toolkit';
import * as z from 'zod';
import {PRODUCT_IDS} from '../../common/products.js';

// The token becomes a segment of a URL path.
const purchaseTokenSchema = z.string().regex(/^[\w-][\w.-]{0,1999}$/);

const ACTIVE_STATES = ['ACTIVE', 'IN_GRACE_PERIOD'];
const UNPAID_STATES = ['PENDING', 'PENDING_PURCHASE_CANCELED'];

const getExpiry = ({expiryTime}) => (expiryTime ? Date.parse(expiryTime) : 0);

/** An unknown package name is also a 404, but that is a fault of the configuration. */
const isUnknownPurchaseError = ({status, response}) =>
  [400, 404, 410].includes(status) &&
  response.data.error?.errors?.every(
    ({reason}) => reason !== 'applicationNotFound',
  );

/** Verifies Google Play purchases. `transporterOptions` configures Google's HTTP client. */
export class GoogleVerifier {
  constructor(config, transporterOptions) {
    this.config = config;
    this.authClient = new auth.JWT({
      email: config.serviceAccount.client_email,
      key: config.serviceAccount.private_key,
      scopes: ['https://www.googleapis.com/auth/androidpublisher'],
      transporterOptions,
    });
    this.api = androidpublisher({
      version: 'v3',
      auth: this.authClient,
    }).purchases;
  }

  async parseReceipt(purchaseToken) {
    return {purchaseId: purchaseTokenSchema.parse(purchaseToken)};
  }

  /** Authenticates a Pub/Sub push by the OpenID Connect token of its service account. */
  async parseNotification({headers, body}) {
    const ticket = await this.authClient.verifyIdToken({
      idToken: headers.authorization?.replace(/^Bearer /i, ''),
      audience: this.config.pushAudience,
    });
    const claims = ticket.getPayload();
    if (
      claims.email !== this.config.pushAccountEmail ||
      !claims.email_verified
    ) {
      throw new Error('The token was not issued to GOOGLE_PUSH_ACCOUNT_EMAIL');
    }
    const {packageName, subscriptionNotification, voidedPurchaseNotification} =
      JSON.parse(Buffer.from(body.message.data, 'base64'));
    const event = subscriptionNotification ?? voidedPurchaseNotification;
    return event && packageName === this.config.packageName
      ? this.parseReceipt(event.purchaseToken)
      : null;
  }

  async fetchPurchase({purchaseId}) {
    let data;
    try {
      ({data} = await this.api.subscriptionsv2.get({
        packageName: this.config.packageName,
        token: purchaseId,
      }));
    } catch (error) {
      if (isUnknownPurchaseError(error)) {
        return null;
      }
      throw error;
    }
    // A deferred plan change has two items: the current plan, and the next without an expiry.
    const items = data.lineItems.filter(item =>
      PRODUCT_IDS.includes(item.productId),
    );
    const currentItem = maxBy(items, getExpiry);
    if (!currentItem) {
      return null;
    }
    const state = data.subscriptionState.replace('SUBSCRIPTION_STATE_', '');
    const expiresAt = getExpiry(currentItem);
    const isActive =
      ACTIVE_STATES.includes(state) ||
      (state === 'CANCELED' && expiresAt > Date.now());
    return {
      purchaseId,
      isSandbox: Boolean(data.testPurchase),
      productId: currentItem.productId,
      isActive,
      expiresAt,
      willRenew: items.some(item => item.autoRenewingPlan?.autoRenewEnabled),
      replacedPurchaseId: UNPAID_STATES.includes(state)
        ? undefined
        : (data.linkedPurchaseToken ??
          data.outOfAppPurchaseContext?.expiredPurchaseToken),
      buyerId: data.externalAccountIdentifiers?.obfuscatedExternalAccountId,
      needsAcknowledgement:
        isActive &&
        data.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
    };
  }

  async acknowledgePurchase({purchaseId, productId}) {
    await this.api.subscriptions.acknowledge({
      packageName: this.config.packageName,
      subscriptionId: productId,
      token: purchaseId,
      requestBody: {},
    });
  }
}
