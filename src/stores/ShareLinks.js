import {reaction} from 'mobx';
import {deleteLink, listLinks} from '../api/links';
import {readShareLinks, replaceShareLinks} from '../database/share_links';
import {createTaskQueue} from '../utils/task_queue';
import {FeatureStore} from './models/FeatureStore';

/** The account's active share links. The server owns the list; the database keeps a copy. */
export const ShareLinks = FeatureStore.named('ShareLinks')
  .volatile(() => ({
    links: [],
    /** Outcome of the latest request for the list: `loading`, `loaded` or `failed`. */
    status: 'loading',
  }))
  .views(self => ({
    hasActiveLink: noteId =>
      self.root.account.isSignedIn &&
      self.links.some(link => link.noteId === noteId),
  }))
  .actions(self => {
    // Keeps a list that was requested before a change from overwriting that change.
    const enqueueTask = createTaskQueue();

    async function loadStoredLinks() {
      self.setState({links: await readShareLinks(self.repository.database)});
    }

    async function storeLinks(links) {
      self.setState({links});
      await replaceShareLinks(self.repository.database, links);
      self.services.changeChannel.postMessage({type: 'share_links'});
    }

    return {
      setState(state) {
        Object.assign(self, state);
      },
      start() {
        const {account} = self.root;
        const {changeChannel, lifecycle} = self.services;
        const refreshIfSignedIn = () => account.token && self.refreshLinks();
        self.status = 'loading';
        self.addCleanup(reaction(() => account.token, refreshIfSignedIn));
        self.addCleanup(
          lifecycle.subscribe(
            state => state !== 'background' && refreshIfSignedIn(),
          ),
        );
        self.addCleanup(
          changeChannel.subscribe(
            ({type}) => type === 'share_links' && loadStoredLinks(),
          ),
        );
        return loadStoredLinks();
      },
      /** Replaces the list with the server's. Never rejects; a failure sets `status`. */
      refreshLinks() {
        const {api} = self.root.account;
        self.status = 'loading';
        return enqueueTask(async () => storeLinks(await listLinks(api))).then(
          () => self.setState({status: 'loaded'}),
          () => self.setState({status: 'failed'}),
        );
      },
      addLink: link =>
        enqueueTask(() =>
          storeLinks([link, ...self.links.filter(({id}) => id !== link.id)]),
        ),
      async revokeLink(linkId) {
        await deleteLink(self.root.account.api, linkId);
        await enqueueTask(() =>
          storeLinks(self.links.filter(({id}) => id !== linkId)),
        );
      },
    };
  });
