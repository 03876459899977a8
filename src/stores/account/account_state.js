// The persisted account state and its transitions. It is stored as one value, so the signed-in
// user and the selected database always change together.
import {findKey} from 'es-toolkit/object/findKey';
import {omit} from 'es-toolkit/object/omit';
import {pick} from 'es-toolkit/object/pick';
import {createId} from '../../utils/ids';

export const INITIAL_STATE = {
  /** The signed-in user: `PROFILE_FIELDS`, plus `isExpiryUnconfirmed` after an offline lapse. */
  profile: null,
  databaseName: 'minuted',
  /**
   * `OWNER_FIELDS` and `lastNoteRowId`, the newest note at sign-out, by database name. A database
   * is anonymous if it is absent, or if account deletion cleared `userId`.
   */
  owners: {},
  /** `{sourceName, targetName, afterRowId, isDismissed}`: notes that a user may move over. */
  noteOffers: [],
  /** Names of the databases whose files remain to be deleted. */
  discardedNames: [],
  /** True from the start of a purchase until the server has confirmed or refused it. */
  isPurchaseExpected: false,
};

const PROFILE_FIELDS = ['userId', 'email', 'proActive', 'proExpiresAt'];
const OWNER_FIELDS = ['userId', 'email', 'epoch'];

const createDatabaseName = () => `minuted-${createId()}`;

export function getOwner(state, databaseName) {
  const owner = state.owners[databaseName];
  return owner?.userId ? owner : null;
}

/**
 * Returns the name of the database that a sign-in opens: the user's own, else the selected one
 * if it is anonymous, else a new one. An equal `email` is the same person even if the server has
 * recreated the account with another `userId`.
 */
export function selectDatabaseName(state, {userId, email}) {
  const ownName = findKey(
    state.owners,
    owner => owner.userId === userId || owner.email === email,
  );
  const isSelectedOwned = getOwner(state, state.databaseName) !== null;
  return (
    ownName ?? (isSelectedOwned ? createDatabaseName() : state.databaseName)
  );
}

/** True if the account of `databaseName` was deleted, or the server restored, since its sign-in. */
export function isSyncStateStale(state, databaseName, {userId, epoch}) {
  const owner = state.owners[databaseName];
  return Boolean(owner) && (owner.userId !== userId || owner.epoch !== epoch);
}

function buildNoteOffers(state, targetName) {
  const sourceName = state.databaseName;
  const owner = getOwner(state, sourceName);
  const afterRowId = owner ? owner.lastNoteRowId : 0;
  const offers = state.noteOffers.filter(
    offer => offer.sourceName !== targetName,
  );
  // An owner whose token expired never signed out, so every note is theirs.
  return sourceName === targetName || afterRowId === undefined
    ? offers
    : [...offers, {sourceName, targetName, afterRowId}];
}

export const applyProfile = (state, account) => ({
  ...state,
  profile: pick(account, PROFILE_FIELDS),
});

export function applySignIn(state, account) {
  const databaseName = selectDatabaseName(state, account);
  return {
    ...applyProfile(state, account),
    databaseName,
    owners: {
      ...state.owners,
      [databaseName]: pick(account, OWNER_FIELDS),
    },
    noteOffers: buildNoteOffers(state, databaseName),
  };
}

function endSession(state, ownerFields) {
  const {databaseName, owners} = state;
  return {
    ...state,
    profile: null,
    owners: {
      ...owners,
      [databaseName]: {...owners[databaseName], ...ownerFields},
    },
  };
}

export const applySignOut = (state, lastNoteRowId) =>
  endSession(state, {lastNoteRowId});

export const applyAccountDeletion = state =>
  endSession(state, {userId: null, email: null});

/** Marks `databaseName` for deletion and redirects the offers made to it to `successorName`. */
function discardDatabase(state, databaseName, successorName) {
  return {
    ...state,
    owners: omit(state.owners, [databaseName]),
    noteOffers: state.noteOffers
      .map(offer =>
        offer.targetName === databaseName
          ? {...offer, targetName: successorName}
          : offer,
      )
      .filter(offer => offer.sourceName !== offer.targetName),
    discardedNames: [...state.discardedNames, databaseName],
  };
}

/** Signs out and discards the selected database. Anonymous notes that were not moved reopen. */
export function applyDatabaseRemoval(state) {
  const anonymousOffer = state.noteOffers.find(
    offer =>
      offer.targetName === state.databaseName &&
      !getOwner(state, offer.sourceName),
  );
  const databaseName = anonymousOffer?.sourceName ?? createDatabaseName();
  return {
    ...discardDatabase(state, state.databaseName, databaseName),
    profile: null,
    databaseName,
  };
}

/** Ends the offer from `sourceName` once it has no notes left. An anonymous source is then empty. */
export function applyOfferCompletion(state, {sourceName, targetName}) {
  const noteOffers = state.noteOffers.filter(
    offer => offer.sourceName !== sourceName,
  );
  if (
    getOwner(state, sourceName) ||
    noteOffers.length === state.noteOffers.length
  ) {
    return {...state, noteOffers};
  }
  return discardDatabase({...state, noteOffers}, sourceName, targetName);
}

/** Stops prompting for the offer from `sourceName`, which stays available in Settings. */
export function applyOfferDismissal(state, sourceName) {
  return {
    ...state,
    noteOffers: state.noteOffers.map(offer =>
      offer.sourceName === sourceName ? {...offer, isDismissed: true} : offer,
    ),
  };
}
