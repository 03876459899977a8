import {noop} from 'es-toolkit/function/noop';
import {ApiClient} from '../api/ApiClient';
import {deleteShareLinks, readLastNoteRowId} from '../database/account_records';
import {resetSyncState} from '../database/sync_state';
import {
  applyAccountDeletion,
  applyDatabaseRemoval,
  applySignIn,
  applySignOut,
  isSyncStateStale,
  selectDatabaseName,
} from './account/account_state';
import {LocalNotes} from './account/LocalNotes';
import {runWithRepository} from './account/user_databases';

async function resetDatabase({database}) {
  await resetSyncState(database);
  await deleteShareLinks(database);
}

/** Sign-in, sign-out and account deletion. Its actions reject with the errors of `ApiClient`. */
export const Account = LocalNotes.named('Account').actions(self => {
  const createClient = token =>
    new ApiClient({
      baseUrl: self.services.config.apiUrl,
      token,
      onUnauthorized: () => token && self.discardToken(token),
    });

  const postJson = (path, json, token) =>
    createClient(token).sendRequest('POST', path, {json});

  function detachDatabase(databaseName) {
    return databaseName === self.root.databaseName
      ? resetDatabase(self.repository)
      : runWithRepository(self.services, databaseName, resetDatabase);
  }

  return {
    start() {
      self.startEntitlementRefresh();
      self.startLocalNotesTasks();
    },
    requestCode: email => postJson('/auth/code', {email}),
    async signIn(email, code) {
      await self.startSession(await postJson('/auth/verify', {email, code}));
      // Confirms a purchase that was made before the sign-in.
      self.refreshEntitlement();
    },
    /** Takes the response of `POST /auth/verify`. Resolves once that user's database is open. */
    async startSession({token, ...account}) {
      await self.reloadState();
      const databaseName = selectDatabaseName(self.state, account);
      // Sync detects this too, but does not run without Pro, and sign-out reports what is synced.
      if (isSyncStateStale(self.state, databaseName, account)) {
        await detachDatabase(databaseName);
      }
      await self.saveSession({userId: account.userId, token}, state =>
        applySignIn(state, account),
      );
      await self.root.openDatabase();
    },
    /** `removeNotes` deletes the user's local data; `allDevices` requires a connection. */
    async signOut({removeNotes = false, allDevices = false} = {}) {
      const {token, userId} = self;
      if (!(await self.repository.flush())) {
        throw new Error('Pending autosave changes could not be written');
      }
      if (allDevices) {
        await postJson('/auth/logout', {all: true}, token);
      }
      const lastNoteRowId = await readLastNoteRowId(self.repository.database);
      self.updateUserState(userId, state =>
        removeNotes
          ? applyDatabaseRemoval(state)
          : applySignOut(state, lastNoteRowId),
      );
      if (token && !allDevices) {
        // Offline, the token is only forgotten; the server expires it once it has been idle.
        postJson('/auth/logout', {}, token).catch(noop);
      }
      await self.discardToken(token);
      await self.root.openDatabase();
      await self.deleteDiscardedDatabases();
    },
    /** `code` comes from `requestCode`. The notes stay on the device, without an owner. */
    async deleteAccount(code) {
      const {databaseName, token, userId} = self;
      // Not `self.api`: a concurrent request can get status 401 before this response arrives.
      await createClient(token).sendRequest('DELETE', '/account', {
        json: {code},
      });
      self.updateUserState(userId, applyAccountDeletion);
      await self.discardToken(token);
      // `startSession` repeats this before the database syncs again.
      await detachDatabase(databaseName).catch(noop);
    },
  };
});
