import {getAccessTopic} from '../account/users.js';
import {HttpError} from '../http/HttpError.js';
import {hashToken, resumeSession} from './sessions.js';

const BEARER_PATTERN = /^Bearer ([\w-]{43})$/i;

/** Decorates `server` with the hooks `requireAccount` and `requirePro`, and `watchAccess`. */
export function addGuards(server) {
  /** Sets `request.account` to `{userId, email, epoch}`, or fails with 401. */
  async function requireAccount(request) {
    const token = request.headers.authorization?.match(BEARER_PATTERN)?.[1];
    const tokenHash = token && hashToken(token);
    const account = token && (await resumeSession(server.pool, tokenHash));
    if (!account) {
      throw new HttpError(
        401,
        'unauthorized',
        'The bearer token is missing, expired or revoked',
        {headers: {'www-authenticate': 'Bearer'}},
      );
    }
    request.account = account;
    request.tokenHash = tokenHash;
  }

  /** Runs `requireAccount`, then fails with 403 unless the account has Pro. */
  async function requirePro(request) {
    await requireAccount(request);
    const {proActive} = await server.entitlements.getEntitlement(
      request.account.userId,
    );
    if (!proActive) {
      throw new HttpError(
        403,
        'pro_required',
        'The account has no active subscription',
      );
    }
  }

  /**
   * Calls `endResponse` once, when `request` stops passing `requirePro` or the server shuts
   * down. Returns the function that stops watching.
   */
  function watchAccess(request, endResponse) {
    const {shutdownSignal, notifications} = server;
    let isWatching = true;
    // A database outage is not a loss of access; the reconnection repeats the check.
    const checkAccess = () =>
      requirePro(request).catch(
        error => error instanceof HttpError && handleAccessLoss(),
      );
    const unsubscribe = notifications.subscribe(
      getAccessTopic(request.account.userId),
      checkAccess,
    );

    function stopWatching() {
      isWatching = false;
      unsubscribe();
      shutdownSignal.removeEventListener('abort', handleAccessLoss);
    }

    function handleAccessLoss() {
      if (isWatching) {
        stopWatching();
        endResponse();
      }
    }

    shutdownSignal.addEventListener('abort', handleAccessLoss);
    // Covers a revocation or shutdown between the route's guard and this subscription.
    queueMicrotask(shutdownSignal.aborted ? handleAccessLoss : checkAccess);
    return stopWatching;
  }

  server.decorateRequest('account', null);
  server.decorateRequest('tokenHash', null);
  server.decorate('requireAccount', requireAccount);
  server.decorate('requirePro', requirePro);
  server.decorate('watchAccess', watchAccess);
  server.maintenance.addExpiryTask('sessions');
}
