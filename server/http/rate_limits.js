import {callbackify} from 'node:util';
import fastifyRateLimit, {normalizeIP} from '@fastify/rate-limit';
import {computeHmac} from '../hashes.js';
import {HttpError} from './HttpError.js';

/** Returns the client's IPv4 address or IPv6 /64 prefix. */
export const getClientAddress = request => normalizeIP(request.ip ?? '');

function createRateLimitError(ttlMs) {
  const seconds = Math.max(1, Math.ceil(ttlMs / 1000));
  return new HttpError(
    429,
    'rate_limited',
    `Rate limit exceeded; retry after ${seconds} s`,
    {headers: {'retry-after': seconds}},
  );
}

/** Returns a store for @fastify/rate-limit whose fixed-window counters all processes share. */
function createStoreClass({pool, config}) {
  const incrementCounter = callbackify(async (keyHash, windowMs) => {
    const {rows} = await pool.query(
      `INSERT INTO rate_limit_counters AS counter
       VALUES ($1, 1, now() + $2 * interval '1 millisecond')
       ON CONFLICT (key_hash) DO UPDATE SET
         request_count = CASE WHEN counter.expires_at > now()
           THEN counter.request_count + 1 ELSE 1 END,
         expires_at = CASE WHEN counter.expires_at > now()
           THEN counter.expires_at ELSE excluded.expires_at END
       RETURNING request_count AS current,
         (extract(epoch FROM expires_at - now()) * 1000)::bigint AS ttl`,
      [keyHash, windowMs],
    );
    return rows[0];
  });

  const decrementCounter = callbackify(async keyHash => {
    const {rows} = await pool.query(
      `UPDATE rate_limit_counters SET request_count = greatest(request_count - 1, 0)
       WHERE key_hash = $1 RETURNING request_count`,
      [keyHash],
    );
    return {current: rows[0]?.request_count ?? 0, ttl: 0};
  });

  return class PostgresStore {
    constructor({name, routeInfo}) {
      this.scope = name ?? `${routeInfo?.method} ${routeInfo?.url}`;
    }

    hashKey(key) {
      return computeHmac(config.authSecret, 'rate_limit', this.scope, key);
    }

    incr(key, callback, windowMs) {
      incrementCounter(this.hashKey(key), windowMs, callback);
    }

    decr(key, callback) {
      decrementCounter(this.hashKey(key), callback);
    }

    child(options) {
      return new PostgresStore(options);
    }
  };
}

/** Enables `config.rateLimit` on routes: per account behind a guard, otherwise per address. */
export async function addRateLimits(server) {
  await server.register(fastifyRateLimit, {
    global: false,
    store: createStoreClass(server),
    keyGenerator: request =>
      request.account?.userId ?? getClientAddress(request),
    errorResponseBuilder: (request, {ttl}) => createRateLimitError(ttl),
  });
  server.maintenance.addExpiryTask('rate_limit_counters');
}

/**
 * Combines `limits`, a map from a unique name to @fastify/rate-limit options. A request counts
 * against all of them or, when one is exceeded, against none.
 */
export function createRateLimitGroup(server, limits) {
  const limiters = Object.entries(limits).map(([name, options]) =>
    server.createRateLimit({name, ...options}),
  );

  async function refundRequest(request, limiterCount = limiters.length) {
    for (const applyLimit of limiters.slice(0, limiterCount)) {
      await applyLimit(request, {refund: true});
    }
  }

  async function countRequest(request) {
    for (const [index, applyLimit] of limiters.entries()) {
      const {isExceeded, ttl} = await applyLimit(request);
      if (isExceeded) {
        await refundRequest(request, index + 1);
        throw createRateLimitError(ttl);
      }
    }
  }

  return {countRequest, refundRequest};
}
