import {randomInt, timingSafeEqual} from 'node:crypto';
import {mapValues} from 'es-toolkit';
import {computeHmac} from '../hashes.js';
import {HttpError} from '../http/HttpError.js';
import {createRateLimitGroup, getClientAddress} from '../http/rate_limits.js';
import {renderCodeEmail} from './code_email.js';
import {CODE_LIFETIME_MINUTES, MAX_ATTEMPTS_PER_CODE} from './limits.js';

const CODE_LENGTH = 6;

const getEmail = request => request.account?.email ?? request.body.email;

function convertSmtpError(cause) {
  return cause.command === 'RCPT TO' && cause.responseCode >= 500
    ? new HttpError(
        400,
        'email_rejected',
        'body.email: The mail server rejected the address',
      )
    : new HttpError(503, 'email_unavailable', 'The mail server is unavailable');
}

/** Decorates `server` with `codes`: single-use proofs of access to an email address. */
export function addCodes(server, {mailer, signInLimits}) {
  const {pool, config} = server;
  const hashEmail = email => computeHmac(config.authSecret, 'email', email);
  const hashCode = (email, code) =>
    computeHmac(config.authSecret, 'code', email, code);
  const createLimits = keyGenerators =>
    createRateLimitGroup(
      server,
      mapValues(keyGenerators, (keyGenerator, name) => ({
        ...signInLimits[name],
        keyGenerator,
      })),
    );
  const sendLimits = createLimits({
    sendsPerIp: getClientAddress,
    dailySendsPerEmail: getEmail,
    sendsPerEmail: getEmail,
  });
  const failureLimits = createLimits({
    failuresPerIp: getClientAddress,
    failuresPerEmail: getEmail,
  });

  /** Mails a code to the request's address, replacing any earlier code. */
  async function sendCode(request) {
    await sendLimits.countRequest(request);
    const email = getEmail(request);
    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(
      CODE_LENGTH,
      '0',
    );
    await pool.query(
      `INSERT INTO sign_in_codes VALUES ($1, $2, 0, now() + $3 * interval '1 minute')
       ON CONFLICT (email_hash) DO UPDATE
       SET code_hash = $2, attempt_count = 0, expires_at = excluded.expires_at`,
      [hashEmail(email), hashCode(email, code), CODE_LIFETIME_MINUTES],
    );
    const message = renderCodeEmail({code, publicUrl: config.publicUrl});
    try {
      await mailer.sendMail({...message, from: config.mailFrom, to: email});
    } catch (error) {
      request.log.warn({err: error}, 'Sending a code failed');
      const httpError = convertSmtpError(error);
      if (httpError.statusCode >= 500) {
        await sendLimits.refundRequest(request);
      }
      throw httpError;
    }
  }

  /** Tells whether `request.body.code` is valid, and if so invalidates it. */
  async function consumeCode(request) {
    // Counting before comparing keeps concurrent guesses within the limits.
    await failureLimits.countRequest(request);
    const email = getEmail(request);
    const codeHash = hashCode(email, request.body.code);
    const {rows} = await pool.query(
      `UPDATE sign_in_codes SET attempt_count = attempt_count + 1
       WHERE email_hash = $1 AND attempt_count < $2 AND expires_at > now()
       RETURNING code_hash`,
      [hashEmail(email), MAX_ATTEMPTS_PER_CODE],
    );
    if (rows.length > 0 && !timingSafeEqual(rows[0].code_hash, codeHash)) {
      return false;
    }
    // Without a live code nothing was guessed. Counting that request would let anyone lock
    // an address without its owner receiving a single email.
    await failureLimits.refundRequest(request);
    if (rows.length === 0) {
      return false;
    }
    const {rowCount} = await pool.query(
      'DELETE FROM sign_in_codes WHERE email_hash = $1 AND code_hash = $2',
      [hashEmail(email), codeHash],
    );
    return rowCount > 0;
  }

  async function requireCode(request) {
    if (!(await consumeCode(request))) {
      throw new HttpError(401, 'invalid_code', 'Code invalid or expired');
    }
  }

  server.decorate('codes', {sendCode, requireCode});
  server.maintenance.addExpiryTask('sign_in_codes');
}
