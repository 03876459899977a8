import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../common/time.js';

export const CODE_LIFETIME_MINUTES = 10;
export const MAX_ATTEMPTS_PER_CODE = 5;
export const SESSION_IDLE_DAYS = 90;

/** Limits on sent codes and on wrong guesses, per email address and per IP address. */
export const SIGN_IN_LIMITS = {
  sendsPerIp: {max: 30, timeWindow: HOUR_MS},
  sendsPerEmail: {max: 5, timeWindow: 15 * MINUTE_MS},
  dailySendsPerEmail: {max: 20, timeWindow: DAY_MS},
  failuresPerIp: {max: 100, timeWindow: DAY_MS},
  failuresPerEmail: {max: 20, timeWindow: DAY_MS},
};
