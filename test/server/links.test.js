import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {MAX_LINK_BYTES} from '../../server/links/queries.js';
import {assertError} from './support/assertions.js';
import {
  addSyncCalls,
  createJpeg,
  deleteRecord,
  editRecord,
} from './support/sync_records.js';
import {readAllRows} from './support/tables.js';
import {startTestServer} from './support/test_server.js';

const app = await startTestServer();
after(() => app.close());

const buildSnapshotEntry = fields => ({
  day: '2027-01-07',
  time: '09:00',
  text: 'Minutes #action',
  images: [],
  ...fields,
});

const postLink = (
  user,
  noteId,
  entries = [buildSnapshotEntry()],
  theme = 'dark',
) =>
  user.sendRequest('POST', '/links', {
    json: {noteId, snapshot: {theme, entries}},
  });

const viewPath = path => app.sendRequest('GET', path);

/** Signs in a new user, who publishes a note with one photo. */
async function publishNote() {
  const user = addSyncCalls(await app.signIn());
  const {note, image} = await user.pushNote();
  await user.uploadImage(image.id, await createJpeg().toBuffer());
  const {status, body: link} = await postLink(user, note.id, [
    buildSnapshotEntry({images: [image]}),
  ]);
  assert.equal(status, 201);
  const path = `/s/${link.id}`;
  return {
    user,
    note,
    image,
    link,
    path,
    imagePath: `${path}/images/${image.id}`,
  };
}

async function assertNotFound(...paths) {
  const describeResponse = ({status, headers, body}) => ({
    status,
    body,
    headers: [...headers].filter(([name]) => name !== 'date'),
  });
  const expected = describeResponse(await viewPath(`/s/${'a'.repeat(22)}`));
  assert.equal(expected.status, 404);
  assert.match(expected.body, /This link is not available/);
  for (const path of paths) {
    assert.deepEqual(describeResponse(await viewPath(path)), expected);
  }
}

test('serves the snapshot and its photo to anyone, uncached and unindexed', async () => {
  const {user, note, image, link, path, imagePath} = await publishNote();
  assert.match(link.id, /^[\w-]{22}$/);
  assert.deepEqual(
    [link.url, link.noteId, link.title],
    [`https://minuted.example${path}`, note.id, 'Minutes #action'],
  );
  assert.deepEqual((await user.sendRequest('GET', '/links')).body, {
    links: [link],
  });

  const [page, photo] = [await viewPath(path), await viewPath(imagePath)];
  assert.match(
    page.body,
    /Thursday, 7 January 2027.*09:00.*class="tag">#action/,
  );
  assert.ok(page.body.includes(`src="${imagePath}"`));
  assert.doesNotMatch(
    page.body,
    new RegExp(`${user.userId}|${note.id}|${user.email}`),
  );
  assert.match(
    page.headers.get('content-security-policy'),
    /^default-src 'none'(?!.*script-src)/,
  );
  assert.deepEqual(photo.body, (await user.downloadImage(image.id)).body);
  for (const {headers} of [page, photo]) {
    assert.deepEqual(
      [
        'cache-control',
        'referrer-policy',
        'x-robots-tag',
        'x-content-type-options',
      ].map(name => headers.get(name)),
      ['no-store', 'no-referrer', 'noindex', 'nosniff'],
    );
  }
});

test('keeps markup and unstorable characters as text', async () => {
  const {user, note} = await publishNote();
  const text = '</title><script>alert(1)</script> \0 \ud800';
  const {body: link} = await postLink(user, note.id, [
    buildSnapshotEntry({text}),
  ]);
  const {body} = await viewPath(`/s/${link.id}`);
  assert.doesNotMatch(body, /<script/);
  assert.ok(
    body.includes('&lt;script&gt;alert(1)&lt;/script&gt; \ufffd \ufffd'),
  );
});

test('revokes without Pro, repeatably, and keeps nothing of the link', async () => {
  const {user, link, path, imagePath} = await publishNote();
  await user.setProExpiry(Date.now() - 1);
  assert.equal((await user.sendRequest('GET', '/links')).body.links.length, 1);
  for (let attempt = 0; attempt < 2; attempt++) {
    assert.equal(
      (await user.sendRequest('DELETE', `/links/${link.id}`)).status,
      204,
    );
  }
  await user.setProExpiry(Date.now() + 3_600_000);
  await assertNotFound(
    path,
    imagePath,
    '/s',
    '/s/short',
    `${path}/other`,
    '/s/%00',
    `/s/${'a'.repeat(300)}`,
  );
  assert.ok(!JSON.stringify(await readAllRows(app.pool)).includes(link.id));
});

