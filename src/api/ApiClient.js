const DEFAULT_TIMEOUT_MS = 20_000;

/** The server answered with an error `status`; `code` is the `error` field of its body. */
export class ApiError extends Error {
  name = 'ApiError';

  constructor({status, code = null, retryAfterMs = null}) {
    super(`Request failed with status ${status} and code ${code}`);
    Object.assign(this, {status, code, retryAfterMs});
  }
}

/** No complete response arrived: the connection failed, timed out or was aborted. */
export class NetworkError extends Error {
  name = 'NetworkError';
}

function buildContent({json, bytes, contentType = 'image/jpeg'}) {
  if (json !== undefined) {
    return {
      body: JSON.stringify(json),
      headers: {'Content-Type': 'application/json'},
    };
  }
  return bytes ? {body: bytes, headers: {'Content-Type': contentType}} : {};
}

async function readApiError(response) {
  // The error page of a proxy is not JSON.
  const body = await response.json().catch(() => null);
  return new ApiError({
    status: response.status,
    code: body?.error,
    retryAfterMs: Number(response.headers.get('Retry-After')) * 1000 || null,
  });
}

async function readBody(response, responseType) {
  if (!response.ok) {
    throw await readApiError(response);
  }
  if (responseType === 'bytes') {
    return new Uint8Array(await response.arrayBuffer());
  }
  return response.status === 204 ? null : response.json();
}

/**
 * Sends requests to `baseUrl`, with `token` as the bearer token if one is given. While
 * `isSessionActive()` is false, it sends nothing and discards responses, as if with status 401.
 */
export class ApiClient {
  #token;
  #isSessionActive;
  #onUnauthorized;

  constructor({baseUrl, token, isSessionActive = () => true, onUnauthorized}) {
    this.baseUrl = baseUrl;
    this.#token = token;
    this.#isSessionActive = isSessionActive;
    this.#onUnauthorized = onUnauthorized;
  }

  /**
   * Sends `json`, or the `Uint8Array` `bytes` as `contentType` (JPEG by default). Resolves to the
   * parsed JSON, to null for status 204, or to a `Uint8Array` if `responseType` is `bytes`.
   * Rejects with `ApiError` or `NetworkError`. `timeoutMs` includes reading the body.
   */
  async sendRequest(method, path, options = {}) {
    this.#requireSession();
    const body = await this.#fetchBody(method, path, options).catch(error => {
      // A wrong confirmation code says nothing about the token.
      if (error.status === 401 && error.code !== 'invalid_code') {
        this.#onUnauthorized?.();
      }
      throw error;
    });
    this.#requireSession();
    return body;
  }

  #requireSession() {
    if (!this.#isSessionActive()) {
      throw new ApiError({status: 401, code: 'session_inactive'});
    }
  }

  async #fetchBody(method, path, options) {
    const {responseType, signal, timeoutMs = DEFAULT_TIMEOUT_MS} = options;
    const {body, headers} = buildContent(options);
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    const timer = setTimeout(abortRequest, timeoutMs);
    signal?.addEventListener('abort', abortRequest);
    if (signal?.aborted) {
      abortRequest();
    }
    try {
      const response = await fetch(new URL(path, this.baseUrl).href, {
        method,
        body,
        headers: {
          ...headers,
          ...(this.#token && {Authorization: `Bearer ${this.#token}`}),
        },
        signal: controller.signal,
      });
      return await readBody(response, responseType);
    } catch (cause) {
      throw cause instanceof ApiError
        ? cause
        : new NetworkError(`${method} request got no complete response`, {
            cause,
          });
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abortRequest);
    }
  }
}
