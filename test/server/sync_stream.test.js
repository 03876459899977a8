import assert from 'node:assert/strict';
import {once} from 'node:events';
import {after, before, test} from 'node:test';
import {renewEpochs} from '../../server/account/users.js';
import {MAX_STREAMS_PER_USER} from '../../server/sync/stream.js';
import {startRealBackend} from './support/sync_backends.js';
import {createJpeg} from './support/sync_records.js';

let backend;
before(
  async () =>
    (backend = await startRealBackend({environment: {LOG_LEVEL: 'error'}})),
);
after(() => backend.close());

async function openStream(context, user, streamBackend = backend) {
  const stream = await streamBackend.openStream(user.token);
  context.after(stream.closeStream);
  assert.deepEqual(await stream.readEvent(), {type: 'change', cursor: null});
  return stream;
}

test('a push reaches a stream on another server instance, which ends it at shutdown', async context => {
  const otherBackend = await startRealBackend({
    databaseUrl: backend.databaseUrl,
  });
  const user = await backend.signIn();
  const {readEvent, response} = await openStream(context, user, otherBackend);

  const {cursor} = await user.pushNote();
  const changeEvent = await readEvent();
  await otherBackend.close();

  assert.deepEqual(changeEvent, {type: 'change', cursor});
  assert.deepEqual(await readEvent(), {type: 'end'});
  assert.equal(response.headers['content-type'], 'text/event-stream');
  assert.equal(response.headers['cache-control'], 'no-store');
});

test('a stream asks for a pull after the LISTEN connection was lost', async context => {
  const {readEvent} = await openStream(context, await backend.signIn());

  await backend.pool.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND query ~ '^(LISTEN|SELECT 1$)'`,
  );

  assert.deepEqual(await readEvent(), {type: 'change', cursor: null});
});

test("a stream above the limit replaces the user's oldest", async context => {
  const user = await backend.signIn();
  const oldestStream = await openStream(context, user);
  const errorPromise = once(oldestStream.response, 'error');
  const streams = [];
  while (streams.length < MAX_STREAMS_PER_USER) {
    streams.push(await openStream(context, user));
  }

  assert.equal((await errorPromise)[0].code, 'ECONNRESET');
  const {cursor} = await user.pushNote();
  for (const {readEvent} of streams) {
    assert.deepEqual(await readEvent(), {type: 'change', cursor});
  }
});

test('push and pull report a renewed epoch', async () => {
  const user = await backend.signIn();

  await renewEpochs(backend.pool);

  const {epoch} = await user.pullPage({since: 0});
  assert.notEqual(epoch, user.epoch);
  assert.equal((await user.pushNote()).response.epoch, epoch);
});

test('deleting an account deletes its records and image bytes', async () => {
  const user = await backend.signIn();
  const {image} = await user.pushNote();
  await user.uploadImage(image.id, await createJpeg().toBuffer());

  await user.sendRequest('DELETE', '/account', {
    json: {code: await backend.requestCode(user.email)},
  });

  for (const table of ['notes', 'entries', 'images', 'image_files']) {
    const {rowCount} = await backend.pool.query(
      `SELECT FROM ${table} WHERE user_id = $1`,
      [user.userId],
    );
    assert.equal(rowCount, 0, table);
  }
});
