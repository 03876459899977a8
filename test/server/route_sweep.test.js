import assert from 'node:assert/strict';
import diagnosticsChannel from 'node:diagnostics_channel';
import {once} from 'node:events';
import http from 'node:http';
import {json as readJson} from 'node:stream/consumers';
import {after, test} from 'node:test';
import {createSession} from '../../server/auth/sessions.js';
import {startAppleStore} from './support/apple_store.js';
import {assertError} from './support/assertions.js';
import {startGoogleStore} from './support/google_store.js';
import {createPopulatedAccount} from './support/populated_account.js';
import {buildRouteSamples, sendSample} from './support/route_samples.js';
import {startTestServer} from './support/test_server.js';

const JSON_HEADERS = {'content-type': 'application/json'};
const UNEXPECTED_VALUES = [
  undefined,
  null,
  -1,
  0.5,
  2 ** 53 - 1,
  1e300,
  '',
  '\0',
  '\ud800',
  'constructor',
  'x'.repeat(16_001),
  [null],
  {},
];
const MALFORMED_BODIES = [
  '{"email":',
  '"text"',
  '[]',
  '{"__proto__":{"a":1}}',
  '['.repeat(9000) + ']'.repeat(9000),
  Buffer.from([0xff, 0xd8, 0xff, 0]),
];
const MALFORMED_PARAMETERS = [
  'x',
  '-1',
  '1e9',
  '%00',
  '%zz',
  "'",
  '9'.repeat(30),
  'x'.repeat(2000),
];

const bodyLimitsByRoute = new Map();
function collectRoutes({fastify}) {
  fastify.addHook(
    'onRoute',
    ({method, url, bodyLimit = fastify.initialConfig.bodyLimit}) => {
      if (method !== 'HEAD') {
        bodyLimitsByRoute.set(`${method} ${url}`, bodyLimit);
      }
    },
  );
}

const [appleStore, googleStore] = [
  await startAppleStore(),
  await startGoogleStore(),
];
diagnosticsChannel.subscribe('fastify.initialization', collectRoutes);
const app = await startTestServer({
  verifiers: {apple: appleStore.verifier, google: googleStore.verifier},
});
after(() =>
  Promise.all([app, appleStore, googleStore].map(({close}) => close())),
);

const account = await createPopulatedAccount(app);
const freeUser = await app.signIn({isPro: false});
const samples = await buildRouteSamples(account);

/** Yields copies of `value` in which one field, at any depth, has an unexpected value. */
function* mutateFields(value) {
  if (value && typeof value === 'object') {
    for (const [key, child] of Object.entries(value)) {
      for (const replacement of [
        ...UNEXPECTED_VALUES,
        ...mutateFields(child),
      ]) {
        yield Object.assign(Array.isArray(value) ? [] : {}, value, {
          [key]: replacement,
        });
      }
    }
  }
}

/** Sends a request that no earlier sign-out or rate limit can keep from reaching the route. */
async function sendAuthorized(route, options) {
  await app.pool.query('DELETE FROM rate_limit_counters');
  const token = await createSession(app.pool, account.user.userId);
  return sendSample(app, route, {...samples[route], token, ...options});
}

/** Declares a body of `byteCount` bytes and sends none of it. */
async function declareBody(route, byteCount) {
  const [method, pattern] = route.split(' ');
  const request = http.request(app.url + pattern, {
    method,
    headers: {
      ...(samples[route].headers ?? JSON_HEADERS),
      authorization: `Bearer ${await createSession(app.pool, account.user.userId)}`,
      'content-length': byteCount,
    },
  });
  request.flushHeaders();
  const [response] = await once(request, 'response');
  const body = await readJson(response);
  request.destroy();
  return {status: response.statusCode, body};
}

function assertRefusal({status, body}, expectedStatuses) {
  assert.ok(expectedStatuses.includes(status), `${status} ${body.message}`);
}

test('covers every registered route', () => {
  assert.deepEqual(
    Object.keys(samples).sort(),
    [...bodyLimitsByRoute.keys()].sort(),
  );
});

for (const [route, sample] of Object.entries(samples)) {
  if (sample.access) {
    test(`${route} refuses a missing, malformed or unknown token`, async () => {
      for (const token of [undefined, 'x', 'x'.repeat(43), 'x'.repeat(8000)]) {
        assertError(
          await sendSample(app, route, {...sample, token}),
          401,
          'unauthorized',
        );
      }
    });
  }

  if (sample.access === 'pro') {
    test(`${route} refuses a free account`, async () => {
      assertError(
        await sendSample(app, route, {...sample, token: freeUser.token}),
        403,
        'pro_required',
      );
    });
  }

  for (const part of ['params', 'query'].filter(name => sample[name])) {
    test(`${route} refuses malformed ${part}`, async () => {
      for (const name of Object.keys(sample[part])) {
        for (const value of MALFORMED_PARAMETERS) {
          const response = await sendAuthorized(route, {
            [part]: {...sample[part], [name]: value},
          });
          assertRefusal(response, [400, 404, 414]);
        }
      }
    });
  }

  if (sample.json || sample.body) {
    test(`${route} refuses a malformed body and a wrong content type`, async () => {
      for (const body of MALFORMED_BODIES) {
        assertRefusal(await sendAuthorized(route, {body}), [400, 415, 422]);
      }
      const headers = {'content-type': 'text/plain'};
      assertError(
        await sendAuthorized(route, {headers}),
        415,
        'unsupported_media_type',
      );
    });

    test(`${route} refuses an oversized body before reading it`, async () => {
      const bodyLimit = bodyLimitsByRoute.get(route);
      assert.ok(bodyLimit <= 10_000_000);
      assertError(
        await declareBody(route, bodyLimit + 1),
        413,
        'payload_too_large',
      );
    });
  }

  if (sample.json) {
    test(`${route} handles an unexpected value in any field, and names a refused field`, async () => {
      for (const json of mutateFields(sample.json)) {
        const {status, body} = await sendAuthorized(route, {json});
        assert.ok(status < 500, JSON.stringify(json).slice(0, 2000));
        if (status === 400) {
          assert.match(body.message, /^body\.\w+/);
        }
      }
    });
  }
}
