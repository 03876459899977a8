import {MemoryServer} from '../fakes/memory_server';
import {installMemoryTransport} from '../fakes/memory_transport';
import {BASE_TIME} from './records';
import {SyncDevice} from './sync_device';

const EXPECTED_ERROR_NAMES = ['NetworkError', 'ServerResetError'];

// The database and the server answer within microtasks, so after one macrotask every sync in
// progress has ended or waits on the network.
const waitUntilBlocked = () => new Promise(resolve => setImmediate(resolve));

/**
 * Devices of one user on a network that the test steps. Every request stops twice, before the
 * server and before the response, and can be lost at either point.
 */
export class SyncSimulation {
  serverTime = BASE_TIME;
  server = new MemoryServer({getTime: () => this.serverTime});
  devices = [];
  #clockOffsetMs = 0;

  static async create({clockOffsetsMs, maxPageSize}) {
    const simulation = new SyncSimulation();
    const {server} = simulation;
    server.maxPageSize = maxPageSize;
    Date.now = () => simulation.serverTime + simulation.#clockOffsetMs;
    installMemoryTransport({
      handleRequest: request => simulation.#relayRequest(request),
    });
    const {email} = server.createSession();
    simulation.account = server.getAccount(email);
    for (const clockOffsetMs of clockOffsetsMs) {
      const device = await SyncDevice.open(server.createSession(email));
      simulation.devices.push(Object.assign(device, {clockOffsetMs}));
    }
    return simulation;
  }

  /** Makes `Date.now()` follow the clock of `device`. */
  selectClock(device) {
    this.#clockOffsetMs = device.clockOffsetMs;
  }

  /** Delivers or loses the message on which `device` waits. Without one, it starts a sync. */
  async stepNetwork(device, {isLost = false} = {}) {
    const {resumeMessage} = device;
    device.resumeMessage = null;
    if (resumeMessage) {
      resumeMessage(isLost || device.isOffline);
    } else {
      device.syncAll().catch(error => {
        this.unexpectedError ??= EXPECTED_ERROR_NAMES.includes(error.name)
          ? null
          : error;
      });
    }
    await waitUntilBlocked();
    if (this.unexpectedError) {
      throw this.unexpectedError;
    }
  }

  /** Steps the sync in progress, or a new one, to its end. */
  async completeSync(device) {
    do {
      await this.stepNetwork(device);
    } while (device.resumeMessage);
  }

  /** Ends the sync in progress, as the termination of the app does. */
  async interruptSync(device) {
    while (device.resumeMessage) {
      await this.stepNetwork(device, {isLost: true});
    }
  }

  async #relayRequest(request) {
    const device = this.devices.find(
      ({account}) => account.token === request.token,
    );
    await this.#transmitMessage(device);
    const response = await this.server.handleRequest(request);
    await this.#transmitMessage(device);
    return response;
  }

  async #transmitMessage(device) {
    const resumeConcurrentMessage = device.resumeMessage;
    const isLost = await new Promise(resolve => {
      device.resumeMessage = value => {
        resumeConcurrentMessage?.(value);
        resolve(value);
      };
    });
    if (isLost) {
      throw new TypeError('Network request failed');
    }
  }
}
