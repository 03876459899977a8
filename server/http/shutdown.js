import {setMaxListeners} from 'node:events';

const IDLE_CHECK_INTERVAL_MS = 50;
const DRAIN_TIMEOUT_MS = 8000;

/**
 * Makes `server.close()` abort `server.shutdownSignal`, on which event streams end, and gives
 * other requests DRAIN_TIMEOUT_MS to complete.
 */
export function addConnectionDraining(server) {
  const httpServer = server.server;
  const abortController = new AbortController();
  const sockets = new Set();
  let idleCheckTimer;
  let drainTimer;

  function closeIdleConnections() {
    httpServer.closeIdleConnections();
    // Node does not count a connection as idle before its first request.
    sockets.forEach(socket => socket.bytesRead === 0 && socket.destroy());
  }

  httpServer.on('connection', socket => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });
  setMaxListeners(0, abortController.signal);
  server.decorate('shutdownSignal', abortController.signal);
  server.addHook('preClose', async () => {
    abortController.abort();
    idleCheckTimer = setInterval(closeIdleConnections, IDLE_CHECK_INTERVAL_MS);
    drainTimer = setTimeout(
      () => httpServer.closeAllConnections(),
      DRAIN_TIMEOUT_MS,
    );
  });
  server.addHook('onClose', async () => {
    clearInterval(idleCheckTimer);
    clearTimeout(drainTimer);
  });
}

/** Awaits `closeResources()` on the first SIGINT or SIGTERM, then exits. */
export function handleShutdownSignals(closeResources) {
  let closePromise;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      closePromise ??= closeResources().then(() => process.exit());
    });
  }
}
