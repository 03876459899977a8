import fc from 'fast-check';
import {autorun} from 'mobx';
import {
  advanceTime,
  createAccountDevice,
  signIn,
} from '../../support/account_device';
import {
  mockAccountRoutes,
  rejectConnection,
  VALID_CODE,
} from '../../support/account_routes';
import {buildEntries, buildImage} from '../../support/records';

const FIRST_EMAIL = 'first@example.com';
const SECOND_EMAIL = 'second@example.com';
const IMAGE_BYTES = Uint8Array.of(255, 216, 1);

let device, entitlement, routes, store;

async function writeNote(items) {
  const entries = buildEntries(items);
  const image = buildImage(entries[0]);
  await store.repository.imageFiles.writeImage(image.id, IMAGE_BYTES);
  await store.repository.saveChanges({entries, images: [image]});
  return {entries, image};
}

async function readTexts({database} = store.repository) {
  const rows = await database.executeQuery(
    'SELECT text FROM entries ORDER BY localId',
  );
  return rows.map(({text}) => text);
}

async function restartApp() {
  await store.closeDatabase();
  store = await device.launchApp();
}

beforeEach(async () => {
  ({entitlement, routes} = mockAccountRoutes());
  device = createAccountDevice();
  store = await device.launchApp();
  await writeNote(['private']);
  await signIn(store, FIRST_EMAIL);
});

test('the first sign-in adopts the anonymous database, and sign-out keeps it open', async () => {
  const {token} = store.account;
  await store.account.signOut();
  expect(routes['POST /auth/logout']).toHaveBeenCalledWith({json: {}, token});
  expect(await device.keychain.readCredentials()).toBeNull();
  expect(await readTexts()).toEqual(['private']);
});

test('sign-out works offline, except on all devices', async () => {
  fetch.mockImplementation(rejectConnection);
  await expect(store.account.signOut({allDevices: true})).rejects.toThrow();
  expect(store.account.isSignedIn).toBe(true);
  await store.account.signOut();
  expect(store.account.isSignedIn).toBe(false);
});

test('a client from an ended session sends nothing', async () => {
  const {api} = store.account;
  await store.account.signOut();
  await signIn(store, SECOND_EMAIL);
  fetch.mockClear();
  await expect(api.sendRequest('GET', '/account')).rejects.toThrow(
    'session_inactive',
  );
  expect(fetch).not.toHaveBeenCalled();
  expect(store.account.needsSignIn).toBe(false);
});

test('the token stays unusable while the previous database cannot be closed', async () => {
  await store.account.signOut();
  const {database} = store.repository;
  database.writeError = new Error('SQLITE_FULL');
  store.repository.queueChanges({entries: buildEntries(['unsaved'])});
  await signIn(store, SECOND_EMAIL);
  expect(store.repository.database).toBe(database);
  expect(store.account.token).toBeNull();
  database.writeError = null;
  await store.openDatabase();
  expect(store.account.token).not.toBeNull();
  expect(await readTexts({database})).toEqual(['private', 'unsaved']);
});

test('another user can move exactly the notes created since the sign-out', async () => {
  const {entries} = await writeNote([
    {text: 'fast clock', createdAt: Date.now() * 2},
  ]);
  await store.account.signOut();
  await store.repository.saveChanges({
    entries: buildEntries(['appended'], entries[0]),
  });
  const texts = Array.from({length: 1100}, (_, index) => `line ${index}`);
  const {image} = await writeNote([
    {text: 'imported', createdAt: 1000},
    {text: 'deleted', deletedAt: Date.now(), deletionReason: 'user'},
    ...texts,
  ]);
  await signIn(store, SECOND_EMAIL);
  await restartApp();
  expect(await readTexts()).toEqual([]);
  expect(store.account.noteOffers).toMatchObject([
    {noteCount: 1, ownerEmail: FIRST_EMAIL},
  ]);

  await store.account.acceptOffer(store.account.noteOffers[0]);
  expect(await readTexts()).toEqual(['imported', 'deleted', ...texts]);
  expect(await store.repository.imageFiles.readImage(image.localPath)).toEqual(
    IMAGE_BYTES,
  );

  await store.account.signOut();
  await signIn(store, FIRST_EMAIL);
  expect(await readTexts()).toEqual(['private', 'fast clock', 'appended']);
  expect(await store.repository.imageFiles.listImages()).not.toContain(
    image.localPath,
  );
  expect(store.account.noteOffers).toEqual([]);
});

test('a failed move loses nothing and can be repeated', async () => {
  await store.account.signOut();
  await writeNote(['new']);
  await signIn(store, SECOND_EMAIL);
  const [offer] = store.account.noteOffers;
  jest
    .spyOn(store.repository.imageFiles, 'writeImage')
    .mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(store.account.acceptOffer(offer)).rejects.toThrow('ENOSPC');
  await store.account.acceptOffer(offer);
  expect(await readTexts()).toEqual(['new']);
});

test('removal deletes the database, its images and its recovery logs, even after a failure', async () => {
  const {databases, recoveryStorage} = store.services;
  recoveryStorage.setItem('recovery.1.minuted.otherTab', '{}');
  jest.spyOn(databases, 'deleteDatabase').mockRejectedValue(new Error('EBUSY'));
  await store.account.signOut({removeNotes: true});
  expect(await readTexts()).toEqual([]);
  await restartApp();
  expect(recoveryStorage.getKeys()).toEqual(['account']);
  expect(recoveryStorage.getItem('account')).not.toContain(FIRST_EMAIL);
  const {repository} = await device.openRepository('minuted');
  expect(await readTexts(repository)).toEqual([]);
  expect(await repository.imageFiles.listImages()).toEqual([]);
});

