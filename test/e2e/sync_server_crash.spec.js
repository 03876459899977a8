import {fork} from 'node:child_process';
import {once} from 'node:events';
import {range} from 'es-toolkit';
import {startRealBackend} from '../server/support/sync_backends.js';
import {buildEntries} from '../support/records.js';
import {expect, openApp, saveRecords, test} from './support/app.js';

async function startServerProcess(options) {
  const child = fork(new URL('support/killable_server.js', import.meta.url), [
    JSON.stringify(options),
  ]);
  const exitPromise = once(child, 'exit');
  const [port] = await once(child, 'message');
  return {
    port,
    killProcess() {
      child.kill('SIGKILL');
      return exitPromise;
    },
  };
}

/** Makes a push stall at the entry with `text`, after its transaction has written other rows. */
async function blockPushAt(pool, text) {
  const client = await pool.connect();
  await client.query(`
    SELECT pg_advisory_lock(1);
    CREATE FUNCTION wait_for_test() RETURNS trigger LANGUAGE plpgsql
      AS 'BEGIN PERFORM pg_advisory_xact_lock(1); RETURN NEW; END';
    CREATE TRIGGER wait_for_test BEFORE INSERT ON entries
      FOR EACH ROW WHEN (NEW.text = '${text}') EXECUTE FUNCTION wait_for_test()`);
  return {
    async countBlockedPushes() {
      const {rowCount} = await client.query(
        'SELECT FROM pg_stat_activity WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))',
      );
      return rowCount;
    },
    unblockPushes: () => client.release(true),
  };
}

let backend;
let serverProcess;

test.beforeEach(async () => {
  backend = await startRealBackend();
  serverProcess = await startServerProcess({
    databaseUrl: backend.databaseUrl,
    port: 0,
  });
});

test.afterEach(async () => {
  await serverProcess.killProcess();
  await backend.close();
});

test('killing the server in the middle of a push loses and duplicates nothing', async ({
  page,
}) => {
  const {databaseUrl, pool} = backend;
  const {port} = serverProcess;
  const user = await backend.signIn();
  const readServerTexts = async () =>
    (await user.pullRecords()).entries.map(({text}) => text);
  const texts = range(1200).map(index => `line ${index}`);
  await openApp(page, `http://127.0.0.1:${port}/settings`);
  await saveRecords(page, {entries: buildEntries(texts)});

  const {countBlockedPushes, unblockPushes} = await blockPushAt(
    pool,
    'line 750',
  );
  try {
    await page.evaluate(
      json => globalThis.minuted.store.account.startSession(JSON.parse(json)),
      JSON.stringify(user),
    );
    await expect.poll(countBlockedPushes).toBe(1);
    await expect(
      page.getByRole('progressbar', {name: 'Uploading your notes — 41%'}),
    ).toBeVisible();
    await serverProcess.killProcess();
  } finally {
    unblockPushes();
  }

  await expect(page.getByTestId('sync-status')).toHaveText(
    'Offline — 700 changes waiting',
  );
  expect(await readServerTexts()).toEqual(texts.slice(0, 500));

  serverProcess = await startServerProcess({databaseUrl, port});
  await expect(page.getByText('Up to date', {exact: true})).toBeVisible({
    timeout: 60_000,
  });
  expect(await readServerTexts()).toEqual(texts);
});
