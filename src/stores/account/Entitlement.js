import {reaction} from 'mobx';
import {DAY_MS, MINUTE_MS} from '../../../common/time';
import {createTaskQueue} from '../../utils/task_queue';
import {applyProfile} from './account_state';
import {Session} from './Session';

const RETRY_DELAY_MS = MINUTE_MS;

function applyUnconfirmedExpiry(state) {
  const {proActive, proExpiresAt} = state.profile;
  if (!proActive || proExpiresAt === null || Date.now() < proExpiresAt) {
    return state;
  }
  return {...state, profile: {...state.profile, isExpiryUnconfirmed: true}};
}

/**
 * Adds the Pro entitlement, as the server last reported it. Passing `proExpiresAt` starts a
 * refresh, and only the outcome of that ends Pro, so a renewal is never shown as a lapse.
 */
export const Entitlement = Session.volatile(() => ({isRefreshing: false}))
  .views(self => ({
    get isPro() {
      return (
        Boolean(self.state.profile?.proActive) && !self.isExpiryUnconfirmed
      );
    },
    get proExpiresAt() {
      return self.state.profile?.proExpiresAt ?? null;
    },
    /** True if `proExpiresAt` has passed and the server could not be asked about a renewal. */
    get isExpiryUnconfirmed() {
      return Boolean(self.state.profile?.isExpiryUnconfirmed);
    },
  }))
  .actions(self => {
    // Requests run in order, so an older response cannot overwrite a newer one.
    const enqueueRequest = createTaskQueue();
    let queuedRefresh = null;
    let timer;

    function getRefreshDelay() {
      const {proActive, proExpiresAt} = self.state.profile;
      if (self.root.purchases.isUnconfirmed) {
        return RETRY_DELAY_MS;
      }
      if (!proActive || proExpiresAt === null) {
        return null;
      }
      const remainingMs = proExpiresAt - Date.now();
      // `setTimeout` overflows at about 25 days.
      return remainingMs > 0 ? Math.min(remainingMs, DAY_MS) : RETRY_DELAY_MS;
    }

    function scheduleRefresh() {
      clearTimeout(timer);
      const delayMs =
        self.isSignedIn && self.root.databaseName && getRefreshDelay();
      if (delayMs) {
        timer = setTimeout(self.refreshEntitlement, delayMs);
      }
    }

    const saveProfile = account =>
      self.updateUserState(account.userId, state =>
        applyProfile(state, account),
      );

    async function fetchEntitlement() {
      queuedRefresh = null;
      await self.reloadState();
      const {api, databaseName, userId} = self;
      const isDatabaseOpen = () => self.root.databaseName === databaseName;
      if (userId === null || !isDatabaseOpen()) {
        return false;
      }
      self.setValues({isRefreshing: true});
      try {
        const account = await api.sendRequest('GET', '/account');
        saveProfile(await self.root.purchases.submitPurchase(api, account));
        return true;
      } catch {
        if (isDatabaseOpen()) {
          self.updateUserState(userId, applyUnconfirmedExpiry);
        }
        return false;
      } finally {
        self.setValues({isRefreshing: false});
        scheduleRefresh();
      }
    }

    return {
      startEntitlementRefresh() {
        [
          reaction(
            () => self.root.databaseName,
            databaseName => databaseName && self.refreshEntitlement(),
          ),
          reaction(() => self.state.profile, scheduleRefresh),
          self.services.lifecycle.subscribe(
            state => state === 'foreground' && self.refreshEntitlement(),
          ),
          () => clearTimeout(timer),
        ].forEach(cleanup => self.addCleanup(cleanup));
      },
      /** Asks the server for the signed-in user's entitlement. Resolves to whether it answered. */
      refreshEntitlement() {
        queuedRefresh ??= enqueueRequest(fetchEntitlement).catch(() => false);
        return queuedRefresh;
      },
    };
  });
