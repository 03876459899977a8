import {debounce} from 'es-toolkit/function/debounce';
import {isEqual} from 'es-toolkit/predicate/isEqual';
import {flow} from 'mobx-state-tree';
import {readNoteSummaries, readNoteSummary} from '../database/notes';
import {createTaskQueue} from '../utils/task_queue';
import {FeatureStore} from './models/FeatureStore';
import {deleteNote, undoNoteDeletion} from './repository/note_deletion';

const PAGE_SIZE = 50;
const TYPING_PAUSE_MS = 600;

const getTypedEntryId = ({entryIds, noteIds, hasDeletions}) =>
  !hasDeletions && noteIds && entryIds.length === 1 ? entryIds[0] : null;

/** The loaded pages of the notes list, kept current as entries change. */
export const NoteList = FeatureStore.named('NoteList')
  .volatile(() => ({
    summaries: [],
    deletingIds: [],
    hasMore: false,
    hasFailed: false,
  }))
  .views(self => ({
    get notes() {
      return self.summaries.filter(({id}) => !self.deletingIds.includes(id));
    },
  }))
  .actions(self => {
    const enqueueTask = createTaskQueue();
    const enqueueRead = read =>
      enqueueTask(read).catch(() => self.setState({hasFailed: true}));

    async function readPage(loadedSummaries, limit) {
      const page = await readNoteSummaries(self.repository.database, {
        after: loadedSummaries.at(-1),
        limit,
      });
      self.setState({
        summaries: [...loadedSummaries, ...page],
        hasMore: page.length === limit,
        hasFailed: false,
      });
    }

    const readLoadedPages = () =>
      readPage([], Math.max(PAGE_SIZE, self.summaries.length));

    // The entry whose last autosave left the list unchanged; its next ones are read in a pause.
    let unlistedEntryId = null;
    const enqueueChange = event => enqueueRead(() => applyChange(event));
    const deferChange = debounce(enqueueChange, TYPING_PAUSE_MS);

    function handleChange(event) {
      if (
        unlistedEntryId !== null &&
        getTypedEntryId(event) === unlistedEntryId
      ) {
        deferChange(event);
      } else {
        unlistedEntryId = null;
        deferChange.flush();
        enqueueChange(event);
      }
    }

    async function applyChange(event) {
      const {noteIds} = event;
      if (noteIds?.length !== 1) {
        return readLoadedPages();
      }
      const [firstSummary, ...otherSummaries] = self.summaries;
      const previous = self.summaries.find(({id}) => id === noteIds[0]);
      const next = await readNoteSummary(self.repository.database, noteIds[0]);
      const isUnchanged = isEqual(previous, next);
      unlistedEntryId = isUnchanged ? getTypedEntryId(event) : null;
      if (isUnchanged) {
        return;
      }
      if (
        previous &&
        previous === firstSummary &&
        next?.lastEntryAt >= previous.lastEntryAt
      ) {
        return self.setState({summaries: [next, ...otherSummaries]});
      }
      return readLoadedPages();
    }

    return {
      setState(state) {
        Object.assign(self, state);
      },
      start() {
        self.summaries = [];
        self.addCleanup(self.repository.subscribe(handleChange));
        self.addCleanup(deferChange.cancel);
        return self.reloadNotes();
      },
      reloadNotes: () => enqueueRead(readLoadedPages),
      loadNextPage: () =>
        enqueueRead(() => self.hasMore && readPage(self.summaries, PAGE_SIZE)),
      deleteNote: flow(function* (noteId) {
        const {shareLinks, toasts} = self.root;
        const message = shareLinks.hasActiveLink(noteId)
          ? 'Note deleted. Its share links will stop working'
          : 'Note deleted';
        self.deletingIds = [...self.deletingIds, noteId];
        const deletion = deleteNote(self.repository, noteId);
        toasts.showUndoToast(message, () =>
          deletion
            .then(records => undoNoteDeletion(self.repository, records))
            .catch(() =>
              toasts.showToast('Undo failed. The note is in Recently deleted'),
            ),
        );
        try {
          yield deletion;
        } catch {
          toasts.showToast('The note could not be deleted, try again');
        }
        yield self.reloadNotes();
        self.deletingIds = self.deletingIds.filter(id => id !== noteId);
      }),
    };
  });