test('pauses links while Pro has lapsed', async () => {
  const {user, note, path, imagePath} = await publishNote();
  await user.setProExpiry(Date.now() - 1);
  await assertNotFound(path, imagePath);
  assertError(await postLink(user, note.id), 403, 'pro_required');
  await user.setProExpiry(Date.now() + 3_600_000);
  assert.equal((await viewPath(path)).status, 200);
});

test('revokes the links of a deleted note for good', async () => {
  const {user, note, path, imagePath} = await publishNote();
  const tombstone = deleteRecord(note, 'phone');
  await user.pushRecords({notes: [tombstone]});
  assertError(await postLink(user, note.id), 404, 'note_not_found');
  await user.pushRecords({
    notes: [
      editRecord(tombstone, 'phone', {
        deletedAt: null,
        deletionReason: null,
        deletionBatchId: null,
      }),
    ],
  });
  await assertNotFound(path, imagePath);
  assert.equal((await postLink(user, note.id)).status, 201);
});

test('revokes the links of a deleted account', async () => {
  const {user, path, imagePath} = await publishNote();
  await user.sendRequest('DELETE', '/account', {
    json: {code: await app.requestCode(user.email)},
  });
  await assertNotFound(path, imagePath);
});

test('keeps a listed photo after its removal from the note, and serves no other', async () => {
  const {user, image, path, imagePath} = await publishNote();
  const {image: otherImage} = await user.pushNote();
  await user.uploadImage(otherImage.id, await createJpeg().toBuffer());
  await user.pushRecords({
    images: [deleteRecord(image, 'phone', {deletionReason: 'permanent'})],
  });
  assert.equal((await viewPath(imagePath)).status, 200);
  await assertNotFound(`${path}/images/${otherImage.id}`);
});

test("no route reads or changes another user's data", async () => {
  const owner = await publishNote();
  const {user, note, link, path} = await publishNote();

  assertError(await postLink(user, owner.note.id), 404, 'note_not_found');
  assertError(
    await postLink(user, note.id, [
      buildSnapshotEntry({images: [owner.image]}),
    ]),
    409,
    'images_not_uploaded',
  );
  await assertNotFound(`${path}/images/${owner.image.id}`);
  assert.deepEqual((await user.sendRequest('GET', '/links')).body, {
    links: [link],
  });

  await user.sendRequest('DELETE', `/links/${owner.link.id}`);
  await user.pushRecords({notes: [owner.note]});
  await user.pushRecords({notes: [deleteRecord(owner.note, 'other')]});
  for (const [method, route] of [
    ['GET', '/links'],
    ['POST', '/links'],
    ['DELETE', `/links/${owner.link.id}`],
  ]) {
    assertError(await app.sendRequest(method, route), 401, 'unauthorized');
  }
  assert.equal((await viewPath(owner.path)).status, 200);
});

test('refuses an invalid snapshot and names the field', async () => {
  const {user, note} = await publishNote();
  for (const [entries, theme, expected] of [
    [[], 'dark', /entries: Expected at least one/],
    [undefined, 'constructor', /snapshot\.theme/],
    [[null], 'dark', /entries\.0/],
    [[buildSnapshotEntry({day: '2027-02-30'})], 'dark', /entries\.0\.day/],
    [[buildSnapshotEntry({time: '<b>'})], 'dark', /entries\.0\.time/],
    [Array(10_001).fill(buildSnapshotEntry()), 'dark', /entries: .*10000/],
    [
      Array(101).fill(buildSnapshotEntry({text: 'x'.repeat(10_000)})),
      'dark',
      /1000000 characters/,
    ],
  ]) {
    const response = await postLink(user, note.id, entries, theme);
    assertError(response, 400, 'invalid_request');
    assert.match(response.body.message, expected);
  }
});

test('accepts the largest snapshot, within the quota of the account', async () => {
  const {user, note, link} = await publishNote();
  const entries = Array(10_000).fill(
    buildSnapshotEntry({time: '11:59:59 PM', text: '\x01'.repeat(100)}),
  );
  assert.equal((await postLink(user, note.id, entries)).status, 201);
  await app.pool.query('UPDATE share_links SET byte_count = $1 WHERE id = $2', [
    MAX_LINK_BYTES,
    link.id,
  ]);
  assertError(await postLink(user, note.id), 409, 'link_quota_exceeded');
});
