import {reaction} from 'mobx';
import {addDisposer, getEnv, types} from 'mobx-state-tree';
import {createTaskQueue} from '../utils/task_queue';
import {Account} from './Account';
import {Backup} from './Backup';
import {Clock} from './Clock';
import {Exporter} from './Exporter';
import {NoteList} from './NoteList';
import {Purchases} from './Purchases';
import {RecentlyDeleted} from './RecentlyDeleted';
import {Repository} from './repository/Repository';
import {IndexCompactor} from './results/IndexCompactor';
import {Settings} from './Settings';
import {ShareLinks} from './ShareLinks';
import {Sync} from './Sync';
import {Toasts} from './Toasts';

const FEATURE_STORES = {
  settings: Settings,
  clock: Clock,
  toasts: Toasts,
  account: Account,
  noteList: NoteList,
  exporter: Exporter,
  recentlyDeleted: RecentlyDeleted,
  indexCompactor: IndexCompactor,
  backup: Backup,
  purchases: Purchases,
  sync: Sync,
  shareLinks: ShareLinks,
};

const Root = types
  .model(
    'Root',
    Object.fromEntries(
      Object.entries(FEATURE_STORES).map(([name, type]) => [
        name,
        types.optional(type, {}),
      ]),
    ),
  )
  .volatile(() => ({
    isStateLoaded: false,
    /** Name of the open database; null while none is ready for the screens. */
    databaseName: null,
    openError: null,
  }))
  .views(self => ({
    get services() {
      return getEnv(self).services;
    },
    get repository() {
      return getEnv(self).repository;
    },
  }))
  .actions(self => {
    const enqueueTask = createTaskQueue();
    const callFeatureStores = method =>
      Promise.all(
        Object.keys(FEATURE_STORES).map(name => self[name][method]()),
      );

    async function loadState() {
      await Promise.all([self.settings.loadState(), self.account.loadState()]);
      self.setState({isStateLoaded: true});
      addDisposer(
        self,
        reaction(
          () => self.account.databaseName,
          () => self.openDatabase(),
        ),
      );
    }

    async function closeDatabase() {
      if (self.repository.database) {
        self.setState({databaseName: null});
        await callFeatureStores('stop');
        await self.repository.close();
      }
    }

    async function openDatabase() {
      if (!self.isStateLoaded) {
        await loadState();
      }
      const {databaseName} = self.account;
      if (databaseName !== self.databaseName) {
        await closeDatabase();
        await self.repository.open(databaseName);
        await callFeatureStores('start');
        self.setState({databaseName, openError: null});
      }
    }

    return {
      setState(state) {
        Object.assign(self, state);
      },
      /** Makes `account.databaseName` the open database. A failure sets `openError`. */
      openDatabase: () =>
        enqueueTask(openDatabase).catch(openError =>
          self.setState({openError}),
        ),
      closeDatabase: () => enqueueTask(closeDatabase),
    };
  });

export function createRootStore(services) {
  return Root.create({}, {services, repository: new Repository(services)});
}
