import {noop} from 'es-toolkit/function/noop';
import {isEqual} from 'es-toolkit/predicate/isEqual';
import {reaction} from 'mobx';
import {readSyncSummary} from '../database/sync_summary';
import {createTaskQueue} from '../utils/task_queue';
import {FeatureStore} from './models/FeatureStore';

const LOAD_RETRY_DELAY_MS = 2000;
const SUMMARY_DELAY_MS = 100;
// Counting a large outbox takes time that its upload needs.
const SUMMARY_DELAY_DURING_PROGRESS_MS = 1000;

const IDLE_ACTIVITY = {isSyncing: false, progress: null, failure: null};
const EMPTY_SUMMARY = {
  lastSyncAt: null,
  pendingCount: 0,
  rejectedCount: 0,
  rejections: [],
};

/** Runs sync while a Pro user is signed in, and holds its status, which all tabs share. */
export const Sync = FeatureStore.named('Sync')
  .volatile(() => ({...IDLE_ACTIVITY, ...EMPTY_SUMMARY, manualSyncCount: 0}))
  .views(self => ({
    /** One of `disabled`, `needsSignIn`, `lapsed`, `offline`, `error`, `syncing`, `rejected`, `idle`. */
    get status() {
      const {isSignedIn, isPro, needsSignIn, isExpiryUnconfirmed} =
        self.root.account;
      if (!isSignedIn || (!isPro && self.lastSyncAt === null)) {
        return 'disabled';
      }
      if (needsSignIn) {
        return 'needsSignIn';
      }
      if (!isPro) {
        return isExpiryUnconfirmed ? 'offline' : 'lapsed';
      }
      if (self.failure) {
        return self.failure;
      }
      if (
        self.isSyncing ||
        self.manualSyncCount > 0 ||
        self.lastSyncAt === null
      ) {
        return 'syncing';
      }
      return self.rejectedCount > 0 ? 'rejected' : 'idle';
    },
  }))
  .actions(self => {
    const enqueueTransition = createTaskQueue();
    const enqueueSummaryRead = createTaskQueue();
    let isStarted = false;
    let coordinator = null;
    let coordinatorToken = null;
    let summaryTimer = null;
    let loadRetryTimer = null;

    function getSyncToken() {
      const {token, isPro} = self.root.account;
      return isStarted && isPro ? token : null;
    }

    async function readSummary() {
      const {account, databaseName} = self.root;
      if (!isStarted || !account.isSignedIn) {
        self.setValues(EMPTY_SUMMARY);
        return;
      }
      const summary = await readSyncSummary(self.repository.database);
      self.setValues(summary);
      if (databaseName) {
        self.services.changeChannel.postMessage({
          type: 'syncSummary',
          databaseName,
          summary,
        });
      }
    }

    /** A failed read keeps the previous summary until the next change. */
    function refreshSummary() {
      clearTimeout(summaryTimer);
      summaryTimer = null;
      return enqueueSummaryRead(readSummary).catch(noop);
    }

    function scheduleSummaryRefresh() {
      if (isStarted && self.root.account.isSignedIn) {
        summaryTimer ??= setTimeout(
          refreshSummary,
          self.progress ? SUMMARY_DELAY_DURING_PROGRESS_MS : SUMMARY_DELAY_MS,
        );
      }
    }

    function createCoordinator({SyncCoordinator}) {
      // All values are read in one synchronous step, in which `token` proves that they match.
      const {account, databaseName} = self.root;
      return new SyncCoordinator({
        services: self.services,
        repository: self.repository,
        databaseName,
        userId: account.userId,
        token: account.token,
        client: account.api,
        onActivity: self.setValues,
        onOutboxChange: scheduleSummaryRefresh,
        onForbidden: account.refreshEntitlement,
      });
    }

    // In a browser, this needs the network unless the module is cached.
    function loadCoordinatorModule() {
      return import('./transfer_chunk').catch(() => {
        self.setValues({failure: 'offline'});
        loadRetryTimer = setTimeout(updateCoordinator, LOAD_RETRY_DELAY_MS);
      });
    }

    async function replaceCoordinator() {
      clearTimeout(loadRetryTimer);
      if (coordinator && coordinatorToken !== getSyncToken()) {
        const stoppedCoordinator = coordinator;
        coordinator = null;
        await stoppedCoordinator.stop();
        self.setValues(IDLE_ACTIVITY);
      }
      if (coordinator || !getSyncToken()) {
        return;
      }
      const coordinatorModule = await loadCoordinatorModule();
      coordinatorToken = getSyncToken();
      if (coordinatorModule && coordinatorToken) {
        coordinator = createCoordinator(coordinatorModule);
      }
    }

    function updateCoordinator() {
      return enqueueTransition(replaceCoordinator).catch(() =>
        self.setValues({failure: 'error'}),
      );
    }

    return {
      setValues(values) {
        for (const [name, value] of Object.entries(values)) {
          if (!isEqual(value, self[name])) {
            self[name] = value;
          }
        }
      },
      start() {
        isStarted = true;
        [
          reaction(getSyncToken, updateCoordinator),
          reaction(() => self.root.account.isSignedIn, refreshSummary),
          // A sign-in can queue every row again.
          reaction(() => self.root.account.token, refreshSummary),
          self.repository.subscribe(({source}) => {
            if (source !== 'tab' && source !== 'sync') {
              scheduleSummaryRefresh();
            }
          }),
          self.services.changeChannel.subscribe(message => {
            if (
              message.type === 'syncSummary' &&
              message.databaseName === self.root.databaseName
            ) {
              self.setValues(message.summary);
            }
          }),
          () => {
            isStarted = false;
            return Promise.all([updateCoordinator(), refreshSummary()]);
          },
        ].forEach(cleanup => self.addCleanup(cleanup));
        refreshSummary();
      },
      /**
       * Syncs at once, even during backoff. Resolves to true once the server has answered for
       * every queued record and image, and to false if it could not. Never rejects.
       */
      async syncNow() {
        self.manualSyncCount++;
        const isSaved = await self.repository.flush();
        if (self.root.account.isExpiryUnconfirmed) {
          await self.root.account.refreshEntitlement();
        }
        await updateCoordinator();
        const isSynced = Boolean(await coordinator?.syncNow());
        await refreshSummary();
        self.setValues({manualSyncCount: self.manualSyncCount - 1});
        return isSaved && isSynced;
      },
    };
  });
