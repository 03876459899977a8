import EventSource from 'react-native-sse';
import {getBackoffDelay} from './RetryLoop';

// The server sends a heartbeat every 20 seconds.
const HEARTBEAT_TIMEOUT_MS = 50_000;

/**
 * Keeps `/sync/stream` open. It calls `onChange(cursor)` for each change, with null when changes
 * may have been missed, and `onDisconnect()` before it waits to reconnect.
 */
export class ChangeStream {
  #options;
  #source = null;
  #timer = null;
  #failureCount = 0;
  #isInBackoff = false;

  constructor(options) {
    this.#options = options;
  }

  /** Opens a new connection in place of the current one. */
  connect() {
    const {baseUrl, token, onChange} = this.#options;
    this.close();
    const source = new EventSource(new URL('/sync/stream', baseUrl).href, {
      headers: {Authorization: `Bearer ${token}`},
      lineEndingCharacter: '\n',
      // The library would retry errors at a fixed interval, and failed connections never.
      pollingInterval: 0,
      timeoutBeforeConnection: 0,
    });
    this.#source = source;
    source.addEventListener('change', ({data}) =>
      onChange(JSON.parse(data).cursor),
    );
    source.addEventListener('heartbeat', () => {
      this.#failureCount = 0;
      this.#awaitHeartbeat();
    });
    source.addEventListener('end', () => this.#handleDisconnect());
    source.addEventListener('error', () => this.#handleDisconnect());
    this.#awaitHeartbeat();
  }

  /** Ends the wait for the next connection attempt, if there is one. */
  skipBackoff() {
    if (this.#isInBackoff) {
      this.connect();
    }
  }

  close() {
    this.#isInBackoff = false;
    clearTimeout(this.#timer);
    this.#source?.removeAllEventListeners();
    this.#source?.close();
    this.#source = null;
  }

  // The library reports neither a connection that the server closes nor one that stalls.
  #awaitHeartbeat() {
    clearTimeout(this.#timer);
    this.#timer = setTimeout(
      () => this.#handleDisconnect(),
      HEARTBEAT_TIMEOUT_MS,
    );
  }

  #handleDisconnect() {
    this.close();
    this.#isInBackoff = true;
    this.#timer = setTimeout(
      () => this.connect(),
      // The random part spreads the reconnections that follow a server restart.
      getBackoffDelay(++this.#failureCount) * (1 - Math.random() / 2),
    );
    this.#options.onDisconnect();
  }
}
