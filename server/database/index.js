import {Notifications} from './Notifications.js';
import {createPool, runTransaction} from './pool.js';

/** Decorates `server` with `pool`, `runTransaction` and `notifications`. */
export function addDatabase(server) {
  const {config, log} = server;
  const pool = createPool(config, log);
  const notifications = new Notifications(config.databaseUrl, log);

  server.decorate('pool', pool);
  server.decorate('notifications', notifications);
  server.decorate('runTransaction', (callback, options) =>
    runTransaction(pool, callback, options),
  );
  server.addHook('onReady', () => notifications.connect());
  server.addHook('onClose', async () => {
    await Promise.all([notifications.close(), pool.end()]);
  });
}
