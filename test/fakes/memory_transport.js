// Implements the parts of `fetch` that `ApiClient` uses and the parts of `XMLHttpRequest` that
// react-native-sse uses, on top of `handleRequest` (see `MemoryServer`).

const parseToken = headers => headers.Authorization?.replace('Bearer ', '');

function createFetch(server) {
  return async (url, {method, headers, body, signal}) => {
    const response = await new Promise((resolve, reject) => {
      const rejectAborted = () => reject(new Error('The request was aborted'));
      if (signal.aborted) {
        rejectAborted();
        return;
      }
      signal.addEventListener('abort', rejectAborted);
      server
        .handleRequest({
          method,
          url,
          token: parseToken(headers),
          body: typeof body === 'string' ? JSON.parse(body) : body,
        })
        .then(resolve, reject);
    });
    return {
      status: response.status,
      ok: response.status < 300,
      headers: new Map(),
      json: async () => response.body,
      arrayBuffer: async () => Uint8Array.from(response.body).buffer,
    };
  };
}

function createXmlHttpRequestClass(server) {
  return class MemoryXmlHttpRequest {
    static LOADING = 3;
    static DONE = 4;

    responseText = '';
    headers = {};

    open(method, url) {
      Object.assign(this, {method, url});
    }

    setRequestHeader(name, value) {
      this.headers[name] = value;
    }

    send() {
      const onError = () => this.onerror();
      const onData = text =>
        this.receiveText(200, MemoryXmlHttpRequest.LOADING, text);
      this.response = server
        .handleRequest({
          method: this.method,
          url: this.url,
          token: parseToken(this.headers),
          listener: {onData, onError},
        })
        .catch(onError);
      this.response.then(({status, body} = {}) => {
        if (status >= 400) {
          const text = JSON.stringify(body);
          this.receiveText(status, MemoryXmlHttpRequest.DONE, text);
        }
      });
    }

    abort() {
      this.response.then(response => response?.body.closeStream?.());
    }

    receiveText(status, readyState, text) {
      Object.assign(this, {status, readyState});
      this.responseText += text;
      this.onreadystatechange();
    }
  };
}

/** Routes every request of the app in this Jest environment to `server`. */
export function installMemoryTransport(server) {
  globalThis.fetch = createFetch(server);
  globalThis.XMLHttpRequest = createXmlHttpRequestClass(server);
}
