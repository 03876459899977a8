import fastifyCompress from '@fastify/compress';
import fastify from 'fastify';
import {MINUTE_MS} from '../common/time.js';
import {accountRoutes} from './account/routes.js';
import {addCodes} from './auth/codes.js';
import {addGuards} from './auth/guards.js';
import {SIGN_IN_LIMITS} from './auth/limits.js';
import {authRoutes} from './auth/routes.js';
import {addDatabase} from './database/index.js';
import {compileValidator, handleError} from './http/errors.js';
import {getLoggingOptions} from './http/logging.js';
import {addRateLimits} from './http/rate_limits.js';
import {addSecurityHeaders} from './http/security_headers.js';
import {addConnectionDraining} from './http/shutdown.js';
import {webClientRoutes} from './http/web_client.js';
import {imageRoutes} from './images/routes.js';
import {linkRoutes} from './links/routes.js';
import {addMaintenance} from './maintenance.js';
import {pageRoutes} from './pages/routes.js';
import {Entitlements} from './purchases/Entitlements.js';
import {purchaseRoutes} from './purchases/routes.js';
import {syncRoutes} from './sync/routes.js';

const DEFAULT_BODY_LIMIT_BYTES = 20_000;
const REQUEST_TIMEOUT_MS = 5 * MINUTE_MS;
const PLUGIN_TIMEOUT_MS = MINUTE_MS;

async function healthRoutes(server) {
  server.get('/health', {logLevel: 'warn'}, async () => {
    await server.pool.query('SELECT 1');
    return {status: 'ok'};
  });
}

/**
 * Creates the Fastify instance, which is not yet listening. The database must be migrated.
 *
 * @param config The result of `readConfig`.
 * @param mailer A nodemailer transport.
 * @param verifiers Purchase verifiers by store name; see `Entitlements`.
 * @param [webDirectory] The built web client.
 * @param [logStream] Receives the log instead of standard output.
 */
export async function createServer({
  config,
  mailer,
  verifiers,
  webDirectory,
  signInLimits = SIGN_IN_LIMITS,
  logStream,
}) {
  const server = fastify({
    ...getLoggingOptions(config.logLevel, logStream),
    trustProxy: config.trustedProxies,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    pluginTimeout: PLUGIN_TIMEOUT_MS,
    frameworkErrors: handleError,
  });
  server.decorate('config', config);
  server.setErrorHandler(handleError);
  server.setValidatorCompiler(compileValidator);
  server.removeContentTypeParser('text/plain');

  addConnectionDraining(server);
  addDatabase(server);
  addMaintenance(server);
  await addSecurityHeaders(server);
  await addRateLimits(server);
  await server.register(fastifyCompress, {
    encodings: ['br', 'gzip'],
    globalDecompression: false,
  });
  server.decorate('entitlements', new Entitlements(server, verifiers));
  addCodes(server, {mailer, signInLimits});
  addGuards(server);

  server.register(healthRoutes);
  server.register(authRoutes);
  server.register(accountRoutes);
  server.register(purchaseRoutes, {storeNames: Object.keys(verifiers)});
  server.register(syncRoutes);
  server.register(imageRoutes);
  server.register(linkRoutes);
  server.register(pageRoutes);
  server.register(webClientRoutes, {webDirectory});
  return server;
}
