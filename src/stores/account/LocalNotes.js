import {noop} from 'es-toolkit/function/noop';
import {reaction} from 'mobx';
import {countSelectedNotes} from '../../database/account_records';
import {createTaskQueue} from '../../utils/task_queue';
import {
  applyOfferCompletion,
  applyOfferDismissal,
  getOwner,
} from './account_state';
import {Entitlement} from './Entitlement';
import {
  deleteUserDatabase,
  moveNotes,
  runWithRepository,
} from './user_databases';

/** Adds the work on databases other than the open one: moving their notes, and deleting them. */
export const LocalNotes = Entitlement.volatile(() => ({
  /** The number of offered notes, by source database name. */
  offeredCounts: {},
}))
  .views(self => ({
    /** The offers to the open database, each with `noteCount` and its source's `ownerEmail`. */
    get noteOffers() {
      return self.state.noteOffers
        .filter(({targetName}) => targetName === self.root.databaseName)
        .map(offer => ({
          ...offer,
          noteCount: self.offeredCounts[offer.sourceName],
          ownerEmail: getOwner(self.state, offer.sourceName)?.email,
        }))
        .filter(({noteCount}) => noteCount > 0);
    },
  }))
  .actions(self => {
    const enqueueTask = createTaskQueue();

    /** Calls `task(source, selection)`. Rejects if another tab has ended the offer. */
    async function runWithOffer(sourceName, task) {
      const offer = self.state.noteOffers.find(
        item => item.sourceName === sourceName,
      );
      if (offer?.targetName !== self.root.databaseName) {
        throw new Error('sourceName is not offered to the open database');
      }
      const selection = {
        afterRowId: offer.afterRowId,
        includeSynced: !getOwner(self.state, sourceName),
      };
      return runWithRepository(self.services, sourceName, source =>
        task(source, selection),
      );
    }

    async function countOfferedNotes(offer) {
      const {sourceName} = offer;
      const {noteCount} = await runWithOffer(sourceName, (source, selection) =>
        countSelectedNotes(source.database, selection),
      );
      self.setValues({
        offeredCounts: {...self.offeredCounts, [sourceName]: noteCount},
      });
      if (noteCount === 0) {
        self.updateState(state => applyOfferCompletion(state, offer));
      }
    }

    async function deleteDiscardedDatabase(databaseName) {
      if (
        self.state.discardedNames.includes(databaseName) &&
        self.root.databaseName === self.databaseName
      ) {
        await deleteUserDatabase(self.services, databaseName);
        self.updateState(state => ({
          ...state,
          discardedNames: state.discardedNames.filter(
            name => name !== databaseName,
          ),
        }));
      }
    }

    // A task that fails here is repeated the next time a database opens.
    function resumeTasks(databaseName) {
      self.state.noteOffers
        .filter(({targetName}) => targetName === databaseName)
        .forEach(offer =>
          enqueueTask(() => countOfferedNotes(offer)).catch(noop),
        );
      self.deleteDiscardedDatabases();
    }

    return {
      startLocalNotesTasks() {
        self.offeredCounts = {};
        self.addCleanup(
          reaction(
            () => self.root.databaseName,
            databaseName => databaseName && resumeTasks(databaseName),
          ),
        );
      },
      /** Never rejects; a database that could not be deleted stays in `state.discardedNames`. */
      deleteDiscardedDatabases: () =>
        enqueueTask(() =>
          Promise.allSettled(
            self.state.discardedNames.map(deleteDiscardedDatabase),
          ),
        ),
      /** Moves the notes of `offer`, and calls `onProgress` with the completed fraction. */
      async acceptOffer(offer, {onProgress} = {}) {
        await enqueueTask(() =>
          runWithOffer(offer.sourceName, (source, selection) =>
            moveNotes({source, target: self.repository, selection, onProgress}),
          ),
        );
        self.updateState(state => applyOfferCompletion(state, offer));
        await self.deleteDiscardedDatabases();
      },
      dismissOffer({sourceName}) {
        self.updateState(state => applyOfferDismissal(state, sourceName));
      },
    };
  });
