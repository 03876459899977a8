import assert from 'node:assert/strict';
import {after, mock, test} from 'node:test';
import {DAY_MS, HOUR_MS} from '../../common/time.js';
import {advanceTime} from './support/clock.js';
import {readAllRows} from './support/tables.js';
import {startTestServer} from './support/test_server.js';

const app = await startTestServer({environment: {LOG_LEVEL: 'silent'}});
const otherApp = await startTestServer({databaseUrl: app.databaseUrl});
after(() => otherApp.close().then(app.close));

test('deletes expired codes, sessions and counters only', async () => {
  await app.requestCode((await app.signIn()).email);
  await advanceTime(app.pool, 90 * DAY_MS);
  const user = await app.signIn();
  await app.requestCode(user.email);

  await app.server.maintenance.runDueTasks();
  const rows = await readAllRows(app.pool);
  for (const tableName of [
    'sign_in_codes',
    'sessions',
    'rate_limit_counters',
  ]) {
    assert.equal(rows[tableName].length, 1, tableName);
  }
  assert.equal((await user.sendRequest('GET', '/account')).status, 200);
});

test('runs a task once an hour across servers', async () => {
  const runTask = mock.fn();
  const schedulers = [app, otherApp].map(({server}) => server.maintenance);
  schedulers.forEach(({addTask}) => addTask('counted', runTask));
  for (const expectedCount of [1, 1, 2]) {
    await advanceTime(app.pool, HOUR_MS / 2);
    await Promise.all(schedulers.map(({runDueTasks}) => runDueTasks()));
    assert.equal(runTask.mock.callCount(), expectedCount);
  }
});

test('runs the remaining tasks after one fails', async () => {
  const {addTask, runDueTasks} = app.server.maintenance;
  const runTask = mock.fn();
  addTask('failing', () => Promise.reject(new Error('Task failure')));
  addTask('following', runTask);
  await runDueTasks();
  assert.equal(runTask.mock.callCount(), 1);
});
