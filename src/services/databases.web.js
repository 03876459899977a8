// A hidden tab can be suspended without an event, so it does not keep the database while idle.
const HIDDEN_IDLE_TIMEOUT_MS = 500;

const pendingRequests = new Map();
let worker = null;
let lastRequestId = 0;
let idleTimer = null;

function scheduleIdleRelease() {
  clearTimeout(idleTimer);
  if (document.hidden && pendingRequests.size === 0) {
    idleTimer = setTimeout(
      () => worker?.postMessage({type: 'releaseStorage'}),
      HIDDEN_IDLE_TIMEOUT_MS,
    );
  }
}

function settleRequest({id, result, error}) {
  const request = pendingRequests.get(id);
  if (!pendingRequests.delete(id)) {
    return;
  }
  if (error) {
    request.reject(Object.assign(new Error(), error));
  } else {
    request.resolve(result);
  }
  scheduleIdleRelease();
}

function terminateWorker() {
  worker?.terminate();
  worker = null;
}

/** Starts a worker and sends it every unanswered request; writes must be idempotent. */
function startWorker() {
  worker =
    globalThis.preloadedWorker ??
    new Worker('/database_worker.js', {type: 'module'});
  delete globalThis.preloadedWorker;
  worker.onmessage = ({data}) => settleRequest(data);
  worker.onerror = () => {
    terminateWorker();
    const error = {message: 'The database worker failed to start'};
    [...pendingRequests.keys()].forEach(id => settleRequest({id, error}));
  };
  pendingRequests.forEach(({message}) => worker.postMessage(message));
}

function sendRequest(request) {
  return new Promise((resolve, reject) => {
    const message = {...request, id: ++lastRequestId};
    pendingRequests.set(message.id, {message, resolve, reject});
    if (worker) {
      worker.postMessage(message);
    } else {
      startWorker();
    }
  });
}

document.addEventListener('visibilitychange', scheduleIdleRelease);
// A frozen worker could not hand the database to another tab.
document.addEventListener('freeze', terminateWorker);
document.addEventListener('resume', () => worker ?? startWorker());

const getFileName = databaseName => `/${databaseName}.db`;

export async function openDatabase(databaseName) {
  const fileName = getFileName(databaseName);
  // Exempts the origin from eviction. Not awaited, because some browsers prompt the user.
  navigator.storage.persist();
  return {
    executeQuery: (sql, params) =>
      sendRequest({type: 'executeQuery', fileName, statement: {sql, params}}),
    executeBatch: statements =>
      sendRequest({type: 'executeBatch', fileName, statements}),
    close: () => sendRequest({type: 'releaseStorage'}),
  };
}

export function deleteDatabase(databaseName) {
  return sendRequest({
    type: 'deleteDatabase',
    fileName: getFileName(databaseName),
  });
}
