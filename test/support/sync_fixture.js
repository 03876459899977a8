import {MemoryServer} from '../fakes/memory_server';
import {installMemoryTransport} from '../fakes/memory_transport';
import {BASE_TIME, buildEntries} from './records';
import {SyncDevice} from './sync_device';

/**
 * Creates a server and two devices of one user that have both synced a note with `texts`.
 * `Date.now()` returns `clock.now`.
 */
export async function createSyncFixture(texts = ['first', 'second']) {
  const clock = {now: BASE_TIME};
  Date.now = () => clock.now;
  const server = new MemoryServer();
  installMemoryTransport(server);
  const {email} = server.createSession();
  const openDevice = () => SyncDevice.open(server.createSession(email));
  const [phone, laptop] = [await openDevice(), await openDevice()];
  const entries = buildEntries(texts);
  await phone.repository.saveChanges({entries});
  await phone.syncAll();
  await laptop.syncAll();
  server.requests.length = 0;

  /** Passes the next request for `path` to `intercept(handleRequest)`. */
  function interceptRequest(path, intercept) {
    installMemoryTransport({
      handleRequest(request) {
        if (!request.url.includes(path)) {
          return server.handleRequest(request);
        }
        installMemoryTransport(server);
        return intercept(() => server.handleRequest(request));
      },
    });
  }

  return {
    clock,
    server,
    account: server.getAccount(email),
    phone,
    laptop,
    entries,
    noteId: entries[0].noteId,
    openDevice,
    /** Awaits `action` between the server's handling of the next `path` request and its response. */
    delayResponse: (path, action) =>
      interceptRequest(path, async handleRequest => {
        const response = await handleRequest();
        await action();
        return response;
      }),
  };
}
