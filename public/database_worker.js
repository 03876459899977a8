// Runs SQLite on the origin private file system (OPFS) for one tab. Only one worker at a time
// can hold the OPFS access handles, so a worker takes a Web Lock when it has a request, and
// releases it when the worker of another tab asks.
import initSqlite from './generated/sqlite/index.mjs';

const LOCK_NAME = 'minuted-database';
const RELEASE_REQUEST_INTERVAL_MS = 100;
const HANDLE_RETRY_DELAY_MS = 25;
const HANDLE_TIMEOUT_MS = 10_000;
// The database, its write-ahead log and a temporary journal.
const FILES_PER_DATABASE = 3;

// After a failure, each request loads SQLite again and reports its own error.
const preloadPromise = initSqlite().catch(() => null);
const releaseChannel = new BroadcastChannel(LOCK_NAME);
const connections = new Map();
let sqlite = null;
let pool = null;
let releaseLock = null;
let lastTask = Promise.resolve();

function enqueueTask(task) {
  lastTask = lastTask.then(task, task);
}

async function acquireLock() {
  const requestRelease = () => releaseChannel.postMessage('release');
  const timer = setInterval(requestRelease, RELEASE_REQUEST_INTERVAL_MS);
  try {
    releaseLock = await new Promise((resolve, reject) => {
      navigator.locks
        .request(LOCK_NAME, () => new Promise(resolve))
        .catch(reject);
      requestRelease();
    });
  } finally {
    clearInterval(timer);
  }
}

/** Retries because a terminated worker loses its lock before its access handles. */
async function acquireAccessHandles() {
  const deadline = performance.now() + HANDLE_TIMEOUT_MS;
  while (!pool || pool.isPaused()) {
    try {
      pool ??= await sqlite.installOpfsSAHPoolVfs({
        directory: 'databases',
        preserveOnInitFailure: true,
        forceReinitIfPreviouslyFailed: true,
        verbosity: 0,
      });
      await pool.unpauseVfs();
    } catch (error) {
      const isBusy = [
        'NoModificationAllowedError',
        'InvalidStateError',
      ].includes(error.name);
      if (!isBusy || performance.now() > deadline) {
        throw error;
      }
      await new Promise(resolve => setTimeout(resolve, HANDLE_RETRY_DELAY_MS));
    }
  }
}

async function acquireStorage() {
  sqlite ??= (await preloadPromise) ?? (await initSqlite());
  if (!releaseLock) {
    await acquireLock();
  }
  await acquireAccessHandles();
}

function closeConnection(fileName) {
  connections.get(fileName)?.close();
  connections.delete(fileName);
}

function releaseStorage() {
  [...connections.keys()].forEach(closeConnection);
  pool?.pauseVfs();
  releaseLock?.();
  releaseLock = null;
}

async function getConnection(fileName) {
  if (!connections.has(fileName)) {
    await acquireStorage();
    await pool.reserveMinimumCapacity(pool.getFileCount() + FILES_PER_DATABASE);
    const connection = new pool.OpfsSAHPoolDb(fileName);
    try {
      // This VFS has no shared memory, so WAL requires exclusive locking.
      connection.exec(
        'PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = WAL; PRAGMA secure_delete = ON',
      );
    } catch (error) {
      connection.close();
      throw error;
    }
    connections.set(fileName, connection);
  }
  return connections.get(fileName);
}

const executeStatement = (connection, {sql, params}) =>
  connection.selectObjects(sql, params?.length ? params : undefined);

const REQUEST_HANDLERS = {
  async executeQuery({fileName, statement}) {
    return executeStatement(await getConnection(fileName), statement);
  },
  async executeBatch({fileName, statements}) {
    return (await getConnection(fileName)).transaction(connection =>
      statements.map(statement => executeStatement(connection, statement)),
    );
  },
  async deleteDatabase({fileName}) {
    await acquireStorage();
    closeConnection(fileName);
    pool.unlink(`${fileName}-wal`);
    pool.unlink(fileName);
  },
  releaseStorage,
};

self.onmessage = ({data: request}) =>
  enqueueTask(async () => {
    try {
      const result = await REQUEST_HANDLERS[request.type](request);
      self.postMessage({id: request.id, result});
    } catch ({name, message}) {
      self.postMessage({id: request.id, error: {name, message}});
    }
  });

releaseChannel.onmessage = () => enqueueTask(releaseStorage);
