import assert from 'node:assert/strict';
import {retry} from 'es-toolkit';

export function assertError(response, status, code) {
  assert.deepEqual([response.status, response.body.error], [status, code]);
}

/** Repeats `assertCondition` until it passes, for up to 20 seconds. */
export const waitUntil = assertCondition =>
  retry(assertCondition, {delay: 25, retries: 800});
