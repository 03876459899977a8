import * as Sentry from '@sentry/react-native';
import {createCrashReporter} from '../../src/services/crash_reporter';

const PRIVATE_WORD = 'biopsy';

let sendRequest;

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest.replaceProperty(globalThis, '__DEV__', false);
  sendRequest = jest.fn(async () => ({status: 200, headers: new Map()}));
  globalThis.fetch = sendRequest;
  // Outside Hermes, Sentry replaces the global `Promise`.
  globalThis.HermesInternal = {
    hasPromise: () => true,
    enablePromiseRejectionTracker() {},
  };
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('does not start Sentry without a DSN', async () => {
  await createCrashReporter(undefined).reportError(new Error('failure'));
  expect(Sentry.getClient()).toBeUndefined();
  expect(sendRequest).not.toHaveBeenCalled();
});

test('sends error types and code locations, but no text, tag or query', async () => {
  const reporter = createCrashReporter('http://key@127.0.0.1/1');
  await jest.advanceTimersByTimeAsync(100);
  expect(sendRequest).not.toHaveBeenCalled();

  Sentry.addBreadcrumb({message: `search ${PRIVATE_WORD}`});
  Sentry.setContext('route', {path: `/tags/${PRIVATE_WORD}`});
  const error = new TypeError(`near "${PRIVATE_WORD}": syntax error`, {
    cause: new Error(`#${PRIVATE_WORD}`),
  });
  error.stack = [
    `TypeError: ${error.message}`,
    `    at ${PRIVATE_WORD} (clinic.js:9:30)`,
    `    at https://notes.example/tags/${PRIVATE_WORD}:1:1`,
    '    at saveEntry (address at index.android.bundle:1:4242)',
  ].join('\n');
  reporter.reportError(error);
  reporter.reportError(PRIVATE_WORD);
  reporter.reportError({name: PRIVATE_WORD, [PRIVATE_WORD]: 1});
  await jest.advanceTimersByTimeAsync(5000);

  const bodies = sendRequest.mock.calls.map(([, {body}]) => body);
  expect(bodies).toHaveLength(3);
  expect(bodies.join()).not.toContain(PRIVATE_WORD);
  expect(JSON.parse(bodies[0].split('\n')[2]).exception.values).toContainEqual(
    expect.objectContaining({
      type: 'TypeError',
      stacktrace: {
        frames: expect.arrayContaining([
          expect.objectContaining({colno: 4243}),
        ]),
      },
    }),
  );
});
