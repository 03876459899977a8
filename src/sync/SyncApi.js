import * as z from 'zod';
import {
  pullResponseSchema,
  pushResponseSchema,
} from '../../common/sync_schemas';

// The web client's Content Security Policy forbids the `eval` that zod would probe for.
z.config({jitless: true});

const PUSH_TIMEOUT_MS = 20_000;
const PUSH_TIMEOUT_PER_RECORD_MS = 100;
const PULL_TIMEOUT_MS = 60_000;
const IMAGE_TIMEOUT_MS = 120_000;

export const countRecords = ({notes, entries, images}) =>
  notes.length + entries.length + images.length;

/** The sync and image routes, through `client` (an `ApiClient`), until `signal` aborts. */
export class SyncApi {
  #client;
  #signal;

  constructor(client, signal) {
    this.#client = client;
    this.#signal = signal;
  }

  /** Resolves to a response that has one result per record, in the order of `records`. */
  async pushRecords(records, parents) {
    const response = pushResponseSchema.parse(
      await this.#sendRequest('POST', '/sync/push', {
        json: {records, parents},
        timeoutMs:
          PUSH_TIMEOUT_MS + PUSH_TIMEOUT_PER_RECORD_MS * countRecords(records),
      }),
    );
    for (const [table, results] of Object.entries(response.results)) {
      const isComplete =
        results.length === records[table].length &&
        results.every(({id}, index) => id === records[table][index].id);
      if (!isComplete) {
        throw new Error(`results.${table} does not match the pushed records`);
      }
    }
    return response;
  }

  /** With `count`, a page that is not the last also has the `totalCount` after `since`. */
  async pullPage(since, {count}) {
    return pullResponseSchema.parse(
      await this.#sendRequest(
        'GET',
        `/sync/pull?since=${since}&count=${count}`,
        {timeoutMs: PULL_TIMEOUT_MS},
      ),
    );
  }

  uploadImage(imageId, bytes) {
    return this.#sendRequest('PUT', `/images/${imageId}`, {
      bytes,
      timeoutMs: IMAGE_TIMEOUT_MS,
    });
  }

  downloadImage(imageId) {
    return this.#sendRequest('GET', `/images/${imageId}`, {
      responseType: 'bytes',
      timeoutMs: IMAGE_TIMEOUT_MS,
    });
  }

  #sendRequest(method, path, options) {
    return this.#client.sendRequest(method, path, {
      ...options,
      signal: this.#signal,
    });
  }
}
