import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {assertError} from './support/assertions.js';
import {createTemporaryDirectory} from './support/files.js';
import {startTestServer} from './support/test_server.js';

const SHELL = '<!doctype html><title>Minuted</title>';
const BUNDLE_NAME = `index-${'0a'.repeat(16)}.js`;
const BUNDLE = 'startApp();\n'.repeat(1000);

const app = await startTestServer({
  environment: {EXPO_PUBLIC_SENTRY_DSN: 'https://key@crashes.example/1'},
  webDirectory: createTemporaryDirectory({
    'index.html': SHELL,
    [BUNDLE_NAME]: BUNDLE,
    'service_worker.js': BUNDLE,
    'sqlite3.wasm': Buffer.alloc(10_000),
  }),
});
after(() => app.close());

const getPath = (path, headers) => app.sendRequest('GET', path, {headers});

test('serves the shell, revalidated, for the routes of the web client', async () => {
  for (const path of [
    '/',
    '/notes/1',
    '/settings',
    '/search?query=a.b',
    '/sign-in',
    `/tags/${'語'.repeat(40)}`,
  ]) {
    const {status, body, headers} = await getPath(path);
    assert.deepEqual(
      [status, body, headers.get('cache-control')],
      [200, SHELL, 'no-cache'],
      path,
    );
  }
});

test('answers 404 for missing files and unknown API routes', async () => {
  for (const path of ['/index-old.js', '/auth/unknown', '/sync']) {
    assertError(await getPath(path), 404, 'not_found');
  }
  assertError(await app.sendRequest('POST', '/notes/1'), 404, 'not_found');
});

test('caches only files with a content hash without revalidation', async () => {
  const bundle = await getPath(`/${BUNDLE_NAME}`);
  assert.equal(
    bundle.headers.get('cache-control'),
    'public, max-age=31536000, immutable',
  );

  const {headers} = await getPath('/service_worker.js');
  assert.equal(headers.get('cache-control'), 'no-cache');
  const {status} = await getPath('/service_worker.js', {
    'if-none-match': headers.get('etag'),
    'cache-control': 'max-age=0',
  });
  assert.equal(status, 304);
});

for (const encoding of ['br', 'gzip']) {
  test(`compresses scripts and WebAssembly with ${encoding}`, async () => {
    const bundle = await getPath(`/${BUNDLE_NAME}`, {
      'accept-encoding': encoding,
    });
    assert.deepEqual(
      [bundle.headers.get('content-encoding'), bundle.body],
      [encoding, BUNDLE],
    );

    const {headers} = await getPath('/sqlite3.wasm', {
      'accept-encoding': encoding,
    });
    assert.equal(headers.get('content-encoding'), encoding);
    assert.equal(headers.get('content-type'), 'application/wasm');
  });
}

test('allows no inline or third-party script, and connections only for crash reports', async () => {
  const {headers} = await getPath('/notes/1');
  const directives = headers.get('content-security-policy').split(';');
  assert.ok(directives.includes("script-src 'self' 'wasm-unsafe-eval'"));
  assert.ok(
    directives.includes(
      "connect-src 'self' blob: data: https://crashes.example",
    ),
  );
  assert.equal(headers.get('x-content-type-options'), 'nosniff');
  assert.equal(headers.get('referrer-policy'), 'no-referrer');
  assert.match(headers.get('strict-transport-security'), /^max-age=\d+$/);
});
