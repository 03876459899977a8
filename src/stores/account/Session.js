import {isEqual} from 'es-toolkit/predicate/isEqual';
import {noop} from 'es-toolkit/function/noop';
import {addDisposer} from 'mobx-state-tree';
import {ApiClient} from '../../api/ApiClient';
import {createTaskQueue} from '../../utils/task_queue';
import {FeatureStore} from '../models/FeatureStore';
import {getOwner, INITIAL_STATE} from './account_state';

const STATE_KEY = 'account';

/** Who is signed in, which database is theirs, and the token that is usable only with it. */
export const Session = FeatureStore.volatile(() => ({
  state: INITIAL_STATE,
  /** The keychain's `{userId, token}` or null; undefined until the keychain has been read. */
  credentials: undefined,
}))
  .views(self => ({
    get databaseName() {
      return self.state.databaseName;
    },
    get userId() {
      return self.state.profile?.userId ?? null;
    },
    get email() {
      return self.state.profile?.email ?? null;
    },
    /** The address of the selected database's owner, who may be signed out; null if anonymous. */
    get ownerEmail() {
      return getOwner(self.state, self.databaseName)?.email ?? null;
    },
    get isSignedIn() {
      return self.userId !== null;
    },
    /** True if the signed-in user's token was rejected or is missing from the keychain. */
    get needsSignIn() {
      return (
        self.isSignedIn &&
        self.credentials !== undefined &&
        self.credentials?.userId !== self.userId
      );
    },
    /** The bearer token. It is null unless the open database belongs to the token's user. */
    get token() {
      const owner = getOwner(self.state, self.root.databaseName);
      const isUsable =
        owner?.userId === self.userId &&
        self.credentials?.userId === self.userId;
      return isUsable ? self.credentials.token : null;
    },
    /** A client bound to the current `token`. It never continues with a later one. */
    get api() {
      const {token} = self;
      return new ApiClient({
        baseUrl: self.services.config.apiUrl,
        token,
        isSessionActive: () => token !== null && token === self.token,
        onUnauthorized: () => self.discardToken(token),
      });
    },
  }))
  .actions(self => {
    const enqueueKeychainTask = createTaskQueue();

    // `recoveryStorage` is synchronous and, unlike AsyncStorage on iOS, is included in the same
    // device backups as the databases whose owners it records.
    const readStoredState = () => ({
      ...INITIAL_STATE,
      ...JSON.parse(self.services.recoveryStorage.getItem(STATE_KEY)),
    });

    // An unreadable item counts as missing until the next `reloadState`.
    const readCredentials = () =>
      self.services.keychain.readCredentials().catch(() => null);

    return {
      setValues(values) {
        Object.assign(self, values);
      },
      /** Loads the stored state. It waits for neither the keychain nor the network. */
      async loadState() {
        const {keychain, recoveryStorage} = self.services;
        self.reloadState();
        addDisposer(
          self,
          recoveryStorage.subscribe(() => self.reloadState()),
        );
        if (!self.isSignedIn) {
          // iOS keeps keychain items after an uninstall.
          enqueueKeychainTask(() => keychain.removeCredentials()).catch(noop);
        }
      },
      /** Applies what another tab has stored. Resolves once `credentials` is current too. */
      reloadState() {
        const state = readStoredState();
        if (!isEqual(state, self.state)) {
          self.state = state;
        }
        return enqueueKeychainTask(async () =>
          self.setValues({
            credentials: self.isSignedIn ? await readCredentials() : undefined,
          }),
        );
      },
      /** Stores `transition(state)`, then applies it. If storage fails, it throws and nothing changes. */
      updateState(transition) {
        const storedState = readStoredState();
        const state = transition(storedState);
        // Another tab's write arrives late, and rewriting an unchanged state would revert it.
        if (!isEqual(state, storedState)) {
          self.services.recoveryStorage.setItem(
            STATE_KEY,
            JSON.stringify(state),
          );
        }
        self.state = state;
      },
      /** Like `updateState`, but does nothing unless `userId` is still signed in. */
      updateUserState(userId, transition) {
        self.updateState(state =>
          state.profile?.userId === userId ? transition(state) : state,
        );
      },
      /** Saves `credentials`, then applies them and `transition` in one step. */
      saveSession: (credentials, transition) =>
        enqueueKeychainTask(async () => {
          await self.services.keychain.saveCredentials(credentials);
          self.commitSession(credentials, transition);
        }),
      commitSession(credentials, transition) {
        self.updateState(transition);
        self.credentials = credentials;
      },
      /** Forgets `token`, unless a later sign-in has already replaced it. */
      discardToken(token) {
        if (self.credentials?.token === token) {
          self.credentials = null;
        }
        return enqueueKeychainTask(async () => {
          if ((await readCredentials())?.token === token) {
            self.setValues({credentials: null});
            await self.services.keychain.removeCredentials();
          }
        }).catch(noop);
      },
    };
  });
