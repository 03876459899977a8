import {createHmac} from 'node:crypto';

/** Returns the HMAC-SHA-256 of `values`. `purpose` separates the uses of one `secret`. */
export function computeHmac(secret, purpose, ...values) {
  return createHmac('sha256', secret)
    .update(JSON.stringify([purpose, ...values]))
    .digest();
}
