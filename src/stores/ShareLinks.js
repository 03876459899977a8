import {debounce} from 'es-toolkit/function/debounce';
import {reaction} from 'mobx';
import {UNDO_TIMEOUT_MS} from '../../common/limits';
import {deleteLink, listLinks} from '../api/links';
import {
  insertShareLink,
  markDeletedNoteLinksRevoked,
  markLinkRevoked,
  readShareLinks,
  replaceActiveLinks,
} from '../database/share_links';
import {createTaskQueue} from '../utils/task_queue';
import {FeatureStore} from './models/FeatureStore';

// Leaves an Undo in the last moment of its window the time to be saved.
const REVOCATION_DELAY_MS = UNDO_TIMEOUT_MS + 1000;

/** The account's share links. The server owns the list; the database keeps a copy. */
export const ShareLinks = FeatureStore.named('ShareLinks')
  .volatile(() => ({
    storedLinks: [],
    /** Outcome of the latest request for the list: `loading`, `loaded` or `failed`. */
    status: 'loading',
  }))
  .views(self => ({
    get links() {
      return self.storedLinks.filter(link => link.revokedAt === null);
    },
    hasActiveLink: noteId =>
      self.root.account.isSignedIn &&
      self.links.some(link => link.noteId === noteId),
  }))
  .actions(self => {
    // Keeps a list that was requested before a link was added from removing that link.
    const enqueueTask = createTaskQueue();

    async function loadStoredLinks() {
      self.setState({
        storedLinks: await readShareLinks(self.repository.database),
      });
    }

    async function updateStoredLinks(writeLinks, value) {
      await writeLinks(self.repository.database, value);
      await loadStoredLinks();
      self.services.changeChannel.postMessage({type: 'share_links'});
    }

    // The server still lists a revoked link if its note was deleted and restored while offline,
    // or if the server was restored from a backup.
    async function reconcileLinks(api) {
      const links = await listLinks(api);
      await updateStoredLinks(replaceActiveLinks, links);
      for (const {id, revokedAt} of self.storedLinks) {
        if (revokedAt !== null && links.some(link => link.id === id)) {
          await deleteLink(api, id);
        }
      }
    }

    return {
      setState(state) {
        Object.assign(self, state);
      },
      start() {
        const {account, sync} = self.root;
        const {changeChannel, lifecycle} = self.services;
        const scheduleRefresh = debounce(
          self.refreshLinks,
          REVOCATION_DELAY_MS,
        );
        self.status = 'loading';
        [
          scheduleRefresh.cancel,
          reaction(() => account.token, self.refreshLinks),
          reaction(
            () => sync.lastSyncAt,
            () => self.status === 'failed' && self.refreshLinks(),
          ),
          lifecycle.subscribe(
            state => state !== 'background' && self.refreshLinks(),
          ),
          self.repository.subscribe(({source}) => {
            if (source === 'local' && self.links.length > 0) {
              scheduleRefresh();
            }
          }),
          changeChannel.subscribe(
            ({type}) => type === 'share_links' && loadStoredLinks(),
          ),
        ].forEach(self.addCleanup);
        return loadStoredLinks();
      },
      /** Brings the list up to date with the server. Never rejects; a failure sets `status`. */
      async refreshLinks() {
        const {api, token} = self.root.account;
        if (!token) {
          return;
        }
        self.status = 'loading';
        try {
          await updateStoredLinks(
            markDeletedNoteLinksRevoked,
            Date.now() - UNDO_TIMEOUT_MS,
          );
          await enqueueTask(() => reconcileLinks(api));
          self.setState({status: 'loaded'});
        } catch {
          self.setState({status: 'failed'});
        }
      },
      addLink: link =>
        enqueueTask(() => updateStoredLinks(insertShareLink, link)),
      async revokeLink(linkId) {
        await deleteLink(self.root.account.api, linkId);
        await updateStoredLinks(markLinkRevoked, linkId);
      },
    };
  });
