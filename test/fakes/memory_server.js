import {Buffer} from 'node:buffer';
import {randomUUID} from 'node:crypto';
import {MAX_IMAGE_BYTES} from '../../common/limits.js';
import {
  idSchema,
  pullQuerySchema,
  pushRequestSchema,
} from '../../common/sync_schemas.js';
import {HttpError} from '../../server/http/HttpError.js';
import {formatEvent} from '../../server/sync/stream.js';
import {MemoryAccount} from './memory_account.js';

export const MEMORY_SERVER_URL = 'https://minuted.invalid';
export const SIGN_IN_CODE = '123456';
const HEARTBEAT_INTERVAL_MS = 20_000;

function parseInput(schema, input) {
  const {success, data} = schema.safeParse(input);
  if (!success) {
    throw new HttpError(400, 'invalid_request', 'Invalid request');
  }
  return data;
}

function requireFound(value) {
  if (!value) {
    throw new HttpError(404, 'not_found', 'Not found');
  }
  return value;
}

/**
 * The sign-in, sync and image routes without sockets or PostgreSQL. It resolves pushes with the
 * real server's code. `memory_transport.js` connects the app to it.
 */
export class MemoryServer {
  /** Switch: time before each request is handled. */
  delayMs = 0;
  /** Switch: a status with which every request is answered, or null. */
  refusalStatus = null;
  /** Switch: an upper bound on the `limit` of a pull. */
  maxPageSize = Infinity;
  /** `{method, path, token, body}` of every request, including those sent while offline. */
  requests = [];

  #isOffline = false;
  #accountsByEmail = new Map();
  #accountsByToken = new Map();
  #streams = new Set();
  #getTime;

  constructor({getTime = () => Date.now()} = {}) {
    this.#getTime = getTime;
  }

  get streamCount() {
    return this.#streams.size;
  }

  /** Switch: fails open streams and every later request, as an unreachable host does. */
  setOffline(isOffline) {
    this.#isOffline = isOffline;
    if (isOffline) {
      this.#streams.forEach(stream => stream.fail());
    }
  }

  /** Returns the response of `POST /auth/verify`. */
  createSession(email = `pro-${randomUUID()}@example.com`) {
    if (!this.#accountsByEmail.has(email)) {
      const isPro = email.startsWith('pro');
      this.#accountsByEmail.set(email, new MemoryAccount({email, isPro}));
    }
    const token = randomUUID();
    this.#accountsByToken.set(token, this.getAccount(email));
    return {token, ...this.getAccount(email).getProfile()};
  }

  getAccount(email) {
    return this.#accountsByEmail.get(email);
  }

  revokeToken(token) {
    this.#accountsByToken.delete(token);
    this.#streams.forEach(stream => stream.token === token && stream.end());
  }

  purgeTombstones(now = this.#getTime()) {
    this.#accountsByEmail.forEach(account => account.purgeTombstones(now));
  }

  /**
   * Resolves to `{status, body}`, where `body` is a JSON value, a `Buffer` or absent. A request
   * for the stream has `listener`, with `onData(text)` and `onError()`, and gets `{closeStream}`.
   */
  async handleRequest({method, url, token, body, listener}) {
    const {pathname: path, searchParams} = new URL(url, MEMORY_SERVER_URL);
    this.requests.push({method, path, token, body});
    if (this.delayMs > 0) {
      await new Promise(resolve => setTimeout(resolve, this.delayMs));
    }
    if (this.#isOffline) {
      throw new TypeError('Network request failed');
    }
    try {
      if (this.refusalStatus) {
        throw new HttpError(this.refusalStatus, 'refused', 'Request refused');
      }
      const query = Object.fromEntries(searchParams);
      const request = {method, path, query, token, body, listener};
      const result = this.#routeRequest(request);
      const isJson = result && !listener && !Buffer.isBuffer(result);
      return {
        status: result ? 200 : 204,
        body: isJson ? JSON.parse(JSON.stringify(result)) : result,
      };
    } catch (error) {
      if (!(error instanceof HttpError)) {
        throw error;
      }
      const {statusCode, code, message} = error;
      return {status: statusCode, body: {error: code, message}};
    }
  }

  #routeRequest({method, path, query, token, body, listener}) {
    const [, imageId] = path.match(/^\/images\/([^/]+)$/) ?? [];
    switch (`${method} ${imageId ? '/images/:id' : path}`) {
      case 'POST /auth/code':
        return undefined;
      case 'POST /auth/verify':
        return this.#verifyCode(body);
      case 'POST /auth/logout':
        this.#requireAccount(token);
        return this.revokeToken(token);
      case 'GET /account':
        return this.#requireAccount(token).getProfile();
      case 'POST /sync/push':
        return this.#requirePro(token).storePush(
          parseInput(pushRequestSchema, body),
          this.#getTime(),
        );
      case 'GET /sync/pull':
        return this.#readPullPage(this.#requirePro(token), query);
      case 'GET /sync/stream':
        return this.#openStream(token, listener);
      case 'PUT /images/:id':
        return this.#storeImage(this.#requirePro(token), imageId, body);
      case 'GET /images/:id':
        return requireFound(
          this.#requirePro(token).data.imageFiles.get(
            parseInput(idSchema, imageId),
          ),
        );
      default:
        return requireFound(null);
    }
  }

  #verifyCode({email, code}) {
    if (code !== SIGN_IN_CODE) {
      throw new HttpError(401, 'invalid_code', 'Invalid code');
    }
    return this.createSession(email);
  }

  #requireAccount(token) {
    if (!this.#accountsByToken.has(token)) {
      throw new HttpError(401, 'unauthorized', 'Unknown token');
    }
    return this.#accountsByToken.get(token);
  }

  #requirePro(token) {
    const account = this.#requireAccount(token);
    if (!account.isPro) {
      throw new HttpError(403, 'pro_required', 'No active subscription');
    }
    return account;
  }

  #readPullPage(account, query) {
    const {limit, ...options} = parseInput(pullQuerySchema, query);
    return account.readPullPage({
      ...options,
      limit: Math.min(limit, this.maxPageSize),
    });
  }

  #storeImage(account, imageId, bytes) {
    if (bytes.length > MAX_IMAGE_BYTES) {
      throw new HttpError(413, 'payload_too_large', 'Image too large');
    }
    const image = requireFound(
      account.data.records.images.get(parseInput(idSchema, imageId)),
    );
    if (image.uploadRequired) {
      if (bytes[0] !== 0xff || bytes[1] !== 0xd8) {
        throw new HttpError(422, 'invalid_image', 'Not a JPEG image');
      }
      account.storeImageFile(image, Buffer.from(bytes), this.#getTime());
    }
  }

  #openStream(token, listener) {
    const {changes} = this.#requirePro(token);
    const sendEvent = (type, data) => listener.onData(formatEvent(type, data));
    const unsubscribe = changes.subscribe(cursor =>
      sendEvent('change', {cursor}),
    );
    const timer = setInterval(sendEvent, HEARTBEAT_INTERVAL_MS, 'heartbeat');
    const closeStream = () => {
      unsubscribe();
      clearInterval(timer);
      this.#streams.delete(stream);
    };
    const stream = {
      token,
      end() {
        closeStream();
        sendEvent('end');
      },
      fail() {
        closeStream();
        listener.onError();
      },
    };
    this.#streams.add(stream);
    sendEvent('change', {cursor: null});
    return {closeStream};
  }
}
