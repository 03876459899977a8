import {noop} from 'es-toolkit/function/noop';
import {reaction} from 'mobx';
import {flow} from 'mobx-state-tree';
import {PRODUCTS} from '../../common/products';
import {FeatureStore} from './models/FeatureStore';

/** The outcome of each status with which the server refuses a receipt for good. */
const REFUSAL_OUTCOMES = {400: 'invalid', 409: 'otherAccount'};

/**
 * Buys and restores subscriptions. The store keeps a purchase across restarts, so only the flag
 * `isPurchaseExpected` is persisted; without it or an account, the store is not contacted.
 */
export const Purchases = FeatureStore.named('Purchases')
  .volatile(() => ({
    /** `{id, period, displayPrice}` of each product; null while loading, empty after a failure. */
    products: null,
    /** The store's purchase, until the server has confirmed or refused it. */
    purchase: null,
    /** `purchase` or `restore` while that operation runs. */
    operation: null,
    /** Why the last operation gave no Pro: `cancelled`, `failed`, `restoreFailed`, `notFound` or a refusal. */
    outcome: null,
  }))
  .views(self => ({
    get billing() {
      return self.services.billing;
    },
    /** True while the store waits for a parent's approval or a cash payment. */
    get isPending() {
      return self.purchase?.state === 'pending';
    },
    get isUnconfirmed() {
      return self.purchase?.state === 'purchased';
    },
    get needsAccount() {
      return self.isUnconfirmed && self.root.account.token === null;
    },
    get isPurchaseExpected() {
      return self.root.account.state.isPurchaseExpected;
    },
  }))
  .actions(self => {
    let unsubscribe = null;
    // The server's answer for this session and receipt is final, so they are not sent again.
    let settledKey = null;

    const getSubmissionKey = ({receipt}) =>
      `${self.root.account.token}:${receipt}`;

    const setPurchaseExpected = isPurchaseExpected =>
      self.root.account.updateState(state => ({...state, isPurchaseExpected}));

    function observeStore() {
      unsubscribe ??= self.billing.subscribe(() => {
        setPurchaseExpected(true);
        self.checkPurchase();
      });
    }

    /** Starts observing the store, and updates `purchase` unless it can add nothing to `account`. */
    async function checkStore(account) {
      try {
        observeStore();
        if (account?.proActive && !self.isPurchaseExpected) {
          return;
        }
        const purchase = await self.billing.entitlement();
        // StoreKit lists no pending purchase, and can be late to list a new one.
        const isCurrent = purchase
          ? getSubmissionKey(purchase) !== settledKey
          : !self.isPending && self.operation === null;
        if (isCurrent) {
          self.setValues({purchase});
        }
      } catch {
        // A device without a usable store has no purchase to confirm.
      }
    }

    function settlePurchase(purchase, submissionKey, outcome) {
      settledKey = submissionKey;
      self.setValues({purchase: null, outcome});
      setPurchaseExpected(false);
      // The server has recorded the purchase. StoreKit redelivers it until it is finished.
      if (outcome !== 'invalid') {
        self.billing.finishPurchase(purchase).catch(noop);
      }
    }

    const runOperation = flow(
      function* (operation, getPurchase, failureOutcome) {
        const wasPurchaseExpected = self.isPurchaseExpected;
        self.setValues({operation, outcome: null});
        try {
          observeStore();
          // Stored first, because the app can be killed while the payment sheet is open.
          setPurchaseExpected(true);
          const purchase = yield getPurchase();
          if (!purchase || purchase.state === 'cancelled') {
            self.setValues({
              purchase: null,
              outcome: purchase ? 'cancelled' : 'notFound',
            });
            setPurchaseExpected(wasPurchaseExpected);
          } else {
            settledKey = null;
            self.purchase = purchase;
            yield self.root.account.refreshEntitlement();
          }
        } catch {
          self.outcome = failureOutcome;
        }
        self.operation = null;
      },
    );

    return {
      setValues(values) {
        Object.assign(self, values);
      },
      /** Clears `outcome`, except `otherAccount`, which explains why buying again cannot help. */
      dismissOutcome() {
        if (self.outcome !== 'otherAccount') {
          self.outcome = null;
        }
      },
      start() {
        const checkExpectedPurchase = () =>
          self.isPurchaseExpected && self.checkPurchase();
        checkExpectedPurchase();
        self.addCleanup(
          self.services.lifecycle.subscribe(
            state => state === 'foreground' && checkExpectedPurchase(),
          ),
        );
        self.addCleanup(
          reaction(
            () => self.root.account.userId,
            () => self.setValues({outcome: null}),
          ),
        );
        self.addCleanup(() => {
          unsubscribe?.();
          unsubscribe = null;
        });
      },
      /** Looks for a purchase in the store and, if a user is signed in, has it confirmed. */
      checkPurchase() {
        const {account} = self.root;
        return account.token ? account.refreshEntitlement() : checkStore();
      },
      loadProducts: flow(function* () {
        self.products = null;
        try {
          const storeProducts = yield self.billing.getProducts();
          self.products = PRODUCTS.flatMap(product =>
            storeProducts
              .filter(({id}) => id === product.id)
              .map(({displayPrice}) => ({...product, displayPrice})),
          );
        } catch {
          self.products = [];
        }
      }),
      purchaseProduct: productId =>
        runOperation(
          'purchase',
          () => self.billing.purchase(productId, self.root.account.userId),
          'failed',
        ),
      restorePurchases: () =>
        runOperation('restore', () => self.billing.restore(), 'restoreFailed'),
      /**
       * Sends the store's purchase through `api` if `account`, a response of `GET /account`, may
       * not reflect it. Resolves to the resulting account; rejects if that remains unknown.
       */
      async submitPurchase(api, account) {
        if (!self.billing.isAvailable) {
          return account;
        }
        await checkStore(account);
        if (!self.isUnconfirmed) {
          return account;
        }
        const {purchase} = self;
        const submissionKey = getSubmissionKey(purchase);
        try {
          const confirmedAccount = await api.sendRequest('POST', '/purchases', {
            json: {store: purchase.store, receipt: purchase.receipt},
          });
          settlePurchase(
            purchase,
            submissionKey,
            confirmedAccount.proActive ? null : 'notFound',
          );
          return confirmedAccount;
        } catch (error) {
          if (error.status in REFUSAL_OUTCOMES) {
            settlePurchase(
              purchase,
              submissionKey,
              REFUSAL_OUTCOMES[error.status],
            );
          } else if (!account.proActive) {
            throw error;
          }
          return account;
        }
      },
    };
  });