test('account deletion makes the database anonymous and queues every row', async () => {
  const {database} = store.repository;
  await database.executeQuery(
    'UPDATE entries SET dirty = 0, serverUpdatedAt = 1',
  );
  await expect(store.account.deleteAccount('000000')).rejects.toThrow(
    'invalid_code',
  );
  expect(store.account.needsSignIn).toBe(false);
  await store.account.deleteAccount(VALID_CODE);
  expect(store.services.recoveryStorage.getItem('account')).not.toContain(
    FIRST_EMAIL,
  );
  await signIn(store, SECOND_EMAIL);
  expect(store.repository.database).toBe(database);
  expect(
    await database.executeQuery('SELECT text, dirty FROM entries'),
  ).toEqual([{text: 'private', dirty: 1}]);
});

test.each([
  ['deleted on another device', {userId: 'recreated', epoch: 'renewed'}],
  ['restored from a server backup', {epoch: 'renewed'}],
])(
  'an account that was %s keeps its database, with every row counted as unsynced',
  async (description, changedFields) => {
    await store.repository.database.executeBatch(
      ['notes', 'entries', 'images']
        .map(table => ({
          sql: `UPDATE ${table} SET dirty = 0, serverUpdatedAt = 1`,
        }))
        .concat({sql: "UPDATE images SET remoteState = 'synced'"}),
    );
    await store.account.discardToken(store.account.token);
    await signIn(store, FIRST_EMAIL);
    await restartApp();
    expect(store.sync.pendingCount).toBe(0);

    await store.account.discardToken(store.account.token);
    Object.assign(entitlement, changedFields);
    await signIn(store, FIRST_EMAIL);
    expect(await readTexts()).toEqual(['private']);
    expect(store.sync.pendingCount).toBe(1);
  },
);

test('a tab that missed an account switch cannot undo it', async () => {
  const staleStore = await device.launchApp();
  await store.account.signOut();
  await signIn(store, SECOND_EMAIL);
  await writeNote(['second']);
  const {token} = store.account;
  await staleStore.account.signOut({removeNotes: true});
  await restartApp();
  expect(store.account.token).toBe(token);
  expect(await readTexts()).toEqual(['second']);
});

test('no sequence of actions pairs a token with another user’s notes, or orphans a database', async () => {
  const emails = [FIRST_EMAIL, SECOND_EMAIL, 'third@example.com'];
  // The signed-in user who wrote to each database; account deletion clears that.
  const authors = new Map();
  const actions = {
    signIn: email => store.account.token ?? signIn(store, email),
    signOut: () => store.account.isSignedIn && store.account.signOut(),
    removeNotes: () =>
      store.account.isSignedIn && store.account.signOut({removeNotes: true}),
    expireToken: () => store.account.discardToken(store.account.token),
    acceptOffers: () =>
      Promise.all(
        store.account.noteOffers.map(offer => store.account.acceptOffer(offer)),
      ),
    restartApp,
    async deleteAccount() {
      if (store.account.token) {
        await store.account.deleteAccount(VALID_CODE);
        await store.repository.database.executeQuery(
          "UPDATE entries SET text = 'anonymous'",
        );
        authors.delete(store.repository.database);
      }
    },
    async writeNote() {
      await writeNote([store.account.email ?? 'anonymous']);
      if (store.account.isSignedIn) {
        authors.set(store.repository.database, store.account.email);
      }
    },
  };
  const actionNames = [
    ...Object.keys(actions),
    'signIn',
    'signIn',
    'writeNote',
  ];

  function isReachable(name) {
    const {databaseName, noteOffers, owners} = store.account.state;
    return (
      name === databaseName ||
      Boolean(owners[name]?.userId) ||
      noteOffers.some(
        offer => offer.sourceName === name && isReachable(offer.targetName),
      )
    );
  }

  async function runStep([actionName, email]) {
    const violations = [];
    const dispose = autorun(() => {
      const author = authors.get(store.repository.database);
      if (store.account.token && author && author !== store.account.email) {
        violations.push(author);
      }
    });
    await actions[actionName](email);
    await advanceTime();
    dispose();
    expect(violations).toEqual([]);
    const allowedTexts = ['anonymous', store.account.ownerEmail];
    expect(allowedTexts).toEqual(expect.arrayContaining(await readTexts()));
  }

  await fc.assert(
    fc.asyncProperty(
      fc.array(
        fc.tuple(fc.constantFrom(...actionNames), fc.constantFrom(...emails)),
        {minLength: 10, maxLength: 40, size: 'max'},
      ),
      async steps => {
        device = createAccountDevice();
        await restartApp();
        const databaseNames = new Set();
        for (const step of steps) {
          await runStep(step);
          databaseNames.add(store.databaseName);
        }
        for (const name of [...databaseNames].filter(
          item => !isReachable(item),
        )) {
          expect(await readTexts(await device.openRepository(name))).toEqual(
            [],
          );
        }
      },
    ),
    {seed: 7, numRuns: 30},
  );
});
