import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {DAY_MS} from '../../common/time.js';
import {describeContract} from './support/sync_backends.js';
import {
  buildEntry,
  buildImage,
  createJpeg,
  deleteRecord,
} from './support/sync_records.js';

const ROUTES = [
  ['POST', '/sync/push'],
  ['GET', '/sync/pull?since=0'],
  ['GET', '/sync/stream'],
  ['PUT', `/images/${randomUUID()}`],
  ['GET', `/images/${randomUUID()}`],
];

describeContract('access to sync and images', backend => {
  async function createOwner() {
    const owner = await backend.signIn();
    const records = await owner.pushNote();
    const jpeg = await createJpeg().toBuffer();
    await owner.uploadImage(records.image.id, jpeg);
    const page = await owner.pullPage({since: 0});
    async function assertUnchanged() {
      assert.deepEqual(await owner.pullPage({since: 0}), page);
      assert.deepEqual(
        (await owner.downloadImage(records.image.id)).body,
        jpeg,
      );
    }
    return {owner, assertUnchanged, ...records};
  }

  for (const [method, path] of ROUTES) {
    test(`${method} ${path.split(/[?]|\/[\da-f-]{36}/)[0]} needs a token and Pro`, async () => {
      const freeUser = await backend.signIn({isPro: false});
      const responses = [
        await backend.sendRequest(method, path),
        await backend.sendRequest(method, path, {token: 'x'.repeat(43)}),
        await freeUser.sendRequest(method, path),
      ];
      assert.deepEqual(
        responses.map(({status, body}) => `${status} ${body.error}`),
        ['401 unauthorized', '401 unauthorized', '403 pro_required'],
      );
    });
  }

  test("a user reads none of another user's records or images", async () => {
    const {owner, image} = await createOwner();
    const otherUser = await backend.signIn();

    const page = await otherUser.pullPage({since: 0, userId: owner.userId});

    assert.deepEqual(page.records, {notes: [], entries: [], images: []});
    assert.equal(page.nextCursor, 0);
    assert.equal((await otherUser.downloadImage(image.id)).status, 404);
  });

  test("a user cannot attach records or bytes to another user's", async () => {
    const {owner, note, entry} = await createOwner();
    const {image: pendingImage, cursor} = await owner.pushNote();
    const otherUser = await backend.signIn();

    const {results} = await otherUser.pushRecords({
      entries: [buildEntry(note, {userId: owner.userId})],
      images: [buildImage(entry)],
    });
    const upload = await otherUser.uploadImage(
      pendingImage.id,
      await createJpeg().toBuffer(),
    );

    assert.equal(results.entries[0].error, 'missing_parent');
    assert.equal(results.images[0].error, 'missing_parent');
    assert.equal(upload.status, 404);
    assert.equal((await owner.pullPage({since: cursor})).nextCursor, cursor);
  });

  test('equal ids of two users are separate records', async () => {
    const {note, entry, image, assertUnchanged} = await createOwner();
    const otherUser = await backend.signIn();
    const otherJpeg = await createJpeg({background: 'red'}).toBuffer();

    const {results} = await otherUser.pushRecords({
      notes: [note],
      entries: [{...entry, text: 'other', updatedAt: 0}],
      images: [image],
    });
    assert.equal(results.images[0].uploadRequired, true);
    assert.equal((await otherUser.downloadImage(image.id)).status, 404);
    await otherUser.uploadImage(image.id, otherJpeg);
    const {entries} = await otherUser.pullRecords();
    assert.deepEqual(
      entries.map(({text}) => text),
      ['other'],
    );
    assert.deepEqual((await otherUser.downloadImage(image.id)).body, otherJpeg);
    await assertUnchanged();

    const deletePermanently = record => [
      deleteRecord(record, 'other', {deletionReason: 'permanent'}),
    ];
    await otherUser.pushRecords({
      notes: deletePermanently(note),
      entries: deletePermanently(entry),
      images: deletePermanently(image),
    });
    await backend.purgeTombstones(Date.now() + 31 * DAY_MS);
    assert.deepEqual((await otherUser.pullRecords()).notes, []);
    await assertUnchanged();
  });

  test("the stream announces its user's changes only", async () => {
    const [user, otherUser] = [await backend.signIn(), await backend.signIn()];
    const {readEvent, closeStream} = await backend.openStream(user.token);
    assert.deepEqual(await readEvent(), {type: 'change', cursor: null});

    await otherUser.pushNote();
    const {cursor} = await user.pushNote();
    await user.sendRequest('POST', '/auth/logout', {json: {}});

    assert.deepEqual(await readEvent(), {type: 'change', cursor});
    assert.deepEqual(await readEvent(), {type: 'end'});
    closeStream();
  });
});
