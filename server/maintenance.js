import {HOUR_MS, MINUTE_MS} from '../common/time.js';

const TASK_INTERVAL_MS = HOUR_MS;
const POLL_INTERVAL_MS = MINUTE_MS;

/**
 * Decorates `server` with `maintenance`. Each task runs once per TASK_INTERVAL_MS, in whichever
 * process claims it first, and receives a `signal` that aborts at shutdown.
 */
export function addMaintenance(server) {
  const tasks = new Map();
  const abortController = new AbortController();
  const {signal} = abortController;
  let pollTimer;
  let activeRun = null;

  async function claimTask(name) {
    const {rowCount} = await server.pool.query(
      `INSERT INTO maintenance_runs AS run VALUES ($1, now())
       ON CONFLICT (task_name) DO UPDATE SET started_at = now()
       WHERE run.started_at <= now() - $2 * interval '1 millisecond'`,
      [name, TASK_INTERVAL_MS],
    );
    return rowCount > 0;
  }

  async function runClaimedTasks() {
    for (const [name, runTask] of tasks) {
      try {
        if (!signal.aborted && (await claimTask(name))) {
          await runTask({signal});
          server.log.info({task: name}, 'Maintenance task completed');
        }
      } catch (error) {
        server.log.error({task: name, err: error}, 'Maintenance task failed');
      }
    }
  }

  function runDueTasks() {
    activeRun ??= runClaimedTasks().finally(() => (activeRun = null));
    return activeRun;
  }

  server.decorate('maintenance', {
    runDueTasks,
    addTask: (name, runTask) => tasks.set(name, runTask),
    /** Adds a task that deletes the rows of `tableName` whose `expires_at` has passed. */
    addExpiryTask: tableName =>
      tasks.set(`delete_expired_${tableName}`, () =>
        server.pool.query(`DELETE FROM ${tableName} WHERE expires_at <= now()`),
      ),
  });
  server.addHook('onListen', async () => {
    pollTimer = setInterval(runDueTasks, POLL_INTERVAL_MS);
  });
  // Hooks run in reverse order, so the pool is still open.
  server.addHook('onClose', async () => {
    clearInterval(pollTimer);
    abortController.abort();
    await activeRun;
  });
}
