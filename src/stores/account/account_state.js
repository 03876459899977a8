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
   * `{userId, email, isDeleted, lastNoteRowId}` by database name. `lastNoteRowId` identifies the
   * newest note at sign-out. A database without an owner, or with a deleted one, is anonymous.
   */
  owners: {},
  /** `{sourceName, targetName, afterRowId, isDismissed}`: notes that a user may move over. */
  noteOffers: [],
  /** Names of the databases whose files remain to be deleted. */
  discardedNames: [],
};

const PROFILE_FIELDS = ['userId', 'email', 'proActive', 'proExpiresAt'];

const createDatabaseName = () => `minuted-${createId()}`;

export function getOwner(state, databaseName) {
  const owner = state.owners[databaseName];
  return owner && !owner.isDeleted ? owner : null;
}

/**
 * Returns the name of the database that a sign-in opens: the user's own, else the selected one
 * if it is anonymous, else a new one. An equal `email` with another `userId` is the same person,
 * whose account was deleted on another device and then created again.
 */
export function selectDatabaseName(state, {userId, email}) {
  const ownName = findKey(
    state.owners,
    owner =>
      !owner.isDeleted && (owner.userId === userId || owner.email === email),
  );
  const isSelectedOwned = getOwner(state, state.databaseName) !== null;
  return (
    ownName ?? (isSelectedOwned ? createDatabaseName() : state.databaseName)
  );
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
      [databaseName]: pick(account, ['userId', 'email']),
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
  endSession(state, {email: null, isDeleted: true});

function discardDatabase(state, databaseName) {
  return {
    ...state,
    owners: omit(state.owners, [databaseName]),
    discardedNames: [...state.discardedNames, databaseName],
  };
}

/** Signs out and discards the selected database. Anonymous notes that were left aside reopen. */
export function applyDatabaseRemoval(state) {
  const isTargetRemoved = offer => offer.targetName === state.databaseName;
  const [reopenedOffer, ...anonymousOffers] = state.noteOffers.filter(
    offer => isTargetRemoved(offer) && !getOwner(state, offer.sourceName),
  );
  const databaseName = reopenedOffer?.sourceName ?? createDatabaseName();
  return {
    ...discardDatabase(state, state.databaseName),
    profile: null,
    databaseName,
    noteOffers: [
      ...state.noteOffers.filter(offer => !isTargetRemoved(offer)),
      ...anonymousOffers.map(offer => ({...offer, targetName: databaseName})),
    ],
  };
}

/** Ends the offer from `sourceName` once it has no notes left. An anonymous source is then empty. */
export function applyOfferCompletion(state, sourceName) {
  return {
    ...(getOwner(state, sourceName)
      ? state
      : discardDatabase(state, sourceName)),
    noteOffers: state.noteOffers.filter(
      offer => offer.sourceName !== sourceName,
    ),
  };
}

/** Declines the offer from `sourceName`. No sign-in reopens an anonymous source, so its offer stays. */
export function applyOfferDismissal(state, sourceName) {
  if (getOwner(state, sourceName)) {
    return applyOfferCompletion(state, sourceName);
  }
  return {
    ...state,
    noteOffers: state.noteOffers.map(offer =>
      offer.sourceName === sourceName ? {...offer, isDismissed: true} : offer,
    ),
  };
}
