import {formatEntryCount} from '../../common/plural';
import {HOUR_MS} from '../../common/time';
import {
  countDeletedItems,
  readConflictSummary,
  readDeletedItems,
} from '../database/deleted_items';
import {TaskCancelledError} from '../utils/LongTask';
import {createTaskQueue} from '../utils/task_queue';
import {eraseItem, restoreItem} from './deleted/item_actions';
import {
  getCutoffTime,
  purgeExpiredRecords,
  removeErasedImageFiles,
  sweepOrphanedFiles,
} from './deleted/purge';
import {TaskStore} from './models/TaskStore';

const PAGE_SIZE = 50;
const REFRESH_DELAY_MS = 500;
const FIRST_PURGE_DELAY_MS = 5000;
const PURGE_INTERVAL_MS = HOUR_MS;
// Smaller actions finish before a progress bar could be read.
const MIN_PROGRESS_ENTRY_COUNT = 1000;

/** Deleted notes and entries, conflict copies, and the purge of what has expired. */
export const RecentlyDeleted = TaskStore.named('RecentlyDeleted')
  .volatile(() => ({
    /** The loaded items and the number of all items; null unless a screen observes them. */
    loadedItems: null,
    itemCount: null,
    conflictCount: 0,
    /** Keys of the items that are being restored or erased. */
    busyKeys: [],
    /** The `LongTask` of a large action. */
    task: null,
    hasFailed: false,
  }))
  .views(self => ({
    get items() {
      return self.loadedItems?.filter(({key}) => !self.busyKeys.includes(key));
    },
  }))
  .actions(self => {
    const enqueueAction = createTaskQueue();
    let observerCount = 0;
    let limit = PAGE_SIZE;
    let lastConflictId = null;
    let refreshTimer = null;
    let purgeTimer = null;
    let orphanStorageKey;

    function scheduleRefresh({hasDeletions}) {
      // An undo revives a listed item without `hasDeletions`.
      if (!hasDeletions && observerCount === 0) {
        return;
      }
      refreshTimer ??= setTimeout(() => {
        refreshTimer = null;
        self.refreshItems();
      }, REFRESH_DELAY_MS);
    }

    async function readConflicts(database) {
      const {copyCount, lastLocalId} = await readConflictSummary(database);
      const {toasts} = self.root;
      // The notice in the notes list stays, so a toast that offers Undo is not replaced.
      if (lastLocalId > (lastConflictId ?? Infinity) && !toasts.toast?.action) {
        toasts.showToast(
          'An entry was edited in two places. The other version is in Recently deleted',
        );
      }
      lastConflictId = lastLocalId;
      self.setState({conflictCount: copyCount});
    }

    async function readItems(database) {
      await self.repository.flush();
      const cutoffTime = getCutoffTime();
      const [loadedItems, itemCount] = await Promise.all([
        readDeletedItems(database, {cutoffTime, limit}),
        countDeletedItems(database, cutoffTime),
      ]);
      if (observerCount > 0) {
        self.setState({loadedItems, itemCount, hasFailed: false});
      }
    }

    /** Applies `applyAction(repository, item, task)` to `items`, and reports it in a toast. */
    async function changeItems(items, applyAction, {label, success, failure}) {
      const keys = items.map(item => item.key);
      const entryCount = items.reduce((sum, item) => sum + item.entryCount, 0);
      const applyActions = async task => {
        task.startPhase(label, entryCount);
        if (
          entryCount >= MIN_PROGRESS_ENTRY_COUNT ||
          items.length > PAGE_SIZE
        ) {
          self.setState({task});
        }
        for (const item of items) {
          await applyAction(self.repository, item, task);
        }
      };
      self.setState({busyKeys: self.busyKeys.concat(keys)});
      let message = success;
      try {
        await self.runTask(task =>
          enqueueAction(() =>
            applyActions(task).finally(() => self.setState({task: null})),
          ),
        );
      } catch (error) {
        message =
          error instanceof TaskCancelledError
            ? 'Stopped. The rest is still in Recently deleted'
            : failure;
      }
      await self.refreshItems();
      const finishedKeys = new Set(keys);
      self.setState({
        busyKeys: self.busyKeys.filter(key => !finishedKeys.has(key)),
      });
      self.root.toasts.showToast(message);
    }

    const eraseItems = items =>
      changeItems(items, eraseItem, {
        label: 'Deleting',
        success: 'Deleted for good',
        failure: 'Deleting failed, try again',
      });

    async function runPurge(task) {
      const {repository, root, services} = self;
      await repository.flush();
      await purgeExpiredRecords(repository, {
        isSignedIn: root.account.isSignedIn,
        task,
      });
      // An import writes files under names that an earlier, interrupted import left as orphans.
      if (!root.backup.importer.task) {
        await removeErasedImageFiles(repository);
        const json = await services.keyValueStorage.getItem(orphanStorageKey);
        const firstSeenTimes = await sweepOrphanedFiles(
          repository,
          JSON.parse(json) ?? {},
        );
        await services.keyValueStorage.setItem(
          orphanStorageKey,
          JSON.stringify(firstSeenTimes),
        );
      }
    }

    function schedulePurge(delayMs) {
      purgeTimer = setTimeout(() => {
        schedulePurge(PURGE_INTERVAL_MS);
        // A failed purge loses nothing, and the next one repeats it.
        self.purgeExpiredItems().catch(() => {});
      }, delayMs);
    }

    return {
      start() {
        orphanStorageKey = `orphanedImages.${self.root.account.databaseName}`;
        lastConflictId = null;
        self.conflictCount = 0;
        self.addCleanup(self.repository.subscribe(scheduleRefresh));
        self.addCleanup(() => {
          clearTimeout(purgeTimer);
          clearTimeout(refreshTimer);
          refreshTimer = null;
        });
        schedulePurge(FIRST_PURGE_DELAY_MS);
        self.refreshItems();
      },
      /** Keeps `items` and `itemCount` current until the returned function is called. */
      observeItems() {
        observerCount++;
        self.refreshItems();
        return () => {
          if (--observerCount === 0) {
            limit = PAGE_SIZE;
            self.setState({
              loadedItems: null,
              itemCount: null,
              hasFailed: false,
            });
          }
        };
      },
      refreshItems: () =>
        self
          .runTask(async () => {
            const {database} = self.repository;
            await readConflicts(database);
            if (observerCount > 0) {
              await readItems(database);
            }
          })
          .catch(() => self.setState({hasFailed: observerCount > 0})),
      loadNextPage() {
        if (self.loadedItems?.length === limit) {
          limit *= 2;
          return self.refreshItems();
        }
      },
      restoreItem: item =>
        changeItems([item], restoreItem, {
          label: 'Restoring',
          success: `${item.kind === 'note' ? 'Note' : formatEntryCount(item.entryCount)} restored`,
          failure: 'Restoring failed, try again',
        }),
      eraseItem: item => eraseItems([item]),
      /** Erases every deletion. Conflict copies stay, because the user has not chosen among them. */
      eraseAllItems: () =>
        readDeletedItems(self.repository.database, {
          cutoffTime: getCutoffTime(),
          limit: self.itemCount,
        }).then(
          items => eraseItems(items.filter(item => item.kind !== 'conflict')),
          () => self.setState({hasFailed: true}),
        ),
      purgeExpiredItems: () => self.runTask(runPurge),
    };
  });
