import {EventEmitter} from 'node:events';
import pg from 'pg';
import {getConnectionOptions} from './pool.js';

const CHANNEL = 'minuted';
const MIN_RECONNECT_DELAY_MS = 100;
const MAX_RECONNECT_DELAY_MS = 5000;
const HEARTBEAT_INTERVAL_MS = 30_000;

/** Publish and subscribe across server processes, over one LISTEN connection per process. */
export class Notifications {
  #emitter = new EventEmitter({captureRejections: true}).setMaxListeners(0);
  #databaseUrl;
  #log;
  #client;
  #reconnectTimer;
  #isClosed = false;

  constructor(databaseUrl, log) {
    this.#databaseUrl = databaseUrl;
    this.#log = log;
    this.#emitter[EventEmitter.captureRejectionSymbol] = error =>
      log.error({err: error}, 'Notification listener failed');
  }

  /** Sends `payload` (JSON, under 7 kB) through `client`; in a transaction, on commit. */
  async publish(client, topic, payload) {
    await client.query('SELECT pg_notify($1, $2)', [
      CHANNEL,
      JSON.stringify({topic, payload}),
    ]);
  }

  /**
   * Calls `listener(payload)` for each message on `topic`, and `listener(undefined)` after a
   * reconnection, because messages may have been lost. Returns the function that unsubscribes.
   */
  subscribe(topic, listener) {
    const callListener = async payload => listener(payload);
    this.#emitter.on(topic, callListener);
    return () => this.#emitter.off(topic, callListener);
  }

  /** Resolves after the first attempt, and reconnects with backoff until `close`. */
  async connect(reconnectDelayMs = MIN_RECONNECT_DELAY_MS) {
    const client = new pg.Client({
      ...getConnectionOptions(this.#databaseUrl),
      query_timeout: HEARTBEAT_INTERVAL_MS,
    });
    this.#client = client;
    let heartbeatTimer;
    const handleFailure = error => {
      if (this.#isClosed || this.#client !== client) {
        return;
      }
      this.#log.warn({err: error}, 'Notification connection failed');
      this.#client = null;
      client.end();
      this.#reconnectTimer = setTimeout(
        () =>
          this.connect(Math.min(2 * reconnectDelayMs, MAX_RECONNECT_DELAY_MS)),
        reconnectDelayMs,
      );
    };
    client.on('error', handleFailure);
    client.on('end', () => clearInterval(heartbeatTimer));
    client.on('notification', message => {
      const {topic, payload} = JSON.parse(message.payload);
      this.#emitter.emit(topic, payload);
    });
    try {
      await client.connect();
      await client.query(`LISTEN ${CHANNEL}`);
    } catch (error) {
      handleFailure(error);
      return;
    }
    reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
    // A connection that only listens would not detect a peer that vanished without a FIN.
    heartbeatTimer = setInterval(
      () => client.query('SELECT 1').catch(handleFailure),
      HEARTBEAT_INTERVAL_MS,
    ).unref();
    this.#emitter.eventNames().forEach(topic => this.#emitter.emit(topic));
  }

  async close() {
    this.#isClosed = true;
    clearTimeout(this.#reconnectTimer);
    await this.#client?.end();
  }
}
