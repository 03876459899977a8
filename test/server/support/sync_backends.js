// The real server and the in-memory one behind the same interface, for the contract tests.
import {EventEmitter, on, once} from 'node:events';
import http from 'node:http';
import {after, before, describe} from 'node:test';
import {purgeTombstones} from '../../../server/sync/purge.js';
import {MemoryServer} from '../../fakes/memory_server.js';
import {addSyncCalls} from './sync_records.js';
import {startTestServer} from './test_server.js';

/** Returns `onData(text)` for stream text, and `readEvent()` for the next `{type, ...data}`. */
function createEventReader() {
  const emitter = new EventEmitter();
  const events = on(emitter, 'event');
  let remainder = '';
  return {
    onData(text) {
      const blocks = (remainder + text).split('\n\n');
      remainder = blocks.pop();
      for (const block of blocks) {
        const [, type, data] = block.match(/^event: (\w+)\ndata: (.*)$/);
        emitter.emit('event', {type, ...JSON.parse(data)});
      }
    },
    readEvent: async () => (await events.next()).value[0],
  };
}

/** Opens `/sync/stream` of the server at `url` on a connection of its own. */
export async function openHttpStream(url, token) {
  const {onData, readEvent} = createEventReader();
  const request = http.get(`${url}/sync/stream`, {
    agent: false,
    headers: {authorization: `Bearer ${token}`},
  });
  const [response] = await once(request, 'response');
  response.setEncoding('utf8').on('data', onData);
  return {response, readEvent, closeStream: () => request.destroy()};
}

export async function startRealBackend(options) {
  const app = await startTestServer(options);
  return {
    ...app,
    signIn: async signInOptions =>
      addSyncCalls(await app.signIn(signInOptions)),
    openStream: token => openHttpStream(app.url, token),
    purgeTombstones: now => purgeTombstones(app.server, {now}),
  };
}

async function startMemoryBackend() {
  const server = new MemoryServer();
  const sendRequest = (method, url, {token, json, body = json} = {}) =>
    server.handleRequest({method, url, token, body});
  return {
    sendRequest,
    async signIn({email, isPro = true} = {}) {
      const session = server.createSession(email);
      server.getAccount(session.email).isPro = isPro;
      return addSyncCalls({
        ...session,
        sendRequest: (method, path, options) =>
          sendRequest(method, path, {token: session.token, ...options}),
      });
    },
    async openStream(token) {
      const {onData, readEvent} = createEventReader();
      const {body} = await server.handleRequest({
        method: 'GET',
        url: '/sync/stream',
        token,
        listener: {onData},
      });
      return {readEvent, closeStream: body.closeStream};
    },
    purgeTombstones: async now => server.purgeTombstones(now),
    async close() {},
  };
}

const BACKENDS = {
  'real server': startRealBackend,
  'in-memory server': startMemoryBackend,
};

/** Calls `defineTests(backend)` once per server. `backend` is filled before the tests run. */
export function describeContract(title, defineTests) {
  for (const [name, startBackend] of Object.entries(BACKENDS)) {
    describe(`${title}: ${name}`, () => {
      const backend = {};
      before(async () => Object.assign(backend, await startBackend()));
      after(() => backend.close());
      defineTests(backend);
    });
  }
}
